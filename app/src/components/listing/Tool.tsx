import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { Icon, Text, Touchable, type IconName } from '../ui';

/** A button with its icon above its label, so that several share a narrow row. */
export function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.tool}>
      <Icon name={icon} color="accent" />
      <Text variant="captionStrong" color="accent" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
