import { createParser, type EventSourceMessage } from 'eventsource-parser';

/** The server sends a heartbeat every 20 s, so a stream that misses two is dead. */
const SILENCE_LIMIT_MS = 45_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

type OpenStream = (signal: AbortSignal) => Promise<ReadableStream<Uint8Array>>;
type OnEvent = (event: EventSourceMessage) => void;

/** Jittered, so that phones do not all return at once to a server that has restarted. */
const retryDelay = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

async function readUntilClosed(open: OpenStream, connection: AbortController, onEvent: OnEvent) {
  const startWatchdog = () => setTimeout(() => connection.abort(), SILENCE_LIMIT_MS);
  let watchdog = startWatchdog();
  try {
    const reader = (await open(connection.signal)).getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = startWatchdog();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(watchdog);
    connection.abort();
  }
}

/** Keeps a stream of server-sent events open, however it ends. Returns how to close it. */
export function followEventStream(open: OpenStream, onEvent: OnEvent): () => void {
  let closed = false;
  let failures = 0;
  let connection: AbortController;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function connect() {
    connection = new AbortController();
    await readUntilClosed(open, connection, (event) => {
      failures = 0;
      if (!closed) onEvent(event);
    }).catch(() => undefined);
    if (!closed) retry = setTimeout(connect, retryDelay(failures++));
  }

  void connect();
  return () => {
    closed = true;
    clearTimeout(retry);
    connection.abort();
  };
}
