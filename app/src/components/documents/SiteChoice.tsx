import { useTranslation } from 'react-i18next';
import { useSites } from '../../hooks/useSites';
import { Select } from '../ui';

interface SiteChoiceProps {
  /** Null is every site. */
  value: string | null;
  onChange(siteId: string | null): void;
}

/** Shows nothing to a nursery that has no choice to make. */
export function SiteChoice({ value, onChange }: SiteChoiceProps) {
  const { t } = useTranslation();
  const { data: sites = [] } = useSites();
  if (sites.length < 2 && value === null) return null;

  const options = [
    { value: null, label: t('common.allLocations') },
    ...sites.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Select label={t('label.locationId')} options={options} value={value} onChange={onChange} />
  );
}
