import { EventEmitter, once } from 'node:events';
import { sql } from 'drizzle-orm';
import { Logger, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import type { Log } from '../log';
import { keepRunning } from './keepRunning';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** The library's own sentence about an error quotes it whole, with the values of a failed query. */
const loggerOn = (log: Log) =>
  new Logger(({ taskIdentifier: job }) => (level, message, meta) => {
    const err = meta?.error;
    log[LEVELS[level]]({ job, err }, err ? 'Background work failed' : message);
  });

export function runJobs(
  context: ServerContext,
  work: { taskList: TaskList; crontab: string },
): Promise<void> {
  const { db, log, stopping } = context;
  let lastPoolId: string | undefined;

  return keepRunning(context, 'jobs', async (onReady) => {
    // Otherwise the jobs of a runner that gave up would stay locked for four hours.
    if (lastPoolId)
      await db.execute(sql`select graphile_worker.force_unlock_workers(array[${lastPoolId}])`);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (lastPoolId = workerPool.id));

    const runner = await run({
      ...work,
      pgPool: db.$client,
      concurrency: 3,
      noHandleSignals: true,
      logger: loggerOn(log),
      events,
      // Unbatched, a failure to record a job's outcome ends the process. Batched, only the runner.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    onReady();
    if (!stopping.aborted) await Promise.race([runner.promise, once(stopping, 'abort')]);
    if (stopping.aborted) await runner.stop();
  });
}
