import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PersonFilterProvider } from '@/components/calendar/PersonFilter';
import { Header, Screen, TabBar } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { useQueueCounts } from '@/hooks/useQueue';
import { DayScreen } from '@/screens/calendar/DayScreen';
import { WeekScreen } from '@/screens/calendar/WeekScreen';
import { dayOf } from '@/utils/dates';
import type { CalendarParams, MenuParams } from './routes';
import { WhileChosen } from './WhileChosen';

const Tabs = createBottomTabNavigator<CalendarParams>();

function CalendarHeader() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { waiting } = useQueueCounts();
  const toQueue = {
    icon: 'cloud-upload-outline',
    label: t('openQueue'),
    count: waiting,
    onPress: () => navigation.navigate('Menu', { screen: 'SyncQueue' }),
  } as const;
  return <Header leading="menu" title={t('title')} action={toQueue} />;
}

export function CalendarTabs({ route, navigation }: DrawerScreenProps<MenuParams, 'Calendar'>) {
  const { t } = useTranslation('calendar');
  const { today } = useDates();
  const asked = route.params?.day;
  const choice = {
    // An address can hold a day that does not exist.
    day: asked && dayOf(asked) === asked ? asked : today,
    onPick: (day: string) => navigation.setParams({ day: day === today ? undefined : day }),
  };
  return (
    <Screen layout="tabs" header={<CalendarHeader />}>
      <PersonFilterProvider>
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
      </PersonFilterProvider>
    </Screen>
  );
}
