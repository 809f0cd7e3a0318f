import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName } from '../../../constants';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Takes the icon's place. */
  leading?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Takes the chevron's place. Null leaves that place empty. */
  trailing?: ReactNode;
  onPress?(): void;
  destructive?: boolean;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

/** A line of a card: icon, title, subtitle, and a chevron when it leads somewhere. */
export function Row(props: RowProps) {
  const { onPress, role = 'button', checked, disabled, accessibilityLabel } = props;
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={accessibilityLabel}
      accessibilityHint={props.accessibilityHint}
      disabled={disabled}
      feedback="tint"
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...props} />
      {props.trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

function RowContent({
  title,
  subtitle,
  icon,
  iconColor = 'accent',
  leading,
  value,
  trailing,
  destructive,
  children,
}: RowProps) {
  return (
    <>
      {leading ?? (icon && <Icon name={icon} color={destructive ? 'danger' : iconColor} />)}
      <View style={styles.words}>
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'ink'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text variant="callout" color="muted" align="right" style={styles.setting}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
}

/** A fact: its label at the start of the line and its value at the end. */
export const ValueRow = memo(function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={[styles.row, styles.fact]}>
      <Text variant="callout" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="calloutStrong" align="right" style={styles.words}>
        {value}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
  },
  fact: { minHeight: sizes.touch },
  words: { flex: 1, minWidth: 0 },
  setting: { maxWidth: '40%' },
  label: { maxWidth: '55%' },
});
