import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, spacing } from '../../../constants';

interface BackdropProps {
  onDismiss(): void;
  /** Sizes the panel that holds the children. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims what is behind, eases its child in, and takes a tap outside it as "never mind". */
export function Backdrop({ onDismiss, style, children }: BackdropProps) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: 160 })), [shown]);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * spacing.xl }],
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      </Animated.View>
      <Animated.View style={[styles.stage, style, rise]}>{children}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flexShrink: 1, width: '100%', alignSelf: 'center' },
});
