import { expect, onTestFinished, test, vi } from 'vitest';
import { createLog } from '../../server/src/log';
import { eventually } from '../support/eventually';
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
