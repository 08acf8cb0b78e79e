import { createStyles } from '@/theme';
import { Box } from './primitives';
import { Text } from './Text';

interface Props {
  title?: string;
  text: string;
  numberOfLines?: number;
}

export function Callout({ title, text, numberOfLines }: Props) {
  const styles = useStyles();
  return (
    <Box style={styles.callout}>
      {title ? (
        <Text variant="caption" weight="bold" tone="warning">
          {title}
        </Text>
      ) : null}
      <Text numberOfLines={numberOfLines}>{text}</Text>
    </Box>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  callout: {
    padding: space.md,
    borderRadius: radius.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.callout,
  },
}));
