import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { openDatabase } from '../../server/src/database/connect';
import { createTestDatabase } from './database';

/** An empty database and media folder, on which to run processes of the built server. */
export async function createDeployment() {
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
  const children = [];

  async function startProcess([program, ...args] = [process.execPath, 'server/dist/main.js']) {
    const child = execa(program, args, { env, reject: false, buffer: false });
    children.push(child);
    const nextLog = (words: string) =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', (chunk) => chunk.includes(words) && resolve(String(chunk)));
        child.on('exit', () => reject(new Error(`The server ended before it said "${words}".`)));
      });
    const port = /"port":(\d+)/.exec(await nextLog('Listening'))[1];
    return { child, url: `http://127.0.0.1:${port}`, nextLog };
  }

  return {
    env,
    db,
    startProcess,
    async close() {
      for (const child of children) child.kill('SIGKILL');
      await Promise.all(children);
      await db.$client.end();
      await database.drop();
      await rm(env.MEDIA_DIR, { recursive: true });
    },
  };
}
