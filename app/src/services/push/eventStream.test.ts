import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { followEventStream } from './eventStream';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => vi.useRealTimers().restoreAllMocks());

function follow() {
  const link = { up: true, triedAt: [], events: [], stream: null };
  const open = async (signal) => {
    link.triedAt.push(Date.now() / 1000);
    if (!link.up) throw new Error('No signal');
    return new ReadableStream({
      start(stream) {
        link.stream = stream;
        signal.addEventListener('abort', () => stream.error(new Error('Aborted')));
      },
    });
  };
  const close = followEventStream(open, ({ event }) => link.events.push(event));
  const send = (text) => link.stream.enqueue(new TextEncoder().encode(text));
  return { link, send, close };
}
const seconds = (count) => vi.advanceTimersByTimeAsync(count * 1000);

test('the wait doubles up to 30 s, and starts afresh once an event has come', async () => {
  const { link, send } = follow();
  link.up = false;
  link.stream.close();
  await seconds(62);
  link.up = true;
  await seconds(38);

  send('event: changed\ndata: {}\n\n');
  link.stream.close();
  await seconds(5);

  expect(link.triedAt).toEqual([0, 1, 3, 7, 15, 31, 61, 91, 101]);
  expect(link.events).toEqual(['changed']);
});

test('heartbeats keep a stream open, and silence replaces it', async () => {
  const { link, send } = follow();
  for (let beat = 0; beat < 5; beat++) {
    await seconds(20);
    send(': heartbeat\n\n');
  }

  await seconds(50);

  expect(link.triedAt).toEqual([0, 146]);
});

test.each(['open', 'waiting'])(
  'closing a stream that is %s leaves nothing running',
  async (state) => {
    const { link, close } = follow();
    if (state === 'waiting') link.stream.close();
    await seconds(0.1);

    close();
    await seconds(100);

    expect(link.triedAt).toEqual([0]);
    expect(vi.getTimerCount()).toBe(0);
  },
);
