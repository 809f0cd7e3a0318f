import type { Site } from '@stockbed/domain';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSites } from '../../hooks/locations/useSites';
import type { SiteForm } from '../../utils/sites';
import { Banner, Card, FormTextField, Section, SwitchRow } from '../ui';

interface SiteSectionProps {
  form: SiteForm;
  seen: Site | null;
  /** The form opened on work that had not been saved. */
  restored: boolean;
}

export function SiteSection({ form, seen, restored }: SiteSectionProps) {
  const { t } = useTranslation();
  const isFirst = useSites().data?.length === 0;
  // One site is always primary, so the switch can move the star here but never take it away.
  const locked = (isFirst && 'first') || (seen?.isPrimary && 'current') || null;

  return (
    <Section flat title={t('locations.site')}>
      <Card flat padded>
        {restored && <Banner icon="time-outline" message={t('form.restored')} />}
        <FormTextField
          control={form.control}
          name="name"
          label={t('label.name')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
      </Card>
      <Controller
        control={form.control}
        name="isPrimary"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            title={t('locations.setPrimary')}
            subtitle={t(`locations.primaryHint.${locked ?? 'other'}`)}
            value={value || locked !== null}
            disabled={locked !== null}
            onChange={onChange}
          />
        )}
      />
    </Section>
  );
}
