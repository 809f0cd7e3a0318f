import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '../context';

const RESTART_MS = 500;

/**
 * Starts `work` again whenever it ends before shutdown, as it may when the database is cut off.
 * It must end soon after `stopping` aborts. Resolves when it first says that it is ready.
 */
export function keepRunning(
  { log, stopping, onClose }: ServerContext,
  name: string,
  work: (onReady: () => void) => Promise<void>,
): Promise<void> {
  async function repeat(onReady: () => void) {
    while (!stopping.aborted) {
      const err = await work(onReady).catch((thrown: unknown) => thrown);
      if (stopping.aborted) return;
      log.warn({ err }, `Starting ${name} again`);
      await setTimeout(RESTART_MS);
    }
  }

  return new Promise((resolve) => {
    const running = repeat(resolve);
    onClose(() => running);
  });
}
