import { useTranslation } from 'react-i18next';
import { refusalMessage } from '../../utils/messages';
import { Card, Row, Text } from '../ui';
import { PlanRow, type PlanItemProps } from './PlanRow';

export function ChangedRow({ item, wording }: PlanItemProps<'changed'>) {
  const { t } = useTranslation();
  return (
    <PlanRow of={item.listing} wording={wording}>
      {item.differences.map(({ field, inApp, inFile }) => (
        <Text key={field} variant="callout" color="muted" tabular>
          {`${t(`label.${field}`)}: ${wording.value(field, inApp)} → `}
          <Text variant="calloutStrong">{wording.value(field, inFile)}</Text>
        </Text>
      ))}
    </PlanRow>
  );
}

export function UnchangedRow({ item, wording }: PlanItemProps<'unchanged'>) {
  const { t } = useTranslation();
  return (
    <PlanRow of={item.listing} wording={wording}>
      {item.differences.map(({ field, inApp, inFile, changedIn }) => (
        <Text key={field} variant="caption">
          {t(changedIn === 'app' ? 'imports.keptNewer' : 'imports.notTaken', {
            field: t(`label.${field}`),
            inApp: wording.value(field, inApp),
            inFile: wording.value(field, inFile),
          })}
        </Text>
      ))}
    </PlanRow>
  );
}

export function ProblemRow({ item: { line, refusal }, wording }: PlanItemProps<'problem'>) {
  const { t } = useTranslation();
  return (
    <PlanRow of={line} wording={wording}>
      {line.problems.map(({ code, value }, index) => (
        <Text key={index} variant="callout" color="warning">
          {t(`imports.doubt.${code}`, { value })}
        </Text>
      ))}
      {refusal && (
        <Text variant="callout" color="danger">
          {t('imports.refused', { reason: refusalMessage(refusal) })}
        </Text>
      )}
    </PlanRow>
  );
}

export function SkippedRow({ item: { line, code, text } }: PlanItemProps<'skipped'>) {
  const { t } = useTranslation();
  return (
    <Card flat>
      <Row title={t(`imports.skip.${code}`)} subtitle={text} value={t('imports.line', { line })} />
    </Card>
  );
}
