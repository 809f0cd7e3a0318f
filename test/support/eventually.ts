import { vi } from 'vitest';

/** Repeats `check` until it stops throwing, and gives what it then returns. */
export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 60_000, interval: 20 });
