import type { DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Divider, Icon, IconDisc, Text } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useAttentionItems } from '@/hooks/useAttention';
import { useQueueCounts } from '@/hooks/useQueue';
import { useSignOut } from '@/hooks/useSignOut';
import { wordsOf } from '@/i18n';
import { createStyles, useTheme } from '@/theme';
import { MenuItem } from './MenuItem';

const t = wordsOf(['account', 'common']);

export function MenuPanel({ state, descriptors, navigation }: DrawerContentComponentProps) {
  const { user, company } = useAccount();
  const { top, bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  const styles = useStyles();
  const signOut = useSignOut();
  const counts: Record<string, number | undefined> = {
    SyncQueue: useQueueCounts().waiting,
    Attention: useAttentionItems().data?.length,
  };
  return (
    <ScrollView
      role="navigation"
      contentContainerStyle={[styles.panel, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Box style={styles.person}>
        <IconDisc icon="person" size={52} />
        <Box>
          <Text variant="heading">{user.displayName}</Text>
          <Text color="muted">
            {t('roleAt', { role: t(`common:role.${user.role}`), company: company.name })}
          </Text>
        </Box>
      </Box>
      <Divider />
      <Box style={[styles.items, styles.screens]}>
        {state.routes.map(({ key, name, params }, index) => {
          const { title = name, drawerIcon } = descriptors[key]?.options ?? {};
          const focused = index === state.index;
          return (
            <MenuItem
              key={key}
              label={title}
              icon={drawerIcon?.({ focused, color: colors.primary, size: 22 })}
              current={focused}
              count={counts[name]}
              onPress={() =>
                focused ? navigation.closeDrawer() : navigation.navigate(name, params)
              }
            />
          );
        })}
      </Box>
      <Divider />
      <Box style={styles.items}>
        <MenuItem
          label={t('signOut.action')}
          icon={<Icon name="log-out-outline" size={22} />}
          onPress={() => {
            navigation.closeDrawer();
            void signOut();
          }}
        />
      </Box>
    </ScrollView>
  );
}

const useStyles = createStyles(({ space }) => ({
  panel: { flexGrow: 1 },
  person: { gap: space.md, padding: space.lg, paddingTop: space.xl },
  items: { gap: space.xs, padding: space.sm },
  screens: { flexGrow: 1 },
}));
