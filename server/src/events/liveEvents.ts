import { ENDED_SESSIONS_CHANNEL, liveSessionsAmong } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { SupplierCaller } from '../http/access';
import { sessionsWithDevices } from '../notifications/devices';
import { findNotification } from '../notifications/notifications';
import { NOTIFICATIONS_CHANNEL } from '../notifications/pushSender';
import { CHANGES_CHANNEL } from '../suppliers/changeSupplier';
import { createStreams, type Stream } from './streams';
import { subscribe } from './subscribe';

const HEARTBEAT_MS = 20_000;

const frameOf = (event: string, data: unknown) =>
  Buffer.from(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);

const CHANGED = frameOf('changed', {});
const HEARTBEAT = Buffer.from(': heartbeat\n\n');

const sessionOf = (stream: Stream) => stream.caller.sessionId;
const send = (to: Stream[], frame: Uint8Array) => to.forEach((stream) => stream.send(frame));
const close = (which: Stream[]) => which.forEach((stream) => stream.close());

/** Passes what any process commits on to the event streams that this one holds. */
export async function startLiveEvents(context: ServerContext) {
  const { db, stopping } = context;
  const streams = createStreams();

  async function closeEnded(among: Stream[]) {
    const live = await liveSessionsAmong(db, among.map(sessionOf));
    close(among.filter((stream) => !live.has(sessionOf(stream))));
  }

  async function deliver(payload: string) {
    const [supplierId = '', id = ''] = payload.split(' ');
    const listeners = streams.of(supplierId);
    if (listeners.length === 0) return;
    const [notification, registered] = await Promise.all([
      findNotification(db, id),
      sessionsWithDevices(db, listeners.map(sessionOf)),
    ]);
    const devices = listeners.filter((stream) => registered.has(sessionOf(stream)));
    if (notification) send(devices, frameOf('notification', notification));
  }

  await subscribe(context, {
    channels: {
      [CHANGES_CHANNEL]: (supplierId) => send(streams.of(supplierId), CHANGED),
      [NOTIFICATIONS_CHANNEL]: deliver,
      [ENDED_SESSIONS_CHANNEL]: (id) =>
        close(streams.all().filter((stream) => sessionOf(stream) === id)),
    },
    async onListening() {
      await closeEnded(streams.all());
      send(streams.all(), CHANGED);
    },
  });

  const heartbeat = setInterval(() => send(streams.all(), HEARTBEAT), HEARTBEAT_MS);
  stopping.addEventListener('abort', () => {
    clearInterval(heartbeat);
    close(streams.all());
  });

  return {
    /** Gives the body of a stream that lasts until the caller hangs up or its session ends. */
    async open(caller: SupplierCaller, hangUp: AbortSignal) {
      const { stream, body } = streams.open(caller);
      hangUp.addEventListener('abort', stream.close);
      if (hangUp.aborted || stopping.aborted) stream.close();
      // The session may have ended after its token was checked and before this stream could hear.
      await closeEnded([stream]).catch(stream.close);
      stream.send(CHANGED);
      return body;
    },
  };
}
