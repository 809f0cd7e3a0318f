import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import type { Tasks } from './tasks';

/** Threads start when there is work, and an idle one never keeps the process alive. */
const pool = new Piscina({
  filename: new URL('./worker.js', import.meta.url).href,
  name: 'runTask',
  minThreads: 0,
  maxThreads: Math.max(2, availableParallelism() - 1),
  idleTimeout: 600_000,
  resourceLimits: { maxOldGenerationSizeMb: 1_024 },
});

/**
 * Runs a task off the main thread. A task that is aborted or exhausts its memory rejects, and
 * ends only its own thread. Errors arrive without their class, so return what a caller acts on.
 */
export function runInWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  signal?: AbortSignal,
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  return pool.run({ name, input }, { signal });
}
