import { access, constants, mkdir } from 'node:fs/promises';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const webAddress = (example: string) =>
  address(/^https?$/, example).transform((url) => new URL(url).href.replace(/\/+$/, ''));

const wholeNumber = (max: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};

const environmentSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://stockbed@localhost/stockbed'),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(65_535).default(3000),
  PUBLIC_URL: webAddress('https://stock.example.com'),
  MEDIA_DIR: z.string('must be a folder for photos, such as /var/lib/stockbed/media'),
  SMTP_URL: address(/^smtps?$/, 'smtp://localhost:25'),
  MAIL_FROM: z.string('must be a sender such as stockbed@example.com').includes('@'),
  GEOCODER_URL: webAddress('https://nominatim.example.com').optional(),
  TRUSTED_PROXIES: wholeNumber(10).default(0),
});

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

function read<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = path.join();
    return name in given ? `${name} ${message}.` : `${name} is not set. It ${message}.`;
  });
  throw new SettingsError(faults.join('\n'));
}

/** Throws a `SettingsError` that names every variable that is missing or wrong, never its value. */
export function readSettings(environment: Environment) {
  const values = read(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    publicUrl: values.PUBLIC_URL,
    mediaDir: values.MEDIA_DIR,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    geocoderUrl: values.GEOCODER_URL,
    trustedProxies: values.TRUSTED_PROXIES,
  };
}

/** For commands that need the database and nothing else. */
export const readDatabaseUrl = (environment: Environment) =>
  read(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;

export const readMediaDir = (environment: Environment) =>
  read(environmentSchema.pick({ MEDIA_DIR: true }), environment).MEDIA_DIR;

/** So that a folder which cannot take photos stops the start, and not a grower's first upload. */
export async function prepareMediaDir(mediaDir: string): Promise<void> {
  try {
    await mkdir(mediaDir, { recursive: true });
    await access(mediaDir, constants.W_OK);
  } catch {
    throw new SettingsError('MEDIA_DIR must be a folder that this user can write to.');
  }
}
