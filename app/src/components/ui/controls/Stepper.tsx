import { fromCents } from '@stockbed/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, typography } from '../../../constants';
import { parseCents, parseCount } from '../../../utils/numbers';
import { Icon, type IconName } from '../display/Icon';
import { Input } from '../forms/Input';
import { Touchable } from './Touchable';

const REPEAT_MS = 80;
const KEY_SIZE = 60;
/** As many characters as fit between the keys of the smallest phone in the large type. */
const SHORT_NUMBER = 7;

const KINDS = {
  count: { inputMode: 'numeric', write: String, read: parseCount },
  cents: { inputMode: 'decimal', write: fromCents, read: parseCents },
} as const;

interface StepperProps {
  /** Names the number and its two buttons to a screen reader. */
  label: string;
  /** Null while what is typed is blank or no number. */
  value: number | null;
  /** The buttons stay within `min` and `max`. A typed number may not, so check it. */
  onChange(value: number | null): void;
  /** With `cents`, values are whole cents and show as a price. */
  kind?: keyof typeof KINDS;
  min?: number;
  max: number;
  step?: number;
  prefix?: string;
  invalid?: boolean;
  autoFocus?: boolean;
}

export function Stepper({
  label,
  value,
  onChange,
  kind = 'count',
  min = 0,
  max,
  step = 1,
  prefix = '',
  ...input
}: StepperProps) {
  const { t } = useTranslation();
  const { inputMode, write, read } = KINDS[kind];
  // What was typed stays as typed ("45,") for as long as it still means `value`.
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  const written = value === null ? '' : write(value);
  const shown = typed?.value === value ? typed.text : written;
  const isLong = shown.length + prefix.length > SHORT_NUMBER;

  const type = (text: string) => {
    const number = read(text);
    const next = Number.isSafeInteger(number) ? number : null;
    setTyped({ text, value: next });
    onChange(next);
  };
  const move = (by: number) => onChange(Math.min(max, Math.max(min, (value ?? 0) + by)));

  return (
    <View style={styles.stepper}>
      <RepeatingKey
        icon="remove"
        label={t('common.decrease', { label })}
        onStep={() => move(-step)}
      />
      <View style={styles.middle}>
        <Input
          {...input}
          label={label}
          prefix={isLong ? undefined : prefix}
          value={shown}
          onChangeText={type}
          inputMode={inputMode}
          selectTextOnFocus
          maxLength={12}
          style={[styles.number, isLong && styles.longNumber]}
        />
      </View>
      <RepeatingKey icon="add" label={t('common.increase', { label })} onStep={() => move(step)} />
    </View>
  );
}

function RepeatingKey({ icon, label, onStep }: { icon: IconName; label: string; onStep(): void }) {
  const [held, setHeld] = useState(false);
  const repeat = useEffectEvent(onStep);

  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => repeat(), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <Touchable
      aria-label={label}
      delayLongPress={350}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
      style={styles.key}
    >
      <Icon name={icon} size={28} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing.sm },
  middle: { flex: 1 },
  number: {
    minHeight: KEY_SIZE,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  longNumber: { fontSize: typography.heading.fontSize },
  key: {
    width: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
