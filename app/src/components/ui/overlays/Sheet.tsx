import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { colors, spacing } from '../../../constants';
import { dismissPrompt } from '../../../stores/overlays';
import { OverlayLayer } from './OverlayLayer';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  visible?: boolean;
  /** Turn off for content that scrolls by itself. It then gets no padding either. */
  scroll?: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
}

/**
 * A bottom sheet. Dialogs, menus and toasts show above it. To open a second sheet over it, render
 * that one among its children: iOS presents a modal only from the one on top.
 */
export function Sheet({ visible = true, scroll = true, footer, children, ...panel }: SheetProps) {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={() => dismissPrompt() || panel.onClose()}
    >
      <OverlayLayer>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SheetPanel {...panel}>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetPanel>
        </KeyboardAvoidingView>
      </OverlayLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.gap },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
