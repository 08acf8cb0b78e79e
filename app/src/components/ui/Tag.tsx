import { createStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small tinted label: a job's type and number, an amount, a row's state. */
export function Tag({ label, tone = 'primary', icon }: Props) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Box style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="caption" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Box>
  );
}

const useStyles = createStyles(({ radius, space }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
}));
