import { USUAL_TIMEOUT_MS } from '../api/transport';

const GROWTH = 4;

/** So quick that a request `GROWTH` times the size would still finish well inside its timeout. */
const QUICK_MS = USUAL_TIMEOUT_MS / GROWTH / 2;

/** Sizes requests to the link: larger while they are quick, smaller after one fails. */
export function createPace({ start, max }: { start: number; max: number }) {
  let size = start;
  return {
    size: () => size,
    async time<Reply>(request: () => Promise<Reply>, wasFull: (reply: Reply) => boolean) {
      const began = performance.now();
      try {
        const reply = await request();
        const quick = performance.now() - began < QUICK_MS;
        if (quick) size = Math.min(size * GROWTH, wasFull(reply) ? max : Math.max(start, size));
        return reply;
      } catch (error) {
        size = Math.ceil(size / GROWTH);
        throw error;
      }
    },
    /** For when the failures were an outage, and said nothing about the link's speed. */
    reset() {
      size = start;
    },
  };
}
