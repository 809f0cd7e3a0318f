import { useTranslation } from 'react-i18next';
import type { PlacementForm } from '../../hooks/imports/usePlacement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Placement } from '../../services/imports/placement';
import { Banner, Select, Text } from '../ui';

interface PlacementFieldsProps {
  form: PlacementForm;
  onChange(placement: Placement): void;
}

export function PlacementFields({ form, onChange }: PlacementFieldsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sites, placement, unknown, asksUsualSite } = form;
  const options = sites.map(({ id, name }) => ({ value: id, label: name }));

  if (sites.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="location-outline"
        title={t('imports.addLocation')}
        message={t('imports.addLocationDetail')}
        onPress={() => navigation.navigate('LocationEditor', {})}
      />
    );
  }
  return (
    <>
      {asksUsualSite ? (
        <Select
          label={t('label.locationId')}
          options={options}
          value={placement.siteId ?? null}
          onChange={(siteId) => onChange({ ...placement, siteId })}
        />
      ) : (
        <Text variant="callout" color="muted">
          {t('imports.locationsInFile')}
        </Text>
      )}
      {unknown.map(({ key, name }) => (
        <Select
          key={key}
          label={t('imports.whichLocation', { name })}
          options={options}
          value={placement.byName[key] ?? null}
          onChange={(id) => onChange({ ...placement, byName: { ...placement.byName, [key]: id } })}
        />
      ))}
    </>
  );
}
