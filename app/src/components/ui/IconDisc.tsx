import { createStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** A rounded square in place of a circle. */
  tile?: boolean;
}

export function IconDisc({ icon, tone = 'primary', size = 40, tile }: Props) {
  const { tones } = useTheme();
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: tile ? size * 0.3 : size / 2 };
  return (
    <Box style={[styles.disc, shape, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.5)} />
    </Box>
  );
}

const useStyles = createStyles(() => ({
  disc: { alignItems: 'center', justifyContent: 'center' },
}));
