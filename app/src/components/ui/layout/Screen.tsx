import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../../constants';
import { ToastClearance } from '../overlays/ToastView';

/** Scrolls a view of the screen's content into sight. */
export const RevealContext = createContext<(view: View | null) => void>(() => {});

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** A `StackHeader` or `TabHeader`. It stays put while the content scrolls. */
  header?: ReactNode;
  /** The screen's actions. They stay in view, above the keyboard too. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself, such as a list. */
  scroll?: boolean;
  /** Margins around the content and gaps within it, for a screen of cards. */
  padded?: boolean;
  background?: 'page' | 'surface';
  children: ReactNode;
}

/** Owns the safe area, the keyboard, scrolling, and the width of content on a tablet. */
export function Screen({
  header,
  footer,
  scroll = true,
  padded,
  background = 'page',
  refreshControl,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);

  const reveal = useCallback((view: View | null) => {
    if (!content.current) return;
    Keyboard.dismiss();
    view?.measureLayout(content.current, (_, y) =>
      scroller.current?.scrollTo({ y: Math.max(0, y - sizes.touch) }),
    );
  }, []);

  const clearOfHomeBar = { paddingBottom: footer ? 0 : bottom };
  const column = (
    <View
      ref={content}
      collapsable={false}
      style={[
        contentColumn,
        scroll ? styles.grow : styles.fill,
        padded && styles.padded,
        aboveTabBar && styles.underTitle,
      ]}
    >
      {children}
    </View>
  );

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors[background], paddingTop: header ? 0 : insets.top },
      ]}
    >
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={(footer ? footerHeight : 0) + sizes.touch}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          tabIndex={0}
          style={styles.fill}
          contentContainerStyle={[styles.grow, clearOfHomeBar]}
        >
          <RevealContext value={reveal}>{column}</RevealContext>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? footerHeight : 0}
          style={styles.fill}
        >
          <View style={[styles.fill, clearOfHomeBar]}>{column}</View>
        </KeyboardAvoidingView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[contentColumn, styles.actions]}
          >
            {footer}
          </View>
          <ToastClearance footerHeight={footerHeight} />
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export const contentColumn = {
  width: '100%',
  maxWidth: sizes.content,
  alignSelf: 'center',
} as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { gap: spacing.md, padding: spacing.md },
  underTitle: { paddingTop: 0 },
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
});
