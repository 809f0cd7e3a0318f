import type { ColumnChoice } from '@stockbed/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ColumnRow } from '../../components/imports/ColumnRow';
import { PlacementFields } from '../../components/imports/PlacementFields';
import { ReadingTrouble } from '../../components/imports/ReadingTrouble';
import { Banner, Button, Card, Screen, Section, Select, StackHeader } from '../../components/ui';
import { useServices } from '../../context';
import { useStepBack } from '../../hooks/field/useStepBack';
import { usePlacement } from '../../hooks/imports/usePlacement';
import { compareWithInventory } from '../../services/imports/importing';
import { correctReading, readFile, type Reading } from '../../services/imports/reading';
import type { Comparison } from '../../services/imports/types';

interface ColumnsStepProps {
  reading: Reading;
  onBack(): void;
  onChange(reading: Reading): void;
  onCompared(reading: Reading, comparison: Comparison): void;
}

export function ColumnsStep({ reading, onBack, onChange, onCompared }: ColumnsStepProps) {
  const { t } = useTranslation();
  const services = useServices();
  const form = usePlacement(reading);
  const reread = useMutation({ mutationFn: (read: () => Promise<Reading>) => read() });
  const compare = useMutation({
    mutationFn: (placed: Reading) => compareWithInventory(services, placed),
  });
  const { picked, corrections } = reading;
  const { rows, columns, sheets, sheet } = reading.preview;
  const isBusy = reread.isPending || compare.isPending;
  useStepBack(onBack);

  const openSheet = (name: string) =>
    reread.mutate(() => readFile(services, picked, name), { onSuccess: onChange });

  function correct(choice: ColumnChoice) {
    const others = corrections.filter(({ index }) => index !== choice.index);
    reread.mutate(() => correctReading(services, reading, [...others, choice]), {
      onSuccess: onChange,
    });
  }

  function showPreview() {
    const placed = { ...reading, placement: form?.placement ?? reading.placement };
    compare.mutate(placed, { onSuccess: (comparison) => onCompared(placed, comparison) });
  }

  return (
    <Screen
      padded
      header={<StackHeader title={t('imports.checkColumns')} subtitle={picked.name} />}
      footer={
        <>
          {(reread.isError || compare.isError) && (
            <ReadingTrouble error={reread.error ?? compare.error} />
          )}
          <Button
            label={t('imports.showPreview')}
            busy={isBusy}
            disabled={rows.length === 0 || !form?.isComplete}
            onPress={showPreview}
          />
        </>
      }
    >
      {rows.length > 0 ? (
        <Banner
          title={t('imports.found', { count: rows.length })}
          message={t('imports.correctHint')}
        />
      ) : (
        <Banner
          tone="warning"
          title={t('imports.foundNone')}
          message={t('imports.foundNoneHint')}
        />
      )}
      {(sheets.length > 1 || rows.length > 0) && (
        <Card padded>
          {sheets.length > 1 && (
            <Select
              label={t('imports.sheet')}
              options={sheets.map((name) => ({ value: name, label: name }))}
              value={sheet}
              onChange={openSheet}
            />
          )}
          {form && rows.length > 0 && (
            <PlacementFields
              form={form}
              onChange={(placement) => onChange({ ...reading, placement })}
            />
          )}
        </Card>
      )}
      <Section title={t('imports.columns')}>
        {columns.map((column) => (
          <ColumnRow key={column.index} column={column} disabled={isBusy} onCorrect={correct} />
        ))}
      </Section>
    </Screen>
  );
}
