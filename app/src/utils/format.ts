import {
  describeSize,
  formatCaliper,
  formatLength,
  type Language,
  type Units,
} from '@stockbed/domain';
import moment, { type Moment } from 'moment';
import 'moment/locale/es';
import { i18n, localeOf } from '../i18n';

/** An ISO timestamp, or milliseconds since 1970. */
type Instant = string | number;

function createFormat(language: Language, units: Units, currency: string | undefined) {
  const locale = localeOf(language);
  const t = i18n.getFixedT(locale);
  const numbers = new Intl.NumberFormat(locale);
  const prices = new Intl.NumberFormat(locale, {
    style: currency ? 'currency' : 'decimal',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const at = (instant: Instant) => moment(instant).locale(language);
  const dayOf = (when: Moment) =>
    when.format(when.isSame(moment(), 'year') ? 'D MMM' : 'D MMM YYYY');

  return {
    units,
    number: (value: number) => numbers.format(value),
    /** In the nursery's currency. */
    money: (price: string) => prices.format(Number(price)),
    currencySymbol: prices
      .format(0)
      .replace(/0[.,]00/, '')
      .trim(),
    length: (cm: number) => formatLength(cm, units),
    caliper: (mm: number) => formatCaliper(mm, units),
    /** "45L · 175 cm" */
    size: (listing: Parameters<typeof describeSize>[0]) => describeSize(listing, units),
    /** "5 Jan". A calendar date, such as "2027-01-05", is that day in every time zone. */
    date: (instant: Instant) => dayOf(at(instant)),
    /** "Today, 9:14 AM", or "5 Jan, 9:14 AM". */
    moment(instant: Instant) {
      const when = at(instant);
      const time = when.format('LT');
      if (when.isSame(moment(), 'day')) return t('common.today', { time });
      if (when.isSame(moment().subtract(1, 'day'), 'day')) return t('common.yesterday', { time });
      return `${dayOf(when)}, ${time}`;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

const formats = new Map<string, Format>();

/** Number formats are slow to build on a phone, so every row of a list shares one set. */
export function formatFor(...settings: Parameters<typeof createFormat>): Format {
  const format = formats.get(settings.join()) ?? createFormat(...settings);
  formats.set(settings.join(), format);
  return format;
}
