import { useMemo } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { PinFinders } from '../../hooks/locations/usePinFinders';
import { usePreferences } from '../../stores/preferences';
import { countryOptions } from '../../utils/countries';
import type { SiteForm } from '../../utils/sites';
import { Button, Field, FieldRow, FormTextField, Section, Select } from '../ui';

const LINES = ['addressLine1', 'addressLine2', 'city', 'region', 'postcode'] as const;

export function AddressSection({ form, finders }: { form: SiteForm; finders: PinFinders }) {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const countries = useMemo(() => countryOptions(language), [language]);
  const { isError, isPending } = finders.geocoding;

  const line = (name: (typeof LINES)[number]) => {
    const next = LINES[LINES.indexOf(name) + 1];
    return (
      <FormTextField
        control={form.control}
        name={name}
        label={t(`label.${name}`)}
        autoCapitalize={name === 'postcode' ? 'characters' : 'words'}
        autoCorrect={false}
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior="submit"
        onSubmitEditing={next ? () => form.setFocus(next) : Keyboard.dismiss}
      />
    );
  };

  return (
    <Section flat padded title={t('locations.address')}>
      {line('addressLine1')}
      {line('addressLine2')}
      {line('city')}
      <FieldRow>
        {line('region')}
        {line('postcode')}
      </FieldRow>
      <Controller
        control={form.control}
        name="country"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <Select
            ref={ref}
            label={t('label.country')}
            options={countries}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Field hint={t('locations.findHint')} error={isError ? t('locations.notFound') : undefined}>
        <Button
          variant="tinted"
          icon="map-outline"
          label={t('locations.findAddress')}
          busy={isPending}
          onPress={finders.findByAddress}
        />
      </Field>
    </Section>
  );
}
