import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../../constants';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** How a press shows: buttons fade, and rows take a tint. */
  feedback?: 'fade' | 'tint';
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped. It is a button unless given another role. */
export function Touchable({ feedback = 'fade', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && styles[feedback],
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: 0.65 },
  tint: { backgroundColor: colors.tint },
  disabled: { opacity: 0.45 },
});
