import { setInterval } from 'node:timers/promises';
import pg from 'pg';
import type { ServerContext } from '../context';
import { keepRunning } from '../jobs/keepRunning';

const PROBE_MS = 15_000;

interface Subscription {
  channels: Record<string, (payload: string) => unknown>;
  /** Called each time listening begins. What was sent while it was cut off is lost. */
  onListening(): Promise<void>;
}

/** Listens on a connection of its own, which it replaces when cut. Resolves once it first listens. */
export function subscribe(context: ServerContext, { channels, onListening }: Subscription) {
  const { db, log, stopping } = context;

  async function handle({ channel, payload = '' }: pg.Notification) {
    try {
      await channels[channel]?.(payload);
    } catch (err) {
      log.warn({ err, channel }, 'A live event was not delivered');
    }
  }

  async function listenUntilCut(onReady: () => void) {
    const client = new pg.Client({ ...db.$client.options, query_timeout: PROBE_MS });
    const cut = new AbortController();
    client.on('error', () => cut.abort()).on('notification', handle);
    try {
      await client.connect();
      for (const channel of Object.keys(channels)) await client.query(`listen ${channel}`);
      await onListening();
      onReady();
      // A connection that the network dropped shows no error until something is sent on it.
      const signal = AbortSignal.any([stopping, cut.signal]);
      for await (const probe of setInterval(PROBE_MS, 'select 1', { signal }))
        await client.query(probe);
    } finally {
      await client.end();
    }
  }

  return keepRunning(context, 'live events', listenUntilCut);
}
