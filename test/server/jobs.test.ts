import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../../server/src/log';
import { eventually } from '../support/eventually';
import { takeMail } from '../support/inbox';
import { jobsDone } from '../support/jobs';
import { startTestServer } from '../support/server';

test('a job whose outcome is lost with its connection runs again, in the same process', async () => {
  // Holding the job's row keeps the runner waiting in the statement that marks it done.
  const send = vi
    .fn()
    .mockImplementationOnce(() =>
      holder.query('begin; select from graphile_worker._private_jobs for update'),
    );
  const server = await startTestServer({ mailer: { send }, log: createLog('silent') });
  onTestFinished(server.close);
  const holder = await server.db.$client.connect();
  onTestFinished(() => holder.release());

  await server.anonymous.post('/auth/password-code', await server.addSupplier());
  await eventually(async () => {
    const cut = await server.db.$client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock' and query like '%delete from%'`,
    );
    expect(cut.rowCount).toBeGreaterThan(0);
  });
  await holder.query('rollback');

  await jobsDone(server);
  expect(send).toHaveBeenCalledTimes(2);
});

test('a mail whose process was killed goes out after five minutes, and a newer one is left', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const query = server.db.$client.query.bind(server.db.$client);
  const [abandoned, underWay] = [await server.addSupplier(), await server.addSupplier()];
  const holdMail = ({ accountId }, minutes: number) =>
    query(`
      select graphile_worker.add_job('mailCode', '{"accountId": "${accountId}", "purpose": "reset"}');
      update graphile_worker._private_jobs
      set locked_by = '${accountId}', locked_at = now() - interval '${minutes} minutes'
      where payload ->> 'accountId' = '${accountId}'`);
  await holdMail(abandoned, 6);
  await holdMail(underWay, 0);

  await query(`select graphile_worker.add_job('releaseAbandonedMail')`);
  await takeMail(server.mails, abandoned);
  const { rows } = await query('select locked_by from graphile_worker.jobs');
  expect(rows).toContainEqual({ locked_by: underWay.accountId });
});
