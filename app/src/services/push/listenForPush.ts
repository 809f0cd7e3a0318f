import type { Services } from '..';
import type { PushGateway } from './pushGateway';

interface Listening {
  sync: Services['sync'];
  gateway: PushGateway;
  installationToken(): Promise<string>;
  announce(): Promise<void>;
}

/**
 * Pulls at each message and announces afterwards, so that a tapped notification opens a listing
 * that is up to date. Returns how to stop.
 */
export function listenForPush({ sync, gateway, installationToken, announce }: Listening) {
  let registration: Promise<void> | null = null;

  /** A try that fails, as it does offline, is repeated at the next message. */
  function register() {
    registration ??= installationToken()
      .then((token) => gateway.register(token))
      .catch(() => {
        registration = null;
      });
  }

  // A notification that the system will not take is still in the feed.
  const tryToAnnounce = () => announce().catch(() => undefined);

  register();
  const stopMessages = gateway.onMessage(() => {
    register();
    void sync.pullNow().then(tryToAnnounce);
  });
  const stopRoutinePulls = sync.status.subscribe((now, before) => {
    if (now.lastSyncedAt && now.lastSyncedAt !== before.lastSyncedAt) void tryToAnnounce();
  });

  return () => {
    stopMessages();
    stopRoutinePulls();
  };
}
