import { Children, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../../constants';
import { Text } from '../display/Text';
import { RevealContext } from '../layout/Screen';

const SHORT_FIELD = 130;

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Sets the label in small capitals, as on the sign-in screens. */
  overline?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Focusing scrolls the field into view, which is how a form reaches its first error. */
  ref?: Ref<{ focus(): void }>;
  children: ReactNode;
}

/** The label, hint and error around any input. */
export function Field({ label, hint, error, overline, style, ref, children }: FieldProps) {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(ref, () => ({ focus: () => reveal(view.current) }), [reveal]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      {label ? (
        <Text variant={overline ? 'overline' : 'captionStrong'} color={overline ? 'muted' : 'ink'}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** Short fields side by side, in equal widths. Large text puts them one above the other. */
export function FieldRow({ children }: { children: ReactNode }) {
  const cell = {
    flexGrow: 1,
    flexBasis: SHORT_FIELD * Math.min(useWindowDimensions().fontScale, 2),
  };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
