import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ListingForm } from '../../hooks/listings/useListingForm';
import { useSites } from '../../hooks/locations/useSites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Field, Select } from '../ui';

/** Chooses the site. A nursery that has none can add its first without leaving the form. */
export function SiteField({ form }: ListingForm) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: sites } = useSites();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'locationId' });
  const field = { ref, label: t('label.locationId'), error: fieldState.error?.message };

  const [hadNone, setHadNone] = useState(false);
  if (sites?.length === 0 && !hadNone) setHadNone(true);
  const addedId = hadNone ? sites?.find((site) => site.isPrimary)?.id : undefined;
  useEffect(() => {
    if (addedId) onChange(addedId);
  }, [addedId, onChange]);

  const addFirst = () => navigation.navigate('LocationEditor', {});

  if (sites?.length === 0) {
    return (
      <Field {...field}>
        <Button variant="tinted" icon="add" label={t('listing.form.addSite')} onPress={addFirst} />
      </Field>
    );
  }
  const options = (sites ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return <Select {...field} options={options} value={value} onChange={onChange} />;
}
