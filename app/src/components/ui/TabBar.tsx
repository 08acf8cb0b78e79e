import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createStyles } from '@/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The icons that also come as an outline. */
type TabIcon = { [N in IconName]: `${N}-outline` extends IconName ? N : never }[IconName];

interface Props extends BottomTabBarProps {
  /** By route name. A tab's label is its `title` option. */
  icons: Record<string, TabIcon>;
  /** By route name: a count to wear, and how a screen reader says it. */
  counts?: Record<string, { count: number; label: string }>;
}

export function TabBar({ state, descriptors, navigation, insets, icons, counts }: Props) {
  const styles = useStyles();
  return (
    <Box role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const active = index === state.index;
        const color = active ? 'primary' : 'muted';
        const icon = icons[name];
        const title = descriptors[key]?.options.title ?? name;
        const counted = counts?.[name];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={active}
            aria-label={counted?.count ? `${title}, ${counted.label}` : undefined}
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            {icon && <Icon name={active ? icon : `${icon}-outline`} color={color} size={22} />}
            <Text
              variant="caption"
              weight={active ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
            {counted && <CountBadge count={counted.count} style={styles.badge} />}
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = createStyles(({ colors, size, space }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  badge: { position: 'absolute', top: space.xs, left: '55%' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: size.tabBar },
}));
