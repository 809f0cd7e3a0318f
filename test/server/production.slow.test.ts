import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa, execaNode } from 'execa';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/src/database/connect';
import { createClient } from '../support/client';
import { createTestDatabase } from '../support/database';
import { stallAt, untilStalled } from '../support/locks';
import { listingOp } from '../support/ops';
import { addListing, applied } from '../support/stock';

const PATIENTLY = { timeout: 60_000 };

beforeAll(async () => void (await execa('npm', ['run', 'build'])));

/** The built server on an empty database, with a nursery that the built `manage` made. */
async function startBuiltServer() {
  const database = await createTestDatabase();
  const env = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://stock.example.test',
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'stockbed-media-')),
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'stockbed@example.test',
  };
  const db = openDatabase(database.url);
  const child = execaNode('server/dist/main.js', { env, reject: false });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await db.$client.end();
    await database.drop();
    await rm(env.MEDIA_DIR, { recursive: true });
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const untilLogged = (words: string) => expect.poll(() => output, PATIENTLY).toContain(words);
  await untilLogged('Listening');
  const url = `http://127.0.0.1:${/"port":(\d+)/.exec(output)?.[1]}`;

  const [email, password] = ['ana@example.test', crypto.randomUUID()];
  const create = `account create --email ${email} --name Ana --role supplier --nursery Alder --currency USD --password-stdin`;
  await execaNode('server/dist/manage.js', create.split(' '), { env, input: password });
  const { body } = await createClient({ url }).post('/auth/login', { email, password });
  return { child, db, url, untilLogged, supplier: createClient({ url }, body.accessToken) };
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

test('SIGTERM turns new requests away, finishes a write under way, and exits cleanly', async () => {
  const { child, db, url, untilLogged, supplier } = await startBuiltServer();
  const resume = await stallAt(db, 'op_outcomes');
  const writing = applied(supplier, listingOp.create({ commonName: 'Yew' }));
  await untilStalled(db, 1);

  process.kill(child.pid, 'SIGTERM');
  await untilLogged('Finishing');
  await expect(fetch(`${url}/health`)).rejects.toThrow();
  await resume();
  expect((await writing).version).toBe(1);
  expect((await child).exitCode).toBe(0);
});
