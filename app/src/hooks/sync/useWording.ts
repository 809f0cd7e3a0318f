import type { Listing } from '@stockbed/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldValues, StockRecord } from '../../services/outbox/types';
import { isListing } from '../../services/outbox/view';
import { usePreferences } from '../../stores/preferences';
import { countryOptions } from '../../utils/countries';
import { useSiteNames } from '../locations/useSiteNames';
import { useFormat } from '../useFormat';

type Field = keyof FieldValues;
type Writers = { [Name in Field]?: (value: NonNullable<FieldValues[Name]>) => string | undefined };

/** Puts any field of a listing or site into words, for screens that set values side by side. */
export function useWording() {
  const { t } = useTranslation();
  const format = useFormat();
  const siteNames = useSiteNames();
  const language = usePreferences((preferences) => preferences.language);

  return useMemo(() => {
    const writers: Writers = {
      category: (category) => t(`category.${category}`),
      heightCm: format.length,
      spreadCm: format.length,
      caliperMm: format.caliper,
      unitPrice: format.money,
      quantity: format.number,
      reserved: format.number,
      lowStockThreshold: format.number,
      locationId: (id) => siteNames[id],
      photos: ({ length }) => t('sync.photos', { count: length }),
      country: (code) => countryOptions(language).find(({ value }) => value === code)?.label,
    };

    const describe = ({ bed, ...size }: Listing, site?: string) =>
      [format.size(size), site, bed && t('field.inBed', { bed })].filter(Boolean).join(' · ');

    return {
      value<Name extends Field>(values: FieldValues, field: Name): string {
        const value = values[field];
        const write = writers[field] ?? String;
        return (value != null && write(value)) || t('sync.blank');
      },
      /** "+5" or "−5" */
      signed: (difference: number) =>
        (difference < 0 ? '−' : '+') + format.number(Math.abs(difference)),
      /** What tells a record from others of its name: "45L · 175 cm · North Field · Bed B2". */
      details: (record: StockRecord) =>
        isListing(record) ? describe(record, siteNames[record.locationId ?? '']) : record.city,
      /** The same, where the site goes without saying. */
      detailsOnSite: (listing: Listing) => describe(listing),
    };
  }, [format, language, siteNames, t]);
}
