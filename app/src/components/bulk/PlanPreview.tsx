import { FlashList } from '@shopify/flash-list';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { goesBackToReview, type BulkPlan } from '../../services/field/bulkEdit';
import { Banner, ChipChoice, Divider } from '../ui';
import { ChangedRow, SkippedRow } from './PlanRows';

const GROUPS = ['changed', 'skipped'] as const;

/** What will change, what buyers will lose sight of, and what is skipped and why. */
export const PlanPreview = memo(function PlanPreview({ plan }: { plan: BulkPlan }) {
  const { t } = useTranslation();
  const nothingChanges = plan.changed.length === 0;
  const [shown, setShown] = useState<keyof BulkPlan>(nothingChanges ? 'skipped' : 'changed');
  const hidden = plan.changed.filter(goesBackToReview).length;
  const lines: BulkPlan[keyof BulkPlan][number][] = plan[shown];

  const summary = (
    <View style={styles.summary}>
      {nothingChanges && <Banner message={t('field.bulk.nothingChanges')} />}
      {hidden > 0 && (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message={t('sync.backToReview', { count: hidden })}
        />
      )}
      {plan.changed[0]?.after === null && (
        <Banner tone="warning" message={t('field.bulk.forGood')} />
      )}
      <ChipChoice
        label={t('field.bulk.preview')}
        options={GROUPS.filter((group) => plan[group].length > 0)}
        labelOf={(group) => t(`field.bulk.group.${group}`, { total: plan[group].length })}
        value={shown}
        onChange={setShown}
      />
    </View>
  );

  return (
    <FlashList
      tabIndex={0}
      data={lines}
      keyExtractor={(line) => ('reason' in line ? line.listing : line.before).id}
      renderItem={({ item }) =>
        'reason' in item ? <SkippedRow {...item} /> : <ChangedRow line={item} />
      }
      ListHeaderComponent={summary}
      ItemSeparatorComponent={Divider}
    />
  );
});

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
});
