import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, spacing } from '../../../constants';
import { Row, type RowProps } from '../layout/Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

const SWITCH_COLORS = {
  trackColor: { false: colors.outline, true: colors.accent },
  thumbColor: colors.surface,
  activeThumbColor: colors.surface,
};

/** The words toggle the switch too, since a switch alone is a small target. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Row {...row} />
      </Pressable>
      <View>
        <Switch
          {...SWITCH_COLORS}
          // A phone's switch ignores `aria-label`.
          accessibilityLabel={row.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  words: { flex: 1 },
});
