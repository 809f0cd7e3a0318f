import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { fonts } from '../../constants';
import { usePreferences } from '../../stores/preferences';
import type { DeviceServices } from '../../types/device';

void SplashScreen.preventAutoHideAsync();

const FONT_FILES = {
  [fonts.regular]: Inter_400Regular,
  [fonts.italic]: Inter_400Regular_Italic,
  [fonts.semiBold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  ...Ionicons.font,
};

/** Loads fonts, preferences and the database behind the splash screen. None needs a connection. */
export function useStartup(device: DeviceServices) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { data, isFetched, refetch } = useQuery({
    queryKey: ['services'],
    queryFn: async () => {
      await usePreferences.persist.rehydrate();
      return device.openServices();
    },
    staleTime: Infinity,
    structuralSharing: false,
  });

  const settled = isFetched && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  return { settled, services: data, retry: refetch };
}
