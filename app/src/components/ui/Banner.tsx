import type { ReactNode } from 'react';
import { createStyles, useTheme } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

const ICONS = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  warning: 'warning',
  success: 'checkmark-circle',
  error: 'alert-circle',
} satisfies Record<string, IconName>;

interface Props {
  tone: keyof typeof ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  /** Compact buttons, at the right; they drop beneath the words when there is no room. */
  action?: ReactNode;
  /** Beneath the words: a list or a progress bar. */
  children?: ReactNode;
  testID?: string;
}

export function Banner({ tone, title, message, icon, action, children, testID }: Props) {
  const { fill, border } = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <Box testID={testID} style={[styles.banner, { backgroundColor: fill, borderColor: border }]}>
      <Box style={styles.main}>
        <Icon name={icon ?? ICONS[tone]} tone={tone} />
        <Box style={styles.words}>
          <Box
            role={tone === 'error' ? 'alert' : undefined}
            aria-live={tone === 'neutral' ? 'off' : 'polite'}
          >
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            {message ? (
              <Text variant="caption" tone={tone}>
                {message}
              </Text>
            ) : null}
          </Box>
          {children}
        </Box>
      </Box>
      {action ? <Box style={styles.action}>{action}</Box> : null}
    </Box>
  );
}

const useStyles = createStyles(({ radius, space }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    borderWidth: 1,
  },
  main: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    gap: space.sm,
    padding: space.md,
  },
  words: { flex: 1, gap: space.xs },
  action: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
}));
