import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { Header, Screen, TabBar } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useQueue';
import { useToday } from '@/hooks/useToday';
import { DayScreen } from '@/screens/calendar/DayScreen';
import { WeekScreen } from '@/screens/calendar/WeekScreen';
import { dayOf } from '@/utils/dates';
import type { CalendarParams, MenuParams } from './routes';
import { WhileChosen } from './WhileChosen';

const Tabs = createBottomTabNavigator<CalendarParams>();

export function CalendarTabs({ route, navigation }: DrawerScreenProps<MenuParams, 'Calendar'>) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { waiting } = useQueueCounts();
  const asked = route.params?.day;
  const choice = {
    today,
    // An address can hold a day that does not exist.
    day: asked && dayOf(asked) === asked ? asked : today,
    onPick: (day: string) => navigation.setParams({ day: day === today ? undefined : day }),
  };
  const toQueue = {
    icon: 'cloud-upload-outline',
    label: t('openQueue'),
    count: waiting,
    onPress: () => navigation.navigate('SyncQueue'),
  } as const;
  return (
    <Screen layout="tabs" header={<Header leading="menu" title={t('title')} action={toQueue} />}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <WhileChosen>{children}</WhileChosen>}
        tabBar={(bar) => <TabBar {...bar} icons={{ Day: 'today', Week: 'calendar' }} />}
      >
        <Tabs.Screen name="Day" options={{ title: t('day') }}>
          {() => <DayScreen {...choice} />}
        </Tabs.Screen>
        <Tabs.Screen name="Week" options={{ title: t('week') }}>
          {() => <WeekScreen {...choice} />}
        </Tabs.Screen>
      </Tabs.Navigator>
    </Screen>
  );
}
