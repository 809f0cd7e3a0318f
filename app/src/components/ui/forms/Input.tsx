import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../../../constants';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

/** Android raises no keyboard for a box that is focused before its sheet's window has the focus. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 250 : 0;

export interface InputProps extends TextInputProps {
  label: string;
  variant?: 'boxed' | 'underlined' | 'raised';
  icon?: IconName;
  /** A currency sign before the text, or a unit after it. */
  prefix?: string;
  suffix?: string;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A box to type in, with a label for screen readers only. `TextField` adds the visible one. */
export function Input({
  label,
  variant = 'boxed',
  icon,
  prefix,
  suffix,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  autoFocus,
  ref,
  ...rest
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  const focusesLate = autoFocus && FOCUS_DELAY_MS > 0;
  useEffect(() => {
    if (!focusesLate) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);

  return (
    <View
      style={[
        styles.frame,
        inputStyles[variant],
        Boolean(trailing) && styles.withTrailing,
        focused && styles.focused,
        invalid && inputStyles.invalid,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={focused ? 'accent' : 'muted'} />}
      {prefix ? <Text color="muted">{prefix}</Text> : null}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoFocus={autoFocus && !focusesLate}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, rest.multiline && styles.multiline, style]}
      />
      {suffix ? <Text color="muted">{suffix}</Text> : null}
      {trailing}
    </View>
  );
}

const box = { borderWidth: 1, borderRadius: radius.control, paddingHorizontal: spacing.gap };

export const inputStyles = StyleSheet.create({
  boxed: { ...box, borderColor: colors.outline, backgroundColor: colors.well },
  raised: { ...box, borderColor: colors.border, backgroundColor: colors.surface },
  underlined: { borderBottomWidth: 1, borderColor: colors.outline },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  withTrailing: { paddingRight: 0 },
  focused: { borderColor: colors.accent, backgroundColor: colors.surface },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    padding: 0,
    color: colors.ink,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.touch * 2, paddingVertical: spacing.gap, textAlignVertical: 'top' },
});
