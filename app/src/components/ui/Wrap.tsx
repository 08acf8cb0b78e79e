import { createStyles } from '@/theme';
import { Box, type BoxProps } from './primitives';

interface Props extends BoxProps {
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
}

/** A row that wraps when the screen is narrow or the text is large: chips, tags, tiles, buttons. */
export function Wrap({ spread, style, ...rest }: Props) {
  const styles = useStyles();
  return <Box {...rest} style={[styles.row, spread && styles.spread, style]} />;
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: { justifyContent: 'space-between' },
}));
