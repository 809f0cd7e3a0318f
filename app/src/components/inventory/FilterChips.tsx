import { LISTING_STATUSES, type ListingStatus } from '@stockbed/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVE_STATUSES, type ListingFilter } from '../../services';
import type { FilterUpdater } from '../../stores/inventoryFilter';
import { Chip, ChipStrip } from '../ui';

interface FilterChipsProps {
  filter: ListingFilter;
  /** Pass a stable function, so that unchanged status chips skip rendering. */
  onChange(updater: FilterUpdater): void;
  /** Chips that come first, such as the one for the site. */
  children?: ReactNode;
}

/** `ACTIVE_STATUSES` has a chip of its own, and selects none of the status chips. */
const getSelectedStatuses = ({ statuses = [] }: ListingFilter) =>
  statuses === ACTIVE_STATUSES ? [] : statuses;

function toggleStatus(filter: ListingFilter, status: ListingStatus): ListingFilter {
  const selectedStatuses = getSelectedStatuses(filter);
  const statuses = selectedStatuses.includes(status)
    ? selectedStatuses.filter((other) => other !== status)
    : [...selectedStatuses, status];
  return { ...filter, statuses };
}

export function FilterChips({ filter, onChange, children }: FilterChipsProps) {
  const { t } = useTranslation();
  const { lowStock = false, soldOut } = filter;
  const selectedStatuses = getSelectedStatuses(filter);
  const mergeFilter = (changes: ListingFilter) =>
    onChange((current) => ({ ...current, ...changes }));

  return (
    <ChipStrip>
      {children}
      {soldOut && (
        <Chip
          role="checkbox"
          label={t('inventory.soldOut')}
          selected
          onPress={() => mergeFilter({ soldOut: false })}
        />
      )}
      <Chip
        role="checkbox"
        label={t('inventory.lowStock')}
        selected={lowStock}
        onPress={() => mergeFilter({ lowStock: !lowStock })}
      />
      {filter.statuses === ACTIVE_STATUSES && (
        <Chip
          role="checkbox"
          label={t('inventory.active')}
          selected
          onPress={() => mergeFilter({ statuses: [] })}
        />
      )}
      {LISTING_STATUSES.map((status) => (
        <StatusFilterChip
          key={status}
          status={status}
          selected={selectedStatuses.includes(status)}
          onChange={onChange}
        />
      ))}
    </ChipStrip>
  );
}

interface StatusFilterChipProps extends Pick<FilterChipsProps, 'onChange'> {
  status: ListingStatus;
  selected: boolean;
}

const StatusFilterChip = memo(function StatusFilterChip(props: StatusFilterChipProps) {
  const { status, selected, onChange } = props;
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      label={t(`status.${status}`)}
      selected={selected}
      onPress={() => onChange((filter) => toggleStatus(filter, status))}
    />
  );
});
