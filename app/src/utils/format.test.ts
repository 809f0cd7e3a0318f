import { afterEach, expect, test, vi } from 'vitest';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null },
}));

async function formatIn(regionCode, language, currency) {
  vi.resetModules();
  vi.doMock('expo-localization', () => ({ getLocales: () => [{ regionCode }] }));
  return (await import('./format')).formatFor(language, 'metric', currency);
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test.each([
  ['US', 'en', 'USD', '$12,345.50', '$'],
  ['US', 'es', 'USD', '$12,345.50', '$'],
  ['ES', 'es', 'EUR', '12.345,50\u00a0€', '€'],
  [null, 'en', 'GBP', '£12,345.50', '£'],
])(
  'in region %s and language %s, a price in %s reads %s',
  async (region, language, currency, price, symbol) => {
    const format = await formatIn(region, language, currency);
    expect([format.money('12345.50'), format.currencySymbol]).toEqual([price, symbol]);
  },
);

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'a calendar date keeps its day in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    expect((await formatIn('US', 'en', 'USD')).date('2020-01-01')).toBe('1 Jan 2020');
  },
);

test('recent moments are named by their day, and the year shows only when it differs', async () => {
  vi.setSystemTime(new Date(2030, 0, 7, 12));
  const format = await formatIn('ES', 'es', 'EUR');
  const moments = [7, 6, 5, 0].map((day) => format.moment(new Date(2030, 0, day, 9, 14).getTime()));
  expect(moments).toEqual(['Hoy, 9:14', 'Ayer, 9:14', '5 ene., 9:14', '31 dic. 2029, 9:14']);
});
