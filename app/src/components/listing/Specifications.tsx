import type { Listing, ListingField } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useSiteNames } from '../../hooks/locations/useSiteNames';
import { useFormat } from '../../hooks/useFormat';
import { Section, Text, ValueRow } from '../ui';

const shown = <Value,>(value: Value | null, format: (value: Value) => string | undefined) =>
  value === null ? null : format(value);

export function Specifications({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const siteNames = useSiteNames();
  const facts: [ListingField, string | null | undefined][] = [
    ['category', shown(listing.category, (category) => t(`category.${category}`))],
    ['containerSize', listing.containerSize],
    ['heightCm', shown(listing.heightCm, format.length)],
    ['spreadCm', shown(listing.spreadCm, format.length)],
    ['caliperMm', shown(listing.caliperMm, format.caliper)],
    ['grade', listing.grade],
    ['locationId', shown(listing.locationId, (id) => siteNames[id])],
    ['bed', listing.bed],
    ['reserved', shown(listing.reserved, format.number)],
    ['lowStockThreshold', format.number(listing.lowStockThreshold)],
    ['sku', listing.sku],
    ['barcode', listing.barcode],
  ];

  return (
    <>
      <Section flat title={t('listing.specifications')}>
        {facts.map(([field, value]) =>
          value ? <ValueRow key={field} label={t(`label.${field}`)} value={value} /> : null,
        )}
      </Section>
      {listing.notes !== null && (
        <Section flat padded title={t('label.notes')}>
          <Text variant="callout" selectable>
            {listing.notes}
          </Text>
        </Section>
      )}
    </>
  );
}
