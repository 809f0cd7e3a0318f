import { expect } from 'vitest';
import { eventually } from './eventually';
import type { TestServer } from './server';

export const jobsDone = ({ db }: TestServer) =>
  eventually(async () => {
    const { rows } = await db.$client.query(
      'select task_identifier, last_error from graphile_worker.jobs',
    );
    expect(rows).toEqual([]);
  });

/** Runs a scheduled job now, and waits for it and for all that it queues. */
export async function runJob(server: TestServer, name: string) {
  await server.db.$client.query('select graphile_worker.add_job($1)', [name]);
  await jobsDone(server);
}
