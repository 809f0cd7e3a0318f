import { Logger, run, type TaskList } from 'graphile-worker';
import { forgetOldAttempts } from '../accounts/attempts';
import { forgetExpiredCodes, mailCode } from '../accounts/passwordCodes';
import { endExpiredSessions } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Log } from '../log';
import { removeUnusedPhotos } from '../media/unusedPhotos';
import { mailDigest, queueDigests } from '../notifications/digest';
import type { JobPayloads } from './queue';

/** In UTC. However many processes there are, one of them runs each entry. */
const CRONTAB = `
* * * * * queueDigests ?max=1
10 * * * * removeExpired ?max=1
40 3 * * * removeUnusedPhotos ?max=3&fill=1d
`;

const tasksOf = (context: ServerContext): TaskList => ({
  mailCode: (payload) => mailCode(context, payload as JobPayloads['mailCode']),
  mailDigest: (payload) => mailDigest(context, payload as JobPayloads['mailDigest']),
  queueDigests: () => queueDigests(context.db),
  removeUnusedPhotos: () => removeUnusedPhotos(context, context.stopping),
  async removeExpired() {
    await endExpiredSessions(context.db);
    await forgetExpiredCodes(context.db);
    await forgetOldAttempts(context.db);
  },
});

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** The library's own sentence about an error quotes it whole, with the values of a failed query. */
const loggerOn = (log: Log) =>
  new Logger(({ taskIdentifier: job }) => (level, message, meta) => {
    const err = meta?.error;
    log[LEVELS[level]]({ job, err }, err ? 'Background work failed' : message);
  });

export async function runJobs(context: ServerContext): Promise<void> {
  const runner = await run({
    pgPool: context.db.$client,
    taskList: tasksOf(context),
    crontab: CRONTAB,
    concurrency: 3,
    noHandleSignals: true,
    logger: loggerOn(context.log),
  });
  context.onClose(() => runner.stop());
}
