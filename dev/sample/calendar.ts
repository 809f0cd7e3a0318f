import { install } from '@sinonjs/fake-timers';

const DAY_MS = 86_400_000;

export const dateInDays = (days: number) =>
  new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

/** Sets this process's clock back while `act` runs, so that what it writes has a past. */
export async function daysAgo(days: number, act: () => Promise<unknown>) {
  const now = Date.now() - Math.round(days * DAY_MS);
  const clock = install({ now, toFake: ['Date'] });
  await act().finally(() => clock.uninstall());
}
