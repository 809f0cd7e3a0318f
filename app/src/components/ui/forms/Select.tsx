import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../constants';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { SelectSheet, type SelectOption } from '../overlays/SelectSheet';
import { Field, type FieldProps } from './Field';
import { inputStyles } from './Input';

interface SelectProps<Value> extends Pick<FieldProps, 'hint' | 'error' | 'ref'> {
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
}

/** A field whose value is picked from a sheet. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');

  return (
    <Field {...field} label={label}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        feedback="tint"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[styles.box, inputStyles.boxed, Boolean(field.error) && inputStyles.invalid]}
      >
        <Text color={chosen ? 'ink' : 'muted'} numberOfLines={1} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Touchable>
      <SelectSheet
        visible={open}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touch + 2, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
