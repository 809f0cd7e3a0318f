import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  tones,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from '../../../constants';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** For text on that tone's fill. It takes the place of `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Gives digits one width, so that columns of figures line up. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  tone,
  align,
  tabular,
  style,
  ...rest
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // A phone's text ignores `aria-live`.
      accessibilityLiveRegion={rest['aria-live'] === 'polite' ? 'polite' : undefined}
      {...rest}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
        rest.adjustsFontSizeToFit && styles.shrinkable,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks text to 4 pt when a fixed line is a rounding error taller than its box.
  shrinkable: { lineHeight: undefined },
});
