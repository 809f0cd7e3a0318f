import {
  loginReplySchema,
  type Account,
  type Credentials as Login,
  type LoginReply,
  type PasswordReset,
} from '@stockbed/domain';
import { createStore } from 'zustand/vanilla';
import { ApiFailureError } from '../api/failure';
import { createTransport, type Transport } from '../api/transport';
import type { Database } from '../database/database';
import { countUnfinished } from '../database/scratch';
import { eraseEverything, readState, writeState, type Profile } from '../database/state';
import { countOutbox } from '../outbox/queue';
import type { Platform } from '../platform';
import { createCredentials, storeTokens, type Credentials } from './credentials';

export interface SessionState {
  /** Null while signed out. */
  profile: Profile | null;
  /** The server ended the last session; the user did not. */
  expired: boolean;
}

/** Another user's unsent work is on this phone. Nothing changes until one of these is called. */
export interface Handover {
  previousUser: string;
  unsent: number;
  /** Signs in and sends the work. Offered only to a colleague of the same nursery. */
  send: (() => Promise<void>) | null;
  /** Signs in and erases the work. */
  discard(): Promise<void>;
}

/** `settle` must stop all syncing, and resolve once nothing more of it can reach the database. */
export async function openSession(
  database: Database,
  platform: Platform,
  settle: () => Promise<void>,
) {
  const anonymous = createTransport(platform);
  const stored = await database.read(readState);
  const state = createStore<SessionState>(() => ({
    profile: (stored.signedIn && stored.profile) || null,
    expired: false,
  }));

  async function leave({ expired }: { expired: boolean }) {
    await database.write((db) => writeState(db, { signedIn: false }), { quiet: true });
    credentials = null;
    state.setState({ profile: null, expired });
  }
  const newCredentials = () =>
    createCredentials(anonymous, platform.secureStore, () => leave({ expired: true }));
  let credentials: Credentials | null = stored.signedIn ? newCredentials() : null;

  /** Each step leaves a phone that is signed out, so one user's tokens never meet another's data. */
  async function enter(login: LoginReply, { erase }: { erase: boolean }) {
    const profile = { account: login.account, organization: login.organization };
    await settle();
    if (erase) {
      await database.write(eraseEverything, { quiet: true });
      await platform.thumbnails.clear();
      for (const name of await platform.photoFiles.list()) await platform.photoFiles.remove(name);
    }
    await storeTokens(platform.secureStore, login);
    await database.write(async (db) => {
      const { supplier = login.supplier } = await readState(db);
      await writeState(db, { profile, supplier, signedIn: true });
    });
    credentials = newCredentials();
    state.setState({ profile, expired: false });
  }

  async function signOut() {
    await credentials?.revoke();
    await settle();
    await leave({ expired: false });
  }

  const authorized = async <Reply>(call: (accessToken: string) => Promise<Reply>) => {
    if (!credentials) throw new ApiFailureError({ kind: 'signedOut', retry: false });
    return credentials.authorize(call);
  };
  const transport: Transport = {
    json: (call, schema) =>
      authorized((accessToken) => anonymous.json({ ...call, accessToken }, schema)),
    noContent: (call) => authorized((accessToken) => anonymous.noContent({ ...call, accessToken })),
    file: (call) => authorized((accessToken) => anonymous.file({ ...call, accessToken })),
    eventStream: (call) =>
      authorized((accessToken) => anonymous.eventStream({ ...call, accessToken })),
  };

  return {
    state,
    transport,

    /** Signs in, or gives the question to ask first. Throws `ApiFailureError`. */
    async signIn(data: Login): Promise<Handover | null> {
      const login = await anonymous.json(
        { method: 'POST', url: '/auth/login', data },
        loginReplySchema,
      );
      if (credentials) await signOut();
      const { profile, supplier } = await database.read(readState);
      const sameUser = profile?.account.id === login.account.id;
      const { waiting, toReview } = await database.read(countOutbox);
      const unsent = waiting + toReview + (await database.read(countUnfinished));
      if (profile && !sameUser && unsent > 0) {
        return {
          previousUser: profile.account.name,
          unsent,
          send: supplier?.id === login.supplier.id ? () => enter(login, { erase: false }) : null,
          discard: () => enter(login, { erase: true }),
        };
      }
      await enter(login, { erase: !sameUser });
      return null;
    },

    /** Works offline. What is unsent stays on the phone for the same user. */
    signOut,

    requestPasswordCode: (email: string) =>
      anonymous.noContent({ method: 'POST', url: '/auth/password-code', data: { email } }),

    setPassword: (data: PasswordReset) =>
      anonymous.noContent({ method: 'POST', url: '/auth/password', data }),

    async storeAccount(account: Account) {
      const { profile: before } = state.getState();
      if (before?.account.id !== account.id) return;
      const profile = { ...before, account };
      await database.write((db) => writeState(db, { profile }), { quiet: true });
      state.setState({ profile });
    },
  };
}
