import { createStyles, useTheme, type Tone } from '@/theme';
import { Box } from './primitives';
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
    <Box style={[styles.pill, { backgroundColor: fill }]}>
      <Box style={[styles.dot, { backgroundColor: text }]} />
      <Text variant="caption" weight="bold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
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
