import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';

export function AuthColumn({ centred, children }: { centred?: boolean; children: ReactNode }) {
  return <View style={[styles.column, centred && styles.centred]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
