import Ionicons from '@expo/vector-icons/Ionicons';
import { createStyles, type ColorName, type Tone } from '@/theme';
import { Words } from './primitives';
import { useInk } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  /** Undefined when it was looked up by a value from a later release. */
  name: IconName | undefined;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/**
 * Always decoration: the control or the text beside it carries the name. The font is loaded at
 * start, which the library's own component would check again for every icon.
 */
export function Icon({ name = 'ellipse-outline', size = 20, color = 'primary', tone }: Props) {
  const styles = useStyles();
  const ink = useInk(color, tone);
  return (
    <Words aria-hidden allowFontScaling={false} style={[styles.glyph, ink, { fontSize: size }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Words>
  );
}

const useStyles = createStyles(() => ({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
}));
