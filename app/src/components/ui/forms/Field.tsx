import { Children, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../../constants';
import { Text } from '../display/Text';
import { RevealContext } from '../layout/Screen';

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

/** Short fields side by side, in equal widths. They wrap on a narrow phone. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  cell: { flexGrow: 1, flexBasis: 130 },
});
