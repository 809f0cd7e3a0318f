import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSites } from '../hooks/useSites';
import { changeFilter, useSelectedSiteId } from '../stores/inventoryFilter';
import { Chip, SelectSheet, type SelectOption } from './ui';

/** Chooses the site that counts and lists follow. `prominent` tints it even on "All locations". */
export function SiteSwitcher({ prominent }: { prominent?: boolean }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { data: sites = [] } = useSites();
  const siteId = useSelectedSiteId();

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
        onChange={(id) => changeFilter({ siteId: id })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
