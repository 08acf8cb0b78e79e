import { i18n } from '@/i18n';
import { createStyles, type ColorName } from '@/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Sets the icon on a grey disc. */
  filled?: boolean;
  count?: number;
  disabled?: boolean;
  /** See `Touchable`. */
  repeats?: boolean;
}

export function IconButton({ icon, label, color = 'text', filled, count = 0, ...rest }: Props) {
  const styles = useStyles();
  const name = count > 0 ? i18n.t('withCount', { label, count }) : label;
  return (
    <Touchable {...rest} aria-label={name} style={styles.centre}>
      <Box style={[styles.centre, filled && styles.disc]}>
        <Icon name={icon} color={color} size={filled ? 20 : 24} />
      </Box>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  badge: { position: 'absolute', top: space.xs, right: 0 },
}));
