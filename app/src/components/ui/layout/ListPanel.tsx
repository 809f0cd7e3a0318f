import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../constants';

/** The white panel that a long list fills, down to the foot of the screen. */
export function ListPanel({ search, children }: { search?: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.area}>
      {search}
      <View style={styles.panel}>{children}</View>
    </View>
  );
}

/** The filters at the head of a panel, in one line that scrolls. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  panel: {
    flex: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.border },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 2 },
});
