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
  /** A filter is a `checkbox`, and one of several choices a `radio`. */
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected = false,
  icon,
  dropdown,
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
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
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
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
});
