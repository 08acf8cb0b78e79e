import { createStyles } from '@/theme';
import type { PosedProps } from './Posed';
import { Box } from './primitives';

export function Posed({ translateY, scale, style, ...rest }: PosedProps) {
  const styles = useStyles();
  return (
    <Box {...rest} style={[style, styles.eased, { transform: [{ translateY }, { scale }] }]} />
  );
}

const useStyles = createStyles<{ eased: object }>(({ motionMs }) => ({
  eased: { transitionProperty: 'transform', transitionDuration: `${motionMs.rise}ms` },
}));
