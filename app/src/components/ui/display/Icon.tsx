import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { colors, tones, type ColorName, type Tone } from '../../../constants';
import type { IconName } from '../../../types/ui';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes the place of `color`. */
  tone?: Tone;
}

/** Decoration that screen readers skip: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = 'ink', tone }: IconProps) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].text : colors[color]} />
  );
});
