import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, type ColorName } from '../../../constants';
import { shortCount } from '../../../utils/numbers';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { fill: 'transparent', color: 'ink' },
  muted: { fill: 'transparent', color: 'muted' },
  accent: { fill: 'transparent', color: 'accent' },
  onAccent: { fill: 'transparent', color: 'onAccent' },
  filled: { fill: 'accent', color: 'onAccent' },
} satisfies Record<string, Record<'fill' | 'color', ColorName>>;

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says, since there is no text to read. */
  label: string;
  onPress(): void;
  /** Use `onAccent` in the stack header. */
  variant?: keyof typeof VARIANTS;
  /** A count on the corner, shown when above zero. Say it in `label` too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  count = 0,
  disabled,
  onPress,
}: IconButtonProps) {
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="badge" color="onAccent" align="center" allowFontScaling={false}>
            {shortCount(count)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touch, height: sizes.touch, padding: spacing.xs },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  count: {
    position: 'absolute',
    top: spacing.xs,
    right: 2,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});
