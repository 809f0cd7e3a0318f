import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fonts } from '../app/src/constants/typography';
import { LOGINS } from '../dev/sample/logins';

const API_URL = 'https://stockbed.test';

let folder: string;
const read = (path: string) => readFile(join(folder, 'dist', path));
const readJson = async (path: string) => JSON.parse(String(await read(path)));

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'stockbed-export-'));
  // Metro's cache goes in TMPDIR. A shared one could hold another build's address.
  await execa({
    cwd: new URL('../app', import.meta.url),
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: API_URL,
      TMPDIR: folder,
    },
  })`expo export --platform ios --platform android --source-maps --dump-assetmap --output-dir ${join(folder, 'dist')}`;
});
afterAll(() => rm(folder, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bytecode: Buffer;
  let sources: string[];

  beforeAll(async () => {
    const { bundle } = (await readJson('metadata.json')).fileMetadata[platform];
    bytecode = await read(bundle);
    ({ sources } = await readJson(`${bundle}.map`));
  });

  test("is the production app, with the server's address", () => {
    expect(sources).toContainEqual(expect.stringMatching(/services\/device\/backgroundTask\.ts$/));
    expect(bytecode.includes(API_URL)).toBe(true);
  });

  test('holds no stand-in, test or server code', () => {
    const own = sources.filter((path) => !path.includes('node_modules'));

    expect(own.filter((path) => /(^|\/)(dev|test|server)\/|\.(test|web)\./.test(path))).toEqual([]);
    expect(sources.filter((path) => path.includes('/react-native-web/'))).toEqual([]);
  });

  test('holds no test login', () => {
    const secrets = Object.values(LOGINS).flatMap(({ email, password }) => [email, password]);

    expect(secrets.filter((secret) => bytecode.includes(secret))).toEqual([]);
  });

  test('holds dates and country names in English and Spanish alone', () => {
    const locales = sources.filter((path) => /moment\/locale\/|countries\/langs\//.test(path));

    expect(locales.filter((path) => !/\/(en|es)\.\w+$/.test(path))).toEqual([]);
  });
});

test('the apps ship one icon font, and Inter in the weights in use', async () => {
  const assets = Object.values(await readJson('assetmap.json'));
  const shipped = assets.filter(({ type }) => /ttf|otf/.test(type)).map(({ name }) => name);

  expect(new Set(shipped)).toEqual(new Set(['Ionicons', ...Object.values(fonts)]));
});
