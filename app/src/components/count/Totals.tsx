import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { Card, Text } from '../ui';

/** A few figures side by side, each over its label. */
export function Totals({ totals }: { totals: { label: string; count: number }[] }) {
  const format = useFormat();
  return (
    <Card>
      <View style={styles.totals}>
        {totals.map(({ label, count }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${format.number(count)}`}
            style={styles.total}
          >
            <Text variant="title" tabular>
              {format.number(count)}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', paddingVertical: spacing.gap },
  total: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
});
