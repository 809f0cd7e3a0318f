import type { TaskList } from 'graphile-worker';
import { forgetOldAttempts } from './accounts/attempts';
import { forgetExpiredCodes, mailCode } from './accounts/passwordCodes';
import { endExpiredSessions } from './accounts/sessions';
import type { ServerContext } from './context';
import { releaseAbandonedMail, type JobPayloads } from './jobs/queue';
import { runJobs } from './jobs/runJobs';
import { removeUnusedPhotos } from './media/unusedPhotos';
import { mailDigest, queueDigests } from './notifications/digest';

/** In UTC. However many processes there are, one of them runs each entry. */
const CRONTAB = `
* * * * * queueDigests ?max=1
* * * * * releaseAbandonedMail ?max=1
10 * * * * removeExpired ?max=1
40 3 * * * removeUnusedPhotos ?max=3&fill=1d
`;

const tasksOf = (context: ServerContext): TaskList => ({
  mailCode: (payload) => mailCode(context, payload as JobPayloads['mailCode']),
  mailDigest: (payload) => mailDigest(context, payload as JobPayloads['mailDigest']),
  queueDigests: () => queueDigests(context.db),
  releaseAbandonedMail: () => releaseAbandonedMail(context.db),
  removeUnusedPhotos: () => removeUnusedPhotos(context, context.stopping),
  async removeExpired() {
    await endExpiredSessions(context.db);
    await forgetExpiredCodes(context.db);
    await forgetOldAttempts(context.db);
  },
});

export const startBackgroundWork = (context: ServerContext) =>
  runJobs(context, { taskList: tasksOf(context), crontab: CRONTAB });
