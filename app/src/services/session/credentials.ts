import { tokensSchema, type Tokens } from '@stockbed/domain';
import { Mutex } from 'async-mutex';
import { ApiFailureError, failureOf } from '../api/failure';
import type { Transport } from '../api/transport';
import type { SecureStore } from '../platform';

const KEY = 'stockbed.tokens';

const signedOut = () => new ApiFailureError({ kind: 'signedOut', retry: false });

function throwKeychainLocked(cause: unknown): never {
  throw new ApiFailureError({ kind: 'keychainLocked', retry: true }, { cause });
}

function isUnauthorized(error: unknown) {
  const failure = failureOf(error);
  return failure?.kind === 'refused' && failure.status === 401;
}

export const storeTokens = (secureStore: SecureStore, { accessToken, refreshToken }: Tokens) =>
  secureStore.set(KEY, JSON.stringify({ accessToken, refreshToken })).catch(throwKeychainLocked);

export type Credentials = ReturnType<typeof createCredentials>;

/** The tokens of one sign-in. `onRefused` is called when the server has ended it for certain. */
export function createCredentials(
  transport: Transport,
  secureStore: SecureStore,
  onRefused: () => Promise<void>,
) {
  const turn = new Mutex();
  let tokens: Tokens | undefined;
  let ended = false;

  async function refused(): Promise<never> {
    if (!ended) await onRefused();
    ended = true;
    throw signedOut();
  }

  async function load(): Promise<Tokens> {
    if (ended) throw signedOut();
    if (tokens) return tokens;
    const stored = await secureStore.get(KEY).catch(throwKeychainLocked);
    tokens ??= stored === null ? await refused() : tokensSchema.parse(JSON.parse(stored));
    return tokens;
  }

  /** Callers that met the same expiry share one refresh. */
  const refresh = (expired: Tokens) =>
    turn.runExclusive(async () => {
      const latest = await load();
      if (latest !== expired) return latest;
      const data = { refreshToken: expired.refreshToken };
      const fresh = await transport
        .json({ method: 'POST', url: '/auth/refresh', data }, tokensSchema)
        .catch((error: unknown) => (isUnauthorized(error) ? refused() : Promise.reject(error)));
      if (ended) throw signedOut();
      // Using the new tokens retires the old ones, so they must be safely stored first.
      await storeTokens(secureStore, fresh);
      tokens = fresh;
      return fresh;
    });

  return {
    /** Makes a call with the access token, and once more with a fresh one after a 401. */
    async authorize<Reply>(call: (accessToken: string) => Promise<Reply>): Promise<Reply> {
      const current = await load();
      const reply = await call(current.accessToken).catch(async (error: unknown) => {
        if (!isUnauthorized(error)) throw error;
        return call((await refresh(current)).accessToken);
      });
      if (ended) throw signedOut();
      return reply;
    },

    /** Forgets the tokens, drops replies still on their way, and tells the server if it can. */
    async revoke() {
      const last = await load().catch(() => undefined);
      ended = true;
      const data = { refreshToken: last?.refreshToken };
      await Promise.allSettled([
        secureStore.remove(KEY),
        last && transport.noContent({ method: 'POST', url: '/auth/logout', data, timeout: 5_000 }),
      ]);
    },
  };
}
