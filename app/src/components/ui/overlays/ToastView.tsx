import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, spacing } from '../../../constants';
import { hideToast, useOverlays, type Toast } from '../../../stores/overlays';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const LOOKS = {
  success: { icon: 'checkmark-circle', fill: colors.ink, ms: 3_500 },
  info: { icon: 'information-circle', fill: colors.ink, ms: 5_000 },
  danger: { icon: 'alert-circle', fill: colors.danger, ms: 8_000 },
} as const;

const WITH_ACTION_MS = 8_000;

/** Clears the tab bar, or a footer of one button. */
const LEAST_LIFT = 72;

/** Only the action takes taps. The rest lets them through, so a toast is never in the way. */
export function ToastView({ toast, paused }: { toast: Toast; paused: boolean }) {
  const { message, tone = 'success', action } = toast;
  const { icon, fill, ms } = LOOKS[tone];
  const { bottom } = useSafeAreaInsets();
  const lift = useOverlays(({ footerHeight }) => Math.max(footerHeight, LEAST_LIFT) + spacing.gap);
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  useEffect(() => {
    if (paused) return;
    const timer = setTimeout(hideToast, toast.action ? WITH_ACTION_MS : ms);
    return () => clearTimeout(timer);
  }, [toast, ms, paused]);

  return (
    <View style={[styles.area, { bottom: Math.max(bottom, keyboard) + lift }]}>
      <View role="status" style={[styles.toast, { backgroundColor: fill }]}>
        <View style={styles.words}>
          <Icon name={icon} size={20} color="onAccent" />
          <Text variant="callout" color="onAccent" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="calloutStrong" color={tone === 'danger' ? 'onAccent' : 'highlight'}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Keeps toasts above a footer for as long as its screen is in front. */
export function ToastClearance({ footerHeight }: { footerHeight: number }) {
  useFocusEffect(
    useCallback(() => {
      useOverlays.setState({ footerHeight });
      return () => useOverlays.setState({ footerHeight: 0 });
    }, [footerHeight]),
  );
  return null;
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.sheet,
    minHeight: sizes.touch,
    flexDirection: 'row',
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gap,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
