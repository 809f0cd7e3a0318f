import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isLowStock, LISTING_STATUSES } from '@stockbed/domain';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { LOGINS } from '../dev/sample/logins';
import { seedOnce } from '../dev/sample/seedOnce';
import { listen } from '../server/src/http/listen';
import { createClient } from './support/client';
import { createTestDatabase } from './support/database';
import { startTestServer } from './support/server';

const holdPort = () => listen(() => new Response(), { host: 'localhost', port: 0 });

async function freePorts(count: number) {
  const held = await Promise.all(Array.from({ length: count }, holdPort));
  await Promise.all(held.map((listener) => listener.drain()));
  return held.map(({ port }) => String(port));
}

/** Settings that name free ports and a database which does not exist yet. */
async function newSettings() {
  const database = await createTestDatabase();
  await database.drop();
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'stockbed-media-'));
  onTestFinished(database.drop);
  onTestFinished(() => rm(MEDIA_DIR, { recursive: true }));
  const [PORT, PREVIEW_PORT] = await freePorts(2);
  return { DATABASE_URL: database.url, MEDIA_DIR, PORT, PREVIEW_PORT };
}

async function startDev(env) {
  const child = execa({ env, detached: true, reject: false })`npm run dev`;
  let running = true;
  const ended = child.finally(() => (running = false));
  async function pressCtrlC() {
    if (running) process.kill(-child.pid, 'SIGINT');
    await ended;
  }
  onTestFinished(pressCtrlC);
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => chunk.includes(LOGINS.grower.email) && resolve(null));
    ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  return { pressCtrlC };
}

async function pullAs({ email, password }, env) {
  const server = { url: `http://127.0.0.1:${env.PORT}` };
  const { body } = await createClient(server).post('/auth/login', { email, password });
  return (await createClient(server, body.accessToken).get('/sync')).body;
}

test('npm run dev makes its database, seeds it once, and stops on Ctrl-C', async () => {
  const env = await newSettings();
  const first = await startDev(env);

  const sample = await pullAs(LOGINS.grower, env);
  expect(sample.locations).toHaveLength(3);
  expect(sample.listings).toHaveLength(60);
  expect(new Set(sample.listings.map(({ status }) => status))).toEqual(new Set(LISTING_STATUSES));
  expect(sample.listings.some(isLowStock)).toBe(true);
  expect((await fetch(sample.listings[0].photos[0].url)).status).toBe(200);
  expect((await fetch(`http://localhost:${env.PREVIEW_PORT}`)).status).toBe(200);
  expect((await fetch(`http://localhost:${env.PORT}/admin`)).status).toBe(200);
  expect(await pullAs(LOGINS.newcomer, env)).toMatchObject({ listings: [], locations: [] });

  await execa({ env })`npm run dev:request -- hidcote --quantity 7`;
  await first.pressCtrlC();
  await startDev(env);

  const later = await pullAs(LOGINS.colleague, env);
  expect(later.listings).toEqual(sample.listings);
  expect(later.requests).toMatchObject([
    ...sample.requests,
    { plantName: 'English lavender', quantity: 7 },
  ]);
});

test('npm run dev says in one line that PostgreSQL is absent', async () => {
  const [unused, PREVIEW_PORT] = await freePorts(2);
  const env = { DATABASE_URL: `postgres://localhost:${unused}/stockbed`, PREVIEW_PORT };

  await expect(execa({ env })`npm run --silent dev`).rejects.toMatchObject({
    stderr: `PostgreSQL is not running at localhost:${unused}. Start it, or set DATABASE_URL.`,
  });
});

test('npm run dev says in one line that its port is taken', async () => {
  const { port, drain } = await holdPort();
  onTestFinished(drain);
  const env = { ...(await newSettings()), PREVIEW_PORT: String(port) };

  await expect(execa({ env })`npm run --silent dev`).rejects.toMatchObject({
    stderr: `Port ${port} is taken. Stop what uses it, or set PREVIEW_PORT to another.`,
  });
});

test('a database that has an account gains no test login', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await server.addAdmin();

  await seedOnce(server);

  const { email, password } = LOGINS.grower;
  expect((await server.anonymous.post('/auth/login', { email, password })).status).toBe(403);
});
