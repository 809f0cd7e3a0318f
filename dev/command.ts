import type { z } from 'zod';

/** Stops a command for a reason that one line explains. */
export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

export function parseOrFail<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  fail(result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
}

/** Turns a taken port into advice, and lets any other failure through. */
export const explainTakenPort =
  (port: number, variable: string) => (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    return fail(`Port ${port} is taken. Stop what uses it, or set ${variable} to another.`);
  };

/** Aborts on Ctrl-C, and when the command is told to stop or loses its terminal. */
export function stopSignal() {
  const stop = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => stop.abort());
  return stop.signal;
}

export function printTable(title: string, rows: Record<string, string>) {
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(20)}${value}`);
  console.log(['', title, ...lines].join('\n'));
}
