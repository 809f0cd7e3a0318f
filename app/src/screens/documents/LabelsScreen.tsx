import {
  LABEL_STOCKS,
  labelsPerSheet,
  MAX_LABELS_PER_FILE,
  PAPERS,
  usualPaper,
  type Paper,
} from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentScreen } from '../../components/documents/DocumentScreen';
import { DocumentSummary } from '../../components/documents/DocumentSummary';
import { Banner, Card, Field, Loaded, RadioRow, Section, Stepper } from '../../components/ui';
import { useSites } from '../../hooks/locations/useSites';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { ScreenProps } from '../../navigation/types';
import { walkingOrder } from '../../services/field/walkingOrder';
import { usePreferences } from '../../stores/preferences';

/** A number that is being typed. `valid` is null for as long as it is out of bounds. */
function useBoundedCount(min: number, max: number) {
  const [value, onChange] = useState<number | null>(min);
  const valid = value !== null && value >= min && value <= max ? value : null;
  return { value, onChange, min, max, valid };
}

interface CountFieldProps {
  label: string;
  hint?: string;
  count: ReturnType<typeof useBoundedCount>;
}

function CountField({ label, hint, count: { valid, ...stepper } }: CountFieldProps) {
  const { t } = useTranslation();
  const { min, max } = stepper;
  const error = valid === null ? t('problem.out_of_range', { min, max }) : undefined;
  return (
    <Field label={label} hint={hint} error={error}>
      <Stepper {...stepper} label={label} invalid={valid === null} />
    </Field>
  );
}

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const ids = route.params.listingIds;
  // Whoever sticks them on walks the rows once.
  const query = useLocalQuery(['labelOrder', ids], (services) => walkingOrder(services, { ids }));
  const listingIds = query.data ?? [];

  const homeCountry = useSites().data?.find((site) => site.isPrimary)?.country;
  const [paper = usualPaper(homeCountry), setPaper] = useState<Paper>();
  const copiesField = useBoundedCount(1, MAX_LABELS_PER_FILE);
  const skipField = useBoundedCount(0, labelsPerSheet(paper) - 1);
  const [copies, skip] = [copiesField.valid, skipField.valid];

  const labels = listingIds.length * (copies ?? 1);
  const sheets = Math.ceil((labels + (skip ?? 0)) / labelsPerSheet(paper));
  const isTooMany = labels > MAX_LABELS_PER_FILE;
  const isReady = copies !== null && skip !== null && labels > 0 && !isTooMany;

  return (
    <DocumentScreen
      title={t('documents.labels.title')}
      action={t('documents.labels.action')}
      order={
        isReady ? { kind: 'labels', format: 'pdf', listingIds, paper, copies, skip, units } : null
      }
    >
      <Loaded query={query}>
        {() => (
          <>
            <DocumentSummary
              icon="qr-code-outline"
              title={t('documents.labels.count', {
                count: labels,
                sheets: t('documents.labels.sheets', { count: sheets }),
              })}
              message={t('documents.labels.purpose')}
            />
            <Section
              title={t('documents.labels.stock')}
              role="radiogroup"
              aria-label={t('documents.labels.stock')}
            >
              {PAPERS.map((choice) => (
                <RadioRow
                  key={choice}
                  title={LABEL_STOCKS[choice].name}
                  subtitle={t(`documents.labels.paper.${choice}`, {
                    labels: labelsPerSheet(choice),
                  })}
                  checked={choice === paper}
                  onPress={() => setPaper(choice)}
                />
              ))}
            </Section>
            <Card padded>
              <CountField label={t('documents.labels.copies')} count={copiesField} />
              {isTooMany && (
                <Banner
                  tone="danger"
                  message={t('documents.labels.tooMany', { max: MAX_LABELS_PER_FILE })}
                />
              )}
              <CountField
                label={t('documents.labels.skip')}
                hint={t('documents.labels.skipHint')}
                count={skipField}
              />
            </Card>
          </>
        )}
      </Loaded>
    </DocumentScreen>
  );
}
