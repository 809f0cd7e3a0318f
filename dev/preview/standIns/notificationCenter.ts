import { create } from 'zustand';
import type {
  NotificationCenter,
  NotificationTarget,
  PermissionState,
} from '../../../app/src/types/device';
import { useSwitches } from '../switches';

type Content = Parameters<NotificationCenter['show']>[0];

/** The newest notification, for as long as its banner shows. */
export const useBanner = create<{ content: Content | null }>(() => ({ content: null }));

export const hideBanner = () => useBanner.setState({ content: null });

const listeners = new Set<(target: NotificationTarget) => void>();

export function openNotification(target: NotificationTarget) {
  hideBanner();
  listeners.forEach((listener) => listener(target));
}

const isAllowed = () => useSwitches.getState().notifications;
const permissionState = async (): Promise<PermissionState> => (isAllowed() ? 'granted' : 'denied');

export const notificationCenter: NotificationCenter = {
  permissionState,
  requestPermission: permissionState,
  async show(content) {
    if (isAllowed()) useBanner.setState({ content });
  },
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  dismissAll: async () => hideBanner(),
};
