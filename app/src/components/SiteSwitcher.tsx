import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSites } from '../hooks/locations/useSites';
import { useSelectedSiteId } from '../hooks/useSelectedSiteId';
import { changeFilter } from '../stores/inventoryFilter';
import { Chip, SelectSheet, type SelectOption } from './ui';

interface SiteChipProps {
  /** Null is every site. */
  value: string | null;
  onChange(siteId: string | null): void;
  /** Tints the chip even on "All locations". */
  prominent?: boolean;
}

/** Selects the site that filters the Dashboard, Inventory and Requests. */
export const SiteSwitcher = memo(function SiteSwitcher({
  prominent,
}: Pick<SiteChipProps, 'prominent'>) {
  const selected = useSelectedSiteId();
  return (
    <SiteChip
      prominent={prominent}
      value={selected}
      onChange={(siteId) => changeFilter({ siteId })}
    />
  );
});

export function SiteChip({ value: siteId, onChange, prominent }: SiteChipProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { data: sites = [] } = useSites();

  const all = t('common.allLocations');
  const shown = sites.find(({ id }) => id === siteId)?.name ?? all;
  const options: SelectOption<string | null>[] = [
    { value: null, label: all },
    ...sites.map(({ id, name, isPrimary }) => ({
      value: id,
      label: name,
      detail: isPrimary ? t('common.primary') : undefined,
    })),
  ];

  return (
    <>
      <Chip
        dropdown
        label={shown}
        accessibilityLabel={`${t('label.locationId')}: ${shown}`}
        icon={prominent ? 'location-outline' : undefined}
        selected={prominent || siteId !== null}
        onPress={() => setOpen(true)}
      />
      <SelectSheet
        visible={open}
        title={t('label.locationId')}
        options={options}
        value={siteId}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
