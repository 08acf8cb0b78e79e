import type { ReactNode } from 'react';
import { createStyles, type ColorName } from '@/theme';
import { Box } from './primitives';
import { Text } from './Text';

interface Props {
  label: string;
  value: ReactNode;
  color?: ColorName;
  /** For the total or the balance. */
  strong?: boolean;
  testID?: string;
}

/** A muted label and its value. A value that does not fit beside the label drops beneath it. */
export function DetailRow({ label, value, color, strong, testID }: Props) {
  const styles = useStyles();
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <Box style={styles.row} testID={testID}>
      <Text
        variant={strong ? 'subheading' : 'body'}
        color={strong ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Box style={styles.value}>
        {isText ? (
          <Text
            variant={strong ? 'heading' : 'label'}
            color={color}
            align="right"
            style={styles.label}
          >
            {value}
          </Text>
        ) : (
          value
        )}
      </Box>
    </Box>
  );
}

const useStyles = createStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  label: { maxWidth: '100%' },
  value: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-end' },
}));
