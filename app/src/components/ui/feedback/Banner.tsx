import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, tones, type Tone } from '../../../constants';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

const ICONS: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Makes the whole banner a button, with a chevron. */
  onPress?(): void;
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon = ICONS[tone],
  title,
  message,
  onPress,
  children,
}: BannerProps) {
  const style = [
    styles.banner,
    { backgroundColor: tones[tone].fill, borderColor: tones[tone].border },
  ];
  const content = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="calloutStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="callout" tone={tone}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.gap,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
});
