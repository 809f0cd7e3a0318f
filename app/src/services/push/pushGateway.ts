import type { Notification } from '@stockbed/domain';
import type { PermissionState } from '../../types/device';

/** Word from the server that there is something to pull. */
export type PushMessage =
  { kind: 'changed' } | { kind: 'notification'; notification: Notification };

export interface PushGateway {
  /** Asks the server to deliver to this installation. Rejects when it cannot be told now. */
  register(token: string): Promise<void>;
  /** Returns how to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Whether the system will show notifications. Messages arrive either way. */
  permissionState(): Promise<PermissionState>;
}
