import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { Chip } from '../controls/Chip';

interface ChipChoiceProps<Value> {
  /** For screen readers. A `Field` around it shows one. */
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  /** Fits the chips to one line. */
  fill?: boolean;
}

/** One of a few short options, all in view. */
export function ChipChoice<Value extends string>(props: ChipChoiceProps<Value>) {
  const { label, options, labelOf, value, onChange, fill } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chips, fill && styles.tight]}>
      {options.map((option) => (
        <Chip
          key={option}
          fill={fill}
          role="radio"
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  tight: { columnGap: spacing.xs },
});
