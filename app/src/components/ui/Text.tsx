import { Text as NativeText, type TextProps } from 'react-native';
import { createStyles, useTheme, type ColorName, type Theme, type Tone } from '@/theme';

interface Props extends TextProps {
  variant?: keyof Theme['type'];
  weight?: keyof Theme['fonts'];
  color?: ColorName;
  /** For text on a tone's fill; wins over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
  struck?: boolean;
}

export function Text(props: Props) {
  const { variant = 'body', weight, color = 'text', tone, align, struck, style, ...rest } = props;
  const { colors, tones, fonts } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      {...rest}
      style={[
        styles[variant],
        { color: tone ? tones[tone].text : colors[color] },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        struck && styles.struck,
        style,
      ]}
    />
  );
}

const useStyles = createStyles(({ type }) => ({
  ...type,
  struck: { textDecorationLine: 'line-through' },
}));
