import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlanList } from '../../components/imports/PlanList';
import {
  Button,
  Card,
  ProgressBar,
  Screen,
  StackHeader,
  SwitchRow,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants';
import { useStepBack } from '../../hooks/field/useStepBack';
import { useImportPlan } from '../../hooks/imports/useImportPlan';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { applyImport, type ImportOutcome } from '../../services/imports/importing';
import { NO_DECISIONS } from '../../services/imports/plan';
import type { Reading } from '../../services/imports/reading';
import type { Comparison } from '../../services/imports/types';
import { confirm } from '../../stores/overlays';

const OPTIONAL_SCOPES = ['prices', 'details'] as const;

interface PreviewStepProps {
  reading: Reading;
  comparison: Comparison;
  onBack(): void;
  onApplied(outcome: ImportOutcome): void;
}

export function PreviewStep({ reading, comparison, onBack, onApplied }: PreviewStepProps) {
  const { t } = useTranslation();
  const write = useLocalWrite();
  const { plan, decisions, decide } = useImportPlan(comparison);
  const [progress, setProgress] = useState<number | null>(null);
  const { groups, changes, offered, backToReview } = plan;
  const scopes = OPTIONAL_SCOPES.filter((scope) => offered[scope] > 0);
  const unanswered = [...groups.unsure, ...groups.clash].filter(({ answer }) => !answer).length;

  useStepBack(async () => {
    if (progress !== null) return;
    const mayGo =
      decisions === NO_DECISIONS ||
      (await confirm({
        title: t('imports.leave.title'),
        message: t('imports.leave.message'),
        confirmLabel: t('form.discard'),
        destructive: true,
      }));
    if (mayGo) onBack();
  });

  const apply = useOneAtATime(async () => {
    setProgress(0);
    const written = await write((services) => applyImport(services, reading, plan, setProgress));
    if (written.ok) onApplied(written.value);
    else setProgress(null);
  });

  const actions = (
    <>
      {backToReview > 0 && (
        <Text aria-live="polite" variant="captionStrong" color="warning" align="center">
          {t('sync.backToReview', { count: backToReview })}
        </Text>
      )}
      {unanswered > 0 && (
        <Text variant="caption" color="warning" align="center">
          {t('imports.unanswered', { count: unanswered })}
        </Text>
      )}
      <Button
        label={
          changes.length > 0 ? t('imports.apply', { count: changes.length }) : t('imports.finish')
        }
        onPress={apply}
      />
    </>
  );
  const saving = (
    <>
      <Text variant="calloutStrong" align="center">
        {t('imports.saving')}
      </Text>
      <ProgressBar label={t('imports.saving')} done={progress ?? 0} total={1} />
    </>
  );

  return (
    <Screen
      scroll={false}
      header={<StackHeader title={t('imports.previewTitle')} subtitle={reading.picked.name} />}
      footer={progress === null ? actions : saving}
    >
      <PlanList groups={groups} decide={decide}>
        {scopes.length > 0 && (
          <Card style={styles.scopes}>
            {scopes.map((scope) => (
              <SwitchRow
                key={scope}
                title={t(`imports.take.${scope}`)}
                subtitle={t('imports.differIn', { count: offered[scope] })}
                value={decisions[scope]}
                onChange={(isTaken) => decide({ [scope]: isTaken })}
              />
            ))}
          </Card>
        )}
      </PlanList>
    </Screen>
  );
}

const styles = StyleSheet.create({ scopes: { marginTop: spacing.gap } });
