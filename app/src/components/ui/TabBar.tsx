import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { createStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The icons that also come as an outline. */
type TabIcon = { [N in IconName]: `${N}-outline` extends IconName ? N : never }[IconName];

interface Props extends BottomTabBarProps {
  /** By route name. A tab's label is its `title` option. */
  icons: Record<string, TabIcon>;
}

export function TabBar({ state, descriptors, navigation, insets, icons }: Props) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name, params }, index) => {
        const active = index === state.index;
        const color = active ? 'primary' : 'muted';
        const icon = icons[name];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={active}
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
              {descriptors[key]?.options.title ?? name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, size }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: size.tabBar },
}));
