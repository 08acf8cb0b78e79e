import { createStyles } from '@/theme';
import { Box } from './primitives';
import { Text } from './Text';
import { Wrap } from './Wrap';

interface Props {
  title: string;
  /** Muted, at the right: a count or a date. */
  aside?: string;
  hint?: string;
  /** For a list that has gaps of its own. */
  flush?: boolean;
}

export function ListHeading({ title, aside, hint, flush }: Props) {
  const styles = useStyles();
  return (
    <Box style={!flush && styles.heading}>
      <Wrap spread>
        <Text role="heading" aria-level={2} variant="subheading" weight="bold" style={styles.title}>
          {title}
        </Text>
        {aside ? <Text color="muted">{aside}</Text> : null}
      </Wrap>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  heading: { paddingTop: space.gutter, paddingBottom: space.xs },
  title: { maxWidth: '100%' },
}));
