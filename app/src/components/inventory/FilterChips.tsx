import { LISTING_STATUSES, type ListingStatus } from '@stockbed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVE_STATUSES, type ListingFilter } from '../../services';
import { Chip, ChipStrip } from '../ui';

interface FilterChipsProps {
  filter: ListingFilter;
  onChange(changes: Pick<ListingFilter, 'statuses' | 'lowStock' | 'soldOut'>): void;
  /** Chips that come first, such as the one for the site. */
  children?: ReactNode;
}

export function FilterChips({ filter, onChange, children }: FilterChipsProps) {
  const { t } = useTranslation();
  const { lowStock = false, soldOut } = filter;
  // The Dashboard's "all but withdrawn" shows as one chip, so that a tap on a status narrows it.
  const allActive = filter.statuses === ACTIVE_STATUSES;
  const statuses = allActive ? [] : (filter.statuses ?? []);
  const toggle = (status: ListingStatus) =>
    onChange({
      statuses: statuses.includes(status)
        ? statuses.filter((other) => other !== status)
        : [...statuses, status],
    });

  return (
    <ChipStrip>
      {children}
      {soldOut && (
        <Chip
          role="checkbox"
          label={t('inventory.soldOut')}
          selected
          onPress={() => onChange({ soldOut: false })}
        />
      )}
      <Chip
        role="checkbox"
        label={t('inventory.lowStock')}
        selected={lowStock}
        onPress={() => onChange({ lowStock: !lowStock })}
      />
      {allActive && (
        <Chip
          role="checkbox"
          label={t('inventory.active')}
          selected
          onPress={() => onChange({ statuses: [] })}
        />
      )}
      {LISTING_STATUSES.map((status) => (
        <Chip
          key={status}
          role="checkbox"
          label={t(`status.${status}`)}
          selected={statuses.includes(status)}
          onPress={() => toggle(status)}
        />
      ))}
    </ChipStrip>
  );
}
