import type { NavigationContainerRef } from '@react-navigation/native';
import { listingIdOfLabel } from '@stockbed/domain';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { RootParams } from '../../navigation/types';

/** Opens the listing that a `stockbed://listing/:id` link names, as soon as `ready` allows. */
export function useListingLinks(navigation: NavigationContainerRef<RootParams>, ready: boolean) {
  const waitingId = useRef<string | null>(null);

  const openWaiting = useEffectEvent(() => {
    if (!ready || !waitingId.current) return;
    navigation.navigate('ListingDetail', { id: waitingId.current });
    waitingId.current = null;
  });

  useEffect(() => {
    const receive = (url: string | null) => {
      // Or recovering from a crash would lead back to the listing that caused it.
      Linking.clearInitialURL();
      waitingId.current = listingIdOfLabel(url ?? '');
      openWaiting();
    };
    receive(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => openWaiting(), [ready]);
}
