import { createStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { Box } from './primitives';
import { SlideIn } from './SlideIn';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => unknown };
}

interface Props extends ToastContent {
  onDone: () => void;
}

/** Only its action takes touches, so whatever lies beneath the words stays usable. */
export function Toast({ message, tone = 'success', action, onDone }: Props) {
  const { space } = useTheme();
  const styles = useStyles();
  return (
    <SlideIn from={space.md} style={[styles.toast, tone === 'error' && styles.error]}>
      <Box style={styles.words}>
        <Icon name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onPrimary" />
        <Text color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </Box>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDone();
            action.onPress();
          }}
        >
          <Text weight="bold" color={tone === 'error' ? 'onPrimary' : 'accent'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </SlideIn>
  );
}

const useStyles = createStyles(({ colors, radius, shadow, space }) => ({
  toast: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: radius.md,
    backgroundColor: colors.text,
    boxShadow: shadow.raised,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  words: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingHorizontal: space.gutter },
}));
