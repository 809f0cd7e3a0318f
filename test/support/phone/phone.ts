import { randomUUID } from 'node:crypto';
import { openServices, type Services } from '../../../app/src/services';
import type { Fetch } from '../client';
import { makeJpeg } from '../jpeg';
import { healthy, pathOf } from './faults';
import { createHardware } from './hardware';

/** The app's real services on real SQLite, in a phone whose network and life a test controls. */
export async function createPhone(
  server: { url: string; fetch?: Fetch },
  { services, ...hardware } = createHardware(),
) {
  const deliver = async (request: Request) => (server.fetch ?? fetch)(request);
  let life = { stepsLeft: 0 };
  let takeBackFetch: () => void;

  async function launch() {
    const own = (life = { stepsLeft: Infinity });
    /** A killed app can no longer touch anything outside itself. */
    const mortal = <Device extends object>(device: Device) =>
      new Proxy(device, {
        get: (target, name) =>
          target[name] &&
          ((...args) => {
            if (--own.stepsLeft < 0) return Promise.reject(new Error('The app was killed.'));
            return target[name](...args);
          }),
      });
    const radio = mortal({
      fetch(input: string | URL | Request, init?: RequestInit) {
        const request = input instanceof Request ? input : new Request(input, init);
        phone.calls.push(pathOf(request));
        return phone.network(request, deliver);
      },
    });
    const devices = services(radio.fetch);
    // axios keeps every fetch that it is given, and with it would keep thousands of phones.
    const lent = Proxy.revocable(radio.fetch, {});
    takeBackFetch = lent.revoke;
    phone.app = await openServices({
      apiUrl: server.url,
      fetch: lent.proxy,
      openDatabase: async () => mortal(devices.connection),
      secureStore: mortal(devices.secureStore),
      photoFiles: mortal(devices.photoFiles),
      thumbnails: mortal(devices.thumbnails),
      newId: randomUUID,
    });
  }

  function kill() {
    life.stepsLeft = -1;
    takeBackFetch();
    phone.app.sync.setForeground(false);
    if (hardware.database.inTransaction) hardware.database.exec('rollback');
  }

  const phone = {
    ...hardware,
    app: undefined as Services,
    network: healthy,
    /** The path of every request that the app has made. */
    calls: [] as string[],

    /** The app dies before its nth next call to SQLite, the keychain, a file or the network. */
    killAfter: (steps: number) => void (life.stepsLeft = steps),
    isDead: () => life.stepsLeft < 0,
    async restart() {
      kill();
      await launch();
    },

    async takePhoto(bytes?: Uint8Array) {
      const uri = `file:///cache/${randomUUID()}`;
      hardware.files.temporary.set(uri, bytes ?? (await makeJpeg()));
      return phone.app.photos.keep({ uri, width: 64, height: 48 });
    },

    /** Edits a listing as it now shows on this phone. */
    edit: async ({ id }: { id: string }, changes) =>
      phone.app.listings.update(await phone.app.listings.get(id), changes),

    close() {
      kill();
      hardware.database.close();
    },
  };
  await launch();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
