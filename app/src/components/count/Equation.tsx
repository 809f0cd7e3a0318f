import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, typography, type ColorName } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { availableOf } from '../../services/field/countLine';
import { countedOf, type Tally } from '../../services/field/tally';
import { Text, Touchable } from '../ui';

const NOTHING = '—';

/** Longer figures are set smaller, to fit a third of a narrow phone. */
const LARGE_CHARACTERS = 4;

interface EquationProps {
  tally: Tally;
  onTurnTo(field: Tally['field']): void;
}

/** Counted − reserved = available. A tap on either of the first two points the keypad at it. */
export function Equation({ tally, onTurnTo }: EquationProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = countedOf(tally);
  const available = counted === null ? null : availableOf({ counted, reserved: tally.reserved });
  const written = (figure: number | null) => (figure === null ? NOTHING : format.number(figure));

  const input = (field: Tally['field'], label: string, figure: string) => (
    <Touchable
      role="radio"
      aria-checked={tally.field === field}
      aria-label={`${label}: ${figure}`}
      onPress={() => onTurnTo(field)}
      style={[styles.term, styles.input, tally.field === field && styles.active]}
    >
      <Term label={label} figure={figure} color={tally.field === field ? 'accent' : 'muted'} />
    </Touchable>
  );
  const sign = (symbol: string) => (
    <Text aria-hidden variant="heading" color="muted">
      {symbol}
    </Text>
  );

  return (
    <View style={styles.equation}>
      {input('typed', t('field.count.counted'), written(counted))}
      {sign('−')}
      {input('reserved', t('label.reserved'), written(tally.reserved))}
      {sign('=')}
      <View
        accessible
        role="group"
        aria-live="polite"
        aria-label={`${t('field.count.available')}: ${written(available)}`}
        style={styles.term}
      >
        <Term label={t('field.count.available')} figure={written(available)} color="muted" />
      </View>
    </View>
  );
}

function Term({ label, figure, color }: { label: string; figure: string; color: ColorName }) {
  return (
    <>
      <Text variant="badge" color={color} numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant={figure.length > LARGE_CHARACTERS ? 'heading' : 'figure'}
        color={figure === NOTHING ? 'muted' : 'ink'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.figure}
      >
        {figure}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  equation: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  term: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.transparent,
  },
  figure: { lineHeight: typography.figure.lineHeight },
  input: { borderColor: colors.outline, backgroundColor: colors.surface },
  active: { borderColor: colors.accent },
});
