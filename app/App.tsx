import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayLayer } from './src/components/ui';
import { AppProvider } from './src/context/AppProvider';
import { useStartup } from './src/hooks/lifecycle/useStartup';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens/RecoveryScreen';
import type { DeviceServices } from './src/types/device';
import { createQueryClient } from './src/utils/localQueries';

interface AppProps {
  device: DeviceServices;
}

export function App({ device }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView role="main" style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <StatusBar style="dark" />
              <Startup device={device} />
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Startup({ device }: AppProps) {
  const { settled, services, retry } = useStartup(device);
  if (!settled) return null;
  if (!services) return <RecoveryScreen cause="storage" onRetry={retry} />;

  // The provider stands outside the boundary, so that syncing goes on after a screen has crashed.
  return (
    <AppProvider services={services} device={device}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <RecoveryScreen cause="crash" onRetry={resetErrorBoundary} />
        )}
      >
        <OverlayLayer>
          <RootNavigator />
        </OverlayLayer>
      </ErrorBoundary>
    </AppProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
