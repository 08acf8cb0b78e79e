import { View } from 'react-native';
import { createStyles, useTheme, type Tone } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
}

/** A state, in capitals after a dot. For plain facts, use a `Tag`. */
export function Pill({ label, tone }: Props) {
  const { fill, text } = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <View style={[styles.dot, { backgroundColor: text }]} />
      <Text variant="caption" weight="bold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.3 },
}));
