import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { useOpenCounted } from '../../hooks/dashboard/useOpenCounted';
import type { DashboardCounts } from '../../services';
import { Icon, Text, Touchable } from '../ui';

const ICONS = {
  total: 'leaf-outline',
  pending: 'time-outline',
  openRequests: 'reader-outline',
  sites: 'location-outline',
} as const;

const PAIRS = [
  ['total', 'pending'],
  ['openRequests', 'sites'],
] as const;

/** Two by two on a phone, and in one line on a tablet. */
export function Tiles({ counts }: { counts: DashboardCounts }) {
  return (
    <View style={styles.grid}>
      {PAIRS.map((pair) => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map((name) => (
            <Tile key={name} name={name} count={counts[name]} />
          ))}
        </View>
      ))}
    </View>
  );
}

function Tile({ name, count }: { name: keyof typeof ICONS; count: number }) {
  const { t } = useTranslation();
  const open = useOpenCounted();
  const figure = useFormat().number(count);
  const label = t(`dashboard.tile.${name}`);

  return (
    <Touchable
      aria-label={`${label}: ${figure}`}
      feedback="tint"
      onPress={open[name]}
      style={styles.tile}
    >
      <View style={styles.icons}>
        <Icon name={ICONS[name]} color="accent" />
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {figure}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  pair: { flexDirection: 'row', flexGrow: 1, flexBasis: 280, gap: spacing.gap },
  tile: {
    flex: 1,
    paddingVertical: spacing.gap,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: spacing.sm,
    marginBottom: spacing.xs,
  },
});
