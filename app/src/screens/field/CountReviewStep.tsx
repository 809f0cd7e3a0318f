import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountHeader } from '../../components/count/CountHeader';
import { DifferenceRow } from '../../components/count/DifferenceRow';
import { Totals } from '../../components/count/Totals';
import {
  Banner,
  Button,
  ButtonRow,
  IconButton,
  Loaded,
  ProgressBar,
  Screen,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants';
import { useFinishCount } from '../../hooks/field/useFinishCount';
import { useStepBack } from '../../hooks/field/useStepBack';
import type { Walk } from '../../hooks/field/useWalk';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { reviewCount } from '../../services/field/count';
import { countChanges, outcomeOf, type Answers } from '../../services/field/countPlan';

interface CountReviewStepProps {
  walk: Walk;
  answers: Answers;
  onAnswer(answer: Answers): void;
  onBack(): void;
}

export function CountReviewStep({ walk, answers, onAnswer, onBack }: CountReviewStepProps) {
  const { t } = useTranslation();
  const { save, discard, progress } = useFinishCount(useStepBack(onBack));
  const { count, order } = walk;
  const counted = count.lines.size;
  const saving = progress !== null;
  const query = useLocalQuery(['countReview'], reviewCount, { enabled: !saving });

  const differences = query.data?.differences ?? [];
  const open = differences.filter((difference) => !outcomeOf(difference, answers)).length;
  const questionsFirst = [
    ...differences.filter(({ question }) => question),
    ...differences.filter(({ question }) => !question),
  ];

  function recount(listingId: string) {
    walk.goTo(listingId);
    onBack();
  }

  /** From the end of the list, counting on means the lines that were skipped. */
  function keepCounting() {
    const next = walk.uncountedAfter(count.place)[0] ?? walk.uncountedAfter(null)[0];
    if (next && count.lines.has(count.place ?? '')) recount(next);
    else onBack();
  }

  const header = (
    <CountHeader
      title={t('field.count.reviewTitle')}
      scope={count.scope}
      action={
        <IconButton
          icon="trash-outline"
          variant="onAccent"
          label={t('field.count.discard')}
          disabled={saving}
          onPress={() => discard(counted)}
        />
      }
    />
  );
  const footer = (
    <>
      {saving && <ProgressBar label={t('field.saving')} done={progress} total={1} />}
      {open > 0 && (
        <Text aria-live="polite" variant="captionStrong" color="warning" align="center">
          {t('field.count.openQuestions', { count: open })}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('field.count.keepCounting')}
          disabled={saving}
          onPress={keepCounting}
        />
        {counted === 0 ? (
          <Button variant="danger" label={t('form.discard')} onPress={() => discard(0)} />
        ) : (
          <Button
            label={t('field.count.save')}
            disabled={saving || !query.data || open > 0}
            onPress={() => save(countChanges(differences, answers))}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen scroll={false} header={header} footer={footer}>
      <Loaded query={query}>
        {({ unchanged, deleted }) => (
          <FlashList
            data={questionsFirst}
            keyExtractor={({ listing }) => listing.id}
            getItemType={({ question }) => (question ? 'question' : 'change')}
            renderItem={({ item }) => (
              <DifferenceRow
                difference={item}
                answers={answers}
                onAnswer={onAnswer}
                onRecount={() => recount(item.listing.id)}
              />
            )}
            ListHeaderComponent={
              <View style={styles.summary}>
                <Totals
                  totals={[
                    { label: t('field.count.different'), count: differences.length },
                    { label: t('field.count.unchanged'), count: unchanged },
                    { label: t('field.count.uncounted'), count: order.length - counted },
                  ]}
                />
                {deleted > 0 && <Banner message={t('field.count.deleted', { count: deleted })} />}
                <Text variant="callout" color="muted">
                  {t(
                    differences.length > 0 ? 'field.count.reviewHint' : 'field.count.noDifferences',
                  )}{' '}
                  {order.length > counted && t('field.count.uncountedStay')}
                </Text>
              </View>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.gap, padding: spacing.md },
});
