import { expect, test } from 'vitest';
import { prepareMediaDir, readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/stockbed',
  PUBLIC_URL: 'https://stock.example.com/',
  MEDIA_DIR: 'media',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'stockbed@example.com',
};

test('by default the server listens on loopback, and trusts no proxy or geocoder', () => {
  expect(readSettings({ ...REQUIRED, GEOCODER_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'https://stock.example.com',
    trustedProxies: 0,
    geocoderUrl: undefined,
  });
});

test.each(Object.keys(REQUIRED))('a missing %s is named, with what to give', (name) => {
  expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(`${name} is not set. It must be`);
});

test('every wrong setting is named at once, without its value', () => {
  const read = () => readSettings({ ...REQUIRED, DATABASE_URL: 'mysql://a:secret@b', PORT: 'x' });
  expect(read).toThrow(/^DATABASE_URL must be .*\nPORT must be /);
  expect(read).not.toThrow('secret');
});

test('a media folder that cannot be made is named', async () => {
  await expect(prepareMediaDir(`${import.meta.filename}/media`)).rejects.toThrow(/^MEDIA_DIR /);
});

test('the database may be named by its socket', () => {
  const url = 'postgres:///stockbed?host=/var/run/postgresql';
  expect(readSettings({ ...REQUIRED, DATABASE_URL: url }).databaseUrl).toBe(url);
});
