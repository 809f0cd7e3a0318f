import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export type Log = Logger;

/** Database errors quote a query's values and hold the connection, so only these parts are kept. */
export function describeError(thrown: unknown) {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

/** Writes JSON lines. Log an error as `{ err }`, which leaves out the values it may carry. */
export const createLog = (level: LevelWithSilent = 'info', destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeError } }, destination);
