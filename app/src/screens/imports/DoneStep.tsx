import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, Screen, StackHeader } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ImportOutcome } from '../../services/imports/importing';
import type { Reading } from '../../services/imports/reading';

interface DoneStepProps {
  reading: Reading;
  outcome: ImportOutcome;
  onAnotherSheet(): void;
}

export function DoneStep({ reading, outcome, onAnotherSheet }: DoneStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { added, updated, inReview } = outcome;
  const sentences = [
    updated > 0 && t('imports.updated', { count: updated }),
    added > 0 && t('imports.added', { count: added }),
  ].filter(Boolean);

  return (
    <Screen
      padded
      header={<StackHeader title={t('imports.title')} subtitle={reading.picked.name} />}
      footer={
        <>
          {added > 0 && (
            <Button
              label={t('imports.finishDrafts')}
              icon="camera-outline"
              onPress={() => navigation.replace('FinishDrafts')}
            />
          )}
          {reading.preview.sheets.length > 1 && (
            <Button
              label={t('imports.anotherSheet')}
              variant="secondary"
              onPress={onAnotherSheet}
            />
          )}
          <Button
            label={t('common.done')}
            variant={added > 0 ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      {inReview > 0 && (
        <Banner
          tone="warning"
          message={t('imports.inReview', { count: inReview })}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
      <EmptyState
        icon="checkmark-done-outline"
        title={t('imports.doneTitle')}
        message={sentences.join(' ') || t('imports.nothingChanged')}
      />
    </Screen>
  );
}
