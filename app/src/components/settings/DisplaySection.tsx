import { LANGUAGES, UNITS, type Language } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/preferences';
import { Row, Section, SelectSheet, type IconName, type SelectOption } from '../ui';

/** Each in its own tongue, so that it can be found from a language that one cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function DisplaySection() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Section title={t('settings.display')}>
      <SettingRow
        icon="language-outline"
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={preferences.language}
        onChange={(language) => usePreferences.setState({ language })}
      />
      <SettingRow
        icon="resize-outline"
        title={t('settings.units')}
        options={UNITS.map((value) => ({ value, label: t(`settings.unit.${value}`) }))}
        value={preferences.units}
        onChange={(units) => usePreferences.setState({ units })}
      />
    </Section>
  );
}

interface SettingRowProps<Value> {
  icon: IconName;
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

function SettingRow<Value>({ icon, ...choice }: SettingRowProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Row icon={icon} title={choice.title} value={chosen?.label} onPress={() => setOpen(true)} />
      <SelectSheet {...choice} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
