import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, type ColorName } from '@/theme';
import { submitted } from './formErrors';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

const INK = {
  primary: 'onPrimary',
  accent: 'text',
  danger: 'onPrimary',
  outline: 'primary',
  text: 'primary',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  /** Return a promise, and the button drops taps until it settles. It spins if that takes a while. */
  onPress: () => unknown;
  variant?: keyof typeof INK;
  icon?: IconName;
  /** The wide, round button that ends a form. A press brings the form's first error into view. */
  pill?: boolean;
  /** Smaller text and padding, for rows and banners. The target stays the same. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, for one of many buttons with the same label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, variant = 'primary', icon, pill, compact, disabled, style } = props;
  const styles = useStyles();
  const { press, isSlow } = useSinglePress(() => {
    if (pill) requestAnimationFrame(submitted.send);
    return props.onPress();
  });
  const busy = isSlow || props.busy === true;
  const ink = INK[variant];
  return (
    <Touchable
      aria-label={props['aria-label'] ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : press}
      style={[styles.base, styles[variant], pill && styles.pill, compact && styles.compact, style]}
    >
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} size={18} />}
      <Text variant={compact ? 'label' : 'subheading'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, space }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1.5, borderColor: colors.primary },
  text: { paddingHorizontal: space.md },
  dangerText: { paddingHorizontal: space.md },
  pill: { minHeight: size.field, borderRadius: radius.pill },
  compact: { paddingHorizontal: space.md, gap: space.xs + 2 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
