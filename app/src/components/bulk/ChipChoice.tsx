import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Chip, Field } from '../ui';

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function ChipChoice<Value extends string>(props: ChipChoiceProps<Value>) {
  const { label, options, labelOf, value, onChange } = props;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
