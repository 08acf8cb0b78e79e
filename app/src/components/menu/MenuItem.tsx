import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { CountBadge, Text, Touchable } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';

const t = wordsOf('common');

/** A phone has no "current page", and ARIA has no selected button. */
const CURRENT = Platform.OS === 'web' ? { 'aria-current': 'page' } : { 'aria-selected': true };

interface Props {
  label: string;
  icon: ReactNode;
  onPress: () => void;
  current?: boolean;
  count?: number;
}

export function MenuItem({ label, icon, onPress, current, count = 0 }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count > 0 ? t('withCount', { label, count }) : label}
      {...(current && CURRENT)}
      onPress={onPress}
      style={[styles.item, current && styles.current]}
    >
      {icon}
      <Text
        variant={current ? 'subheading' : 'large'}
        color={current ? 'primary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, size, space }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch + space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
}));
