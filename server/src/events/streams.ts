import type { SupplierCaller } from '../http/access';
import { HttpError } from '../http/errors';

/** In each process. Generous, since a phone that loses its signal leaves a stream behind a while. */
export const MAX_STREAMS_PER_ACCOUNT = 50;
/** A reader this far behind is cut off. It reconnects and syncs, and so misses nothing. */
const MAX_UNREAD_FRAMES = 5_000;

export interface Stream {
  caller: SupplierCaller;
  send(frame: Uint8Array): void;
  close(): void;
}

/** This process's open event streams. A frame is encoded once, however many it goes to. */
export function createStreams() {
  const bySupplier = new Map<string, Set<Stream>>();
  const of = (supplierId: string) => [...(bySupplier.get(supplierId) ?? [])];

  function open(caller: SupplierCaller) {
    const { supplierId, account } = caller;
    const own = of(supplierId).filter((other) => other.caller.account.id === account.id);
    if (own.length >= MAX_STREAMS_PER_ACCOUNT) {
      throw new HttpError(
        'too_many_attempts',
        `An account may have ${MAX_STREAMS_PER_ACCOUNT} event streams open.`,
      );
    }

    const group = bySupplier.get(supplierId) ?? new Set();
    function forget() {
      const wasOpen = group.delete(stream);
      if (wasOpen && group.size === 0) bySupplier.delete(supplierId);
      return wasOpen;
    }

    let queue: ReadableStreamDefaultController<Uint8Array>;
    const body = new ReadableStream<Uint8Array>(
      { start: (controller) => void (queue = controller), cancel: () => void forget() },
      { highWaterMark: MAX_UNREAD_FRAMES },
    );
    const stream: Stream = {
      caller,
      send(frame) {
        if (!queue.desiredSize) stream.close();
        if (group.has(stream)) queue.enqueue(frame);
      },
      close() {
        if (forget()) queue.close();
      },
    };
    bySupplier.set(supplierId, group.add(stream));
    return { stream, body };
  }

  return { open, of, all: () => [...bySupplier.keys()].flatMap(of) };
}
