import type { StockEvent } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { colors, spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { levelsOf, peakOf, stepPath } from '../../utils/listings/stockChart';
import { Text } from '../ui';

const HEIGHT = 72;
/** Room above and below the plot, which also centres the axis labels on their lines. */
const MARGIN = 9;

/** Quantity over time. It shows nothing until the quantity has changed once. */
export function StockChart({ events }: { events: StockEvent[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const levels = levelsOf(events);
  const [first] = levels;
  const last = levels.at(-1);
  if (!first || !last || first === last) return null;

  const line = stepPath(levels, width, HEIGHT);
  const axisLabel = (text: string) => (
    <Text variant="caption" color="muted" align="right" allowFontScaling={false}>
      {text}
    </Text>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('listing.history.chart', { first: first.quantity, last: last.quantity })}
      style={styles.chart}
    >
      <View style={styles.quantities}>
        {axisLabel(format.number(peakOf(levels)))}
        {axisLabel(format.number(0))}
      </View>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.plot}>
        <Svg
          width={width}
          height={HEIGHT + 2 * MARGIN}
          viewBox={`0 ${-MARGIN} ${width} ${HEIGHT + 2 * MARGIN}`}
        >
          <Path d={`${line}V${HEIGHT}H0Z`} fill={colors.tint} />
          <Path d={`M0 0H${width}M0 ${HEIGHT}H${width}`} stroke={colors.border} />
          <Path
            d={line}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.dates}>
          {axisLabel(format.date(first.at))}
          {axisLabel(format.date(last.at))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  quantities: { height: HEIGHT + 2 * MARGIN, justifyContent: 'space-between' },
  plot: { flex: 1 },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
