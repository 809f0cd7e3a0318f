import { execa, execaNode } from 'execa';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createDeployment } from '../support/builtServer';
import { createClient } from '../support/client';
import { stallAt, untilStalled } from '../support/locks';
import { listingOp } from '../support/ops';
import { addListing, applied } from '../support/stock';

beforeAll(async () => void (await execa('npm', ['run', 'build'])));

/** The built server on an empty database, with a nursery that the built `manage` made. */
async function startBuiltServer(command?: string[]) {
  const { env, db, startProcess, close } = await createDeployment();
  onTestFinished(close);
  const { child, url, nextLog } = await startProcess(command);

  const [email, password] = ['ana@example.test', crypto.randomUUID()];
  const create = `account create --email ${email} --name Ana --role supplier --nursery Alder --currency USD --password-stdin`;
  await execaNode('server/dist/manage.js', create.split(' '), { env, input: password });
  const { body } = await createClient({ url }).post('/auth/login', { email, password });
  return { child, db, url, nextLog, supplier: createClient({ url }, body.accessToken) };
}

test('a missing setting stops the start with its name', async () => {
  const run = await execaNode('server/dist/main.js', { extendEnv: false, env: {}, reject: false });
  expect(run.exitCode).toBe(1);
  expect(run.stderr).toContain('DATABASE_URL is not set.');
});

test('the built server migrates an empty database and takes a listing', async () => {
  const { supplier } = await startBuiltServer();
  expect((await addListing(supplier, { action: 'submit' })).status).toBe('pending');
});

test('SIGTERM to npm start turns new requests away, finishes a write, and exits cleanly', async () => {
  const { child, db, url, nextLog, supplier } = await startBuiltServer(['npm', 'start']);
  const resume = await stallAt(db, 'op_outcomes');
  const writing = applied(supplier, listingOp.create({ commonName: 'Yew' }));
  await untilStalled(db, 1);

  process.kill(child.pid, 'SIGTERM');
  await nextLog('Finishing');
  process.kill(child.pid, 'SIGTERM');
  await expect(fetch(`${url}/health`)).rejects.toThrow();
  await resume();
  expect((await writing).version).toBe(1);
  expect((await child).exitCode).toBe(0);
});
