import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Tasks } from './tasks';

export type WorkerPool = ReturnType<typeof createWorkerPool>;

/** Threads start when there is work, and end after ten idle minutes. */
export function createWorkerPool(entry: URL) {
  const pool = new Piscina({
    filename: entry.href,
    name: 'runTask',
    minThreads: 0,
    maxThreads: Math.max(2, availableParallelism() - 1),
    idleTimeout: 600_000,
    resourceLimits: { maxOldGenerationSizeMb: 1_024 },
  });

  return {
    /**
     * Runs a task off the main thread. A task that is aborted or exhausts its memory rejects, and
     * ends only its own thread. Errors arrive without their class, so return what a caller acts on.
     */
    run<Name extends keyof Tasks>(
      name: Name,
      input: Parameters<Tasks[Name]>[0],
      signal?: AbortSignal,
    ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
      return pool.run({ name, input }, { signal });
    },
    close: () => pool.destroy(),
  };
}
