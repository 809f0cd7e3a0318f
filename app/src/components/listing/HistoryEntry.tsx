import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, type Tone } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { Text } from '../ui';

interface HistoryEntryProps {
  title: string;
  detail?: string;
  at: string;
  /** Puts a dot of this tone before the title. */
  tone?: Tone;
}

export function HistoryEntry({ title, detail, at, tone }: HistoryEntryProps) {
  const format = useFormat();
  return (
    <View accessible style={styles.entry}>
      {tone && <View style={[styles.dot, { backgroundColor: tones[tone].stripe }]} />}
      <View style={styles.words}>
        <Text variant="calloutStrong">{title}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="caption" color="muted" align="right" style={styles.time}>
        {format.moment(at)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
  },
  dot: { width: spacing.sm, height: spacing.sm, marginTop: 7, borderRadius: radius.pill },
  words: { flex: 1 },
  time: { maxWidth: '40%', marginTop: 2 },
});
