import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Button } from '../ui';

type Action = ComponentProps<typeof Button>;

/** A footer's buttons, packed tightly enough to keep to one row above a small phone's keyboard. */
export function ActionBar({ actions }: { actions: (Action | false | undefined)[] }) {
  return (
    <View style={styles.row}>
      {actions.map(
        (action) =>
          action && (
            <Button
              key={action.label}
              {...action}
              style={[styles.button, !action.variant && styles.main]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.xs },
  main: { flexGrow: 2 },
});
