import type { Ref } from 'react';
import type { Text as NativeText, TextProps, TextStyle } from 'react-native';
import { createStyles, type ColorName, type Theme, type Tone } from '@/theme';
import { Words } from './primitives';

interface Props extends TextProps {
  variant?: keyof Theme['type'];
  weight?: keyof Theme['fonts'];
  color?: ColorName;
  /** For text on a tone's fill; wins over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
  struck?: boolean;
  ref?: Ref<NativeText>;
}

export function Text(props: Props) {
  const { variant = 'body', weight, color, tone, align, struck, style, ...rest } = props;
  const styles = useStyles();
  const ink = useInk(color ?? 'text', tone);
  const weights = useWeights();
  return (
    <Words
      {...rest}
      style={[
        styles[variant],
        ink,
        weight && weights[weight],
        align && styles[align],
        struck && styles.struck,
        style,
      ]}
    />
  );
}

/** The style for a colour, or for text on a tone's fill. */
export function useInk(color: ColorName, tone: Tone | undefined): TextStyle {
  const colors = useColors();
  const tones = useTones();
  return tone ? tones[tone] : colors[color];
}

/** In a browser a style from a sheet is a class, and far cheaper than one that is written inline. */
function styleEach<Name extends string, Value>(
  values: Record<Name, Value>,
  toStyle: (value: Value) => TextStyle,
) {
  const entries = Object.entries<Value>(values).map(([name, value]) => [name, toStyle(value)]);
  return Object.fromEntries(entries) as Record<Name, TextStyle>;
}

const useColors = createStyles(({ colors }) => styleEach(colors, (color) => ({ color })));
const useTones = createStyles(({ tones }) => styleEach(tones, ({ text }) => ({ color: text })));
const useWeights = createStyles(({ fonts }) => styleEach(fonts, (fontFamily) => ({ fontFamily })));
const useStyles = createStyles(({ type }) => ({
  ...type,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
}));
