import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { Card, Icon, Text, type IconName } from '../ui';

interface DocumentSummaryProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Says what the file will hold, as the choices under it change. */
export function DocumentSummary({ icon, title, message, children }: DocumentSummaryProps) {
  return (
    <Card padded>
      <View style={styles.summary}>
        <View style={styles.tile}>
          <Icon name={icon} size={24} color="accent" />
        </View>
        <View aria-live="polite" style={styles.words}>
          <Text variant="heading">{title}</Text>
          <Text variant="callout" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children ? <View style={styles.choice}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  choice: { flexDirection: 'row' },
  words: { flex: 1, gap: spacing.xs },
});
