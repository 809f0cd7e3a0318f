import type { DocumentFormat } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { RadioRow, Section } from '../ui';

interface FormatChoiceProps<Format> {
  formats: readonly Format[];
  value: Format;
  onChange(format: NoInfer<Format>): void;
}

export function FormatChoice<Format extends DocumentFormat>({
  formats,
  value,
  onChange,
}: FormatChoiceProps<Format>) {
  const { t } = useTranslation();
  const title = t('documents.format');
  const wordsFor = (format: DocumentFormat) => ({
    title: t(`documents.formatName.${format}`),
    subtitle: t(`documents.formatUse.${format}`),
  });
  return (
    <Section title={title} role="radiogroup" aria-label={title}>
      {formats.map((format) => (
        <RadioRow
          key={format}
          {...wordsFor(format)}
          checked={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </Section>
  );
}
