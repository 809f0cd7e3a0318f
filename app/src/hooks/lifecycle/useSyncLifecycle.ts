import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import type { Services } from '../../services';
import type { DeviceServices } from '../../types/device';

/** Tells the sync engine when the app is open, and when the connection has changed. */
export function useSyncLifecycle({ sync }: Services, device: DeviceServices) {
  useEffect(() => {
    // iOS reports "inactive" under a system prompt, while the app is still in sight.
    function follow(state: AppStateStatus) {
      const open = state !== 'background';
      sync.setForeground(open);
      focusManager.setFocused(open);
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    // Losing the signal prompts a try as well: its failure is what raises the offline banner.
    const stopListening = device.onConnectivity(() => sync.wake());

    return () => {
      subscription.remove();
      stopListening();
      sync.setForeground(false);
    };
  }, [sync, device]);
}
