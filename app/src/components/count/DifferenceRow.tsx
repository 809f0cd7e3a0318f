import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useWording } from '../../hooks/sync/useWording';
import { shortfallOf, type Stock } from '../../services/field/countLine';
import type { Answers, Difference } from '../../services/field/countPlan';
import { RecordRow } from '../sync/RecordRow';
import { Badge, Card, RadioRow, Text } from '../ui';

const SIDES = ['both', 'mine', 'theirs'] as const;

interface DifferenceRowProps {
  difference: Difference;
  answers: Answers;
  onAnswer(answer: Answers): void;
  onRecount(): void;
}

export function DifferenceRow({ difference, answers, onAnswer, onRecount }: DifferenceRowProps) {
  const { t } = useTranslation();
  const wording = useWording();
  const { listing, line, found, question } = difference;
  const change = listing.quantity === null ? 0 : (found.quantity ?? 0) - listing.quantity;
  const shortfall = shortfallOf(line);

  function describe(from: Stock, to: Stock) {
    const written = (stock: Stock) =>
      stock.quantity === null ? '?' : wording.value(stock, 'quantity');
    const quantity = { from: written(from), to: written(to) };
    const reserved = { from: from.reserved ?? 0, to: to.reserved ?? 0 };
    return [
      quantity.from !== quantity.to && t('field.count.quantityChange', quantity),
      reserved.from !== reserved.to && t('field.count.reservedChange', reserved),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const badge = <Badge tone={change < 0 ? 'danger' : 'info'} label={wording.signed(change)} />;
  return (
    <Card style={styles.card}>
      <RecordRow
        record={listing}
        subtitle={wording.detailsOnSite(listing)}
        trailing={question || change === 0 ? undefined : badge}
        accessibilityHint={t('field.count.recount')}
        onPress={onRecount}
      >
        {question && (
          <Text variant="captionStrong" color="warning">
            {t('field.count.movedMeanwhile')}
          </Text>
        )}
        <Text variant="calloutStrong" color={question ? 'warning' : 'ink'} tabular>
          {question ? describe(question.was, listing) : describe(listing, found)}
        </Text>
        {shortfall > 0 && (
          <Text variant="captionStrong" color="warning">
            {t('field.count.shortfall', { count: shortfall })}
          </Text>
        )}
      </RecordRow>
      {question && (
        <View role="radiogroup" aria-label={listing.commonName}>
          {SIDES.map((side) => (
            <RadioRow
              key={side}
              title={wording.value(question.outcomes[side], 'quantity')}
              subtitle={t(`field.count.side.${side}`)}
              checked={answers[question.key] === side}
              onPress={() => onAnswer({ [question.key]: side })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
