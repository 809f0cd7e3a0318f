import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, spacing, type ColorName } from '../../../constants';
import type { ButtonVariant } from '../../../types/ui';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', edge: 'accent', text: 'onAccent' },
  secondary: { fill: 'surface', edge: 'outline', text: 'ink' },
  tinted: { fill: 'tint', edge: 'tint', text: 'accent' },
  link: { fill: 'transparent', edge: 'transparent', text: 'accent' },
  danger: { fill: 'surface', edge: 'outline', text: 'danger' },
  destructive: { fill: 'danger', edge: 'danger', text: 'onAccent' },
} satisfies Record<ButtonVariant, Record<'fill' | 'edge' | 'text', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. For network calls: a local write never waits. */
  busy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  disabled,
  busy,
  accessibilityLabel,
  style,
  onPress,
}: ButtonProps) {
  const { fill, edge, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[edge] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <Text variant="calloutStrong" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, or one above the other when their labels need the width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
});
