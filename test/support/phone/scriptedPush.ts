import type { Notification } from '@stockbed/domain';
import type { PushGateway, PushMessage } from '../../../app/src/services/push/pushGateway';
import type { PermissionState } from '../../../app/src/types/device';

/** A `PushGateway` that says what the test tells it to: approved, rejected or new request. */
export function createScriptedPush(permission: PermissionState = 'granted') {
  const handlers = new Set<(message: PushMessage) => void>();
  const tokens: string[] = [];

  const gateway: PushGateway = {
    register: async (token) => void tokens.push(token),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    permissionState: async () => permission,
  };

  function play(script: Notification[]) {
    for (const notification of script) {
      handlers.forEach((handler) => handler({ kind: 'notification', notification }));
    }
  }

  return { ...gateway, tokens, play };
}
