import { createDrawerNavigator, type DrawerNavigationOptions } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { MenuPanel } from '@/components/menu/MenuPanel';
import { Icon, Later, useToast, type IconName } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { AttentionScreen } from '@/screens/attention/AttentionScreen';
import { FindEngineersScreen } from '@/screens/engineers/FindEngineersScreen';
import { PhonesScreen } from '@/screens/phones/PhonesScreen';
import { JobSearchScreen } from '@/screens/search/JobSearchScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SyncQueueScreen } from '@/screens/syncQueue/SyncQueueScreen';
import { useTheme } from '@/theme';
import { CalendarTabs } from './CalendarTabs';
import type { MenuParams } from './routes';

const Drawer = createDrawerNavigator<MenuParams>();

const item = (title: string, icon: IconName): DrawerNavigationOptions => ({
  title,
  drawerIcon: () => <Icon name={icon} size={22} />,
});

/** The menu lists these screens, in this order. */
export function MenuDrawer() {
  const { t } = useTranslation([
    'calendar',
    'engineers',
    'attention',
    'phones',
    'sync',
    'settings',
  ]);
  const { colors, size } = useTheme();
  const { width } = useWindowDimensions();
  const isDispatcher = useAccount().user.role === 'dispatcher';
  const toast = useToast();
  return (
    <Drawer.Navigator
      backBehavior="history"
      drawerContent={(props) => (
        <Later>
          <MenuPanel {...props} />
        </Later>
      )}
      // These screens stay mounted, so a ToastBoundary would act on the first visit only.
      screenListeners={{ blur: () => toast(null) }}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        drawerStyle: { width: Math.min(size.dialog - size.touch, width - size.touch) },
      }}
    >
      <Drawer.Screen
        name="Calendar"
        component={CalendarTabs}
        options={item(t('calendar:title'), 'calendar-outline')}
      />
      <Drawer.Screen
        name="JobSearch"
        component={JobSearchScreen}
        options={item(t('calendar:search.title'), 'search-outline')}
      />
      {isDispatcher && (
        <Drawer.Screen
          name="FindEngineers"
          component={FindEngineersScreen}
          options={item(t('engineers:title'), 'map-outline')}
        />
      )}
      {isDispatcher && (
        <Drawer.Screen
          name="Attention"
          component={AttentionScreen}
          options={item(t('attention:title'), 'alert-circle-outline')}
        />
      )}
      {isDispatcher && (
        <Drawer.Screen
          name="Phones"
          component={PhonesScreen}
          options={item(t('phones:title'), 'phone-portrait-outline')}
        />
      )}
      <Drawer.Screen
        name="SyncQueue"
        component={SyncQueueScreen}
        options={item(t('sync:title'), 'cloud-upload-outline')}
      />
      <Drawer.Screen
        name="Settings"
        component={SettingsScreen}
        options={item(t('settings:title'), 'settings-outline')}
      />
    </Drawer.Navigator>
  );
}
