import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../constants';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** Shows a chevron: the chip opens a list of choices. */
  dropdown?: boolean;
  /** Shares a line's width with its neighbours, so that four fit the smallest phone. */
  fill?: boolean;
  /** A filter is a `checkbox`, and one of several choices a `radio`. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected = false,
  icon,
  dropdown,
  fill,
  role = 'button',
  accessibilityLabel,
  onPress,
}: ChipProps) {
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[styles.target, fill && styles.fill]}
    >
      <View style={[styles.pill, fill && styles.tight, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {role === 'checkbox' && selected && !icon && (
          <Icon name="checkmark" size={16} color={color} />
        )}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: 240,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gap,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.border,
    backgroundColor: colors.well,
  },
  fill: { flexGrow: 1 },
  tight: { paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
});
