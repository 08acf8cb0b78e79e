import type { ReactNode } from 'react';
import { createStyles, type Tone } from '@/theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  tone?: Tone;
  /** A button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, tone = 'neutral', children }: Props) {
  const styles = useStyles();
  return (
    <Box style={styles.area}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Box style={styles.words}>
        <Text variant="subheading" weight="bold" align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </Box>
      {children}
    </Box>
  );
}

const useStyles = createStyles(({ size, space }) => ({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxl,
  },
  words: { gap: space.xs, width: '100%', maxWidth: size.dialog },
}));
