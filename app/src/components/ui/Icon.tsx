import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme, type ColorName, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/** Always decoration: the control or the text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'primary', tone }: Props) {
  const { colors, tones } = useTheme();
  const ink = tone ? tones[tone].text : colors[color];
  return <Ionicons aria-hidden name={name} size={size} color={ink} />;
});
