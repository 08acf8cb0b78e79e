import { createStyles } from '@/theme';
import { Box } from './primitives';

export function Divider() {
  return <Box style={useStyles().line} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
