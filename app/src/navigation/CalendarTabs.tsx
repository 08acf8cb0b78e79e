import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { DrawerScreenProps } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChosenDayProvider } from '@/components/calendar/ChosenDay';
import { PersonFilterProvider } from '@/components/calendar/PersonFilter';
import { Header, Screen, TabBar } from '@/components/ui';
import { useQueueCounts } from '@/hooks/useQueue';
import { DayScreen } from '@/screens/calendar/DayScreen';
import { WeekScreen } from '@/screens/calendar/WeekScreen';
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

function Navigator() {
  const { t } = useTranslation('calendar');
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WhileChosen>{children}</WhileChosen>}
      tabBar={(bar) => <TabBar {...bar} icons={{ Day: 'today', Week: 'calendar' }} />}
    >
      <Tabs.Screen name="Day" component={DayScreen} options={{ title: t('day') }} />
      <Tabs.Screen name="Week" component={WeekScreen} options={{ title: t('week') }} />
    </Tabs.Navigator>
  );
}

export function CalendarTabs({ route, navigation }: DrawerScreenProps<MenuParams, 'Calendar'>) {
  return (
    <Screen layout="tabs" header={<CalendarHeader />}>
      <ChosenDayProvider asked={route.params?.day} onAsk={(day) => navigation.setParams({ day })}>
        <PersonFilterProvider>
          <Navigator />
        </PersonFilterProvider>
      </ChosenDayProvider>
    </Screen>
  );
}
