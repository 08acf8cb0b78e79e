import type { JobDetail } from '@field-service/sync';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ChargesTab } from '@/components/charges/ChargesTab';
import { HistoryTab } from '@/components/history/HistoryTab';
import { DetailsTab } from '@/components/job/DetailsTab';
import { JobActionBar } from '@/components/job/JobActionBar';
import { PartsTab } from '@/components/parts/PartsTab';
import { PhotosPanel } from '@/components/photos/PhotosPanel';
import { Box, FormScroll, TabBar } from '@/components/ui';
import type { JobTabParams } from './routes';
import { useIsChosen } from './WhileChosen';

type TabName = keyof JobTabParams;
const Tabs = createBottomTabNavigator<JobTabParams>();

function PhotosTab({ detail }: { detail: JobDetail }) {
  return (
    <FormScroll>
      <PhotosPanel detail={detail} />
    </FormScroll>
  );
}

const PAGES: Record<TabName, ComponentType<{ detail: JobDetail }>> = {
  Details: DetailsTab,
  History: HistoryTab,
  Parts: PartsTab,
  Charges: ChargesTab,
  Photos: PhotosTab,
};
const ICONS = {
  Details: 'document-text',
  History: 'time',
  Parts: 'cog',
  Charges: 'pricetags',
  Photos: 'images',
} as const;
const TAB_SETS = {
  service: ['Details', 'History', 'Parts', 'Charges', 'Photos'],
  delivery: ['Details', 'History', 'Photos'],
  /** The office may put a fee on a delivery. */
  chargedDelivery: ['Details', 'History', 'Charges', 'Photos'],
} as const;

/** Carries the job past the navigator, which would otherwise be drawn again after every save. */
const Detail = createContext<JobDetail | null>(null);

/** A tab stays built, with its place and its search. Behind another it keeps the job as it last was. */
function TabPage({ route }: { route: { name: TabName } }) {
  const detail = useContext(Detail);
  const isChosen = useIsChosen();
  const [shown, setShown] = useState(detail);
  if (isChosen && shown !== detail) setShown(detail);
  const Page = PAGES[route.name];
  return (
    <Box style={[styles.page, !isChosen && styles.behind]}>{shown && <Page detail={shown} />}</Box>
  );
}

function Bars(bar: BottomTabBarProps) {
  const { t } = useTranslation('notes');
  const detail = useContext(Detail);
  const count = detail?.unreadNotes ?? 0;
  return (
    <>
      {detail && <JobActionBar detail={detail} withStatus={bar.state.index === 0} />}
      <TabBar
        {...bar}
        icons={ICONS}
        counts={{ History: { count, label: t('unread', { count }) } }}
      />
    </>
  );
}

function Navigator({ names }: { names: readonly TabName[] }) {
  const { t } = useTranslation('job');
  return (
    <Tabs.Navigator
      // Back leaves the job, from whichever tab.
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <Bars {...bar} />}
    >
      {names.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TabPage}
          options={{ title: t(`tabs.${name}`) }}
        />
      ))}
    </Tabs.Navigator>
  );
}

export function JobTabs({ detail }: { detail: JobDetail }) {
  const ofDelivery = detail.chargeLines.length > 0 ? TAB_SETS.chargedDelivery : TAB_SETS.delivery;
  return (
    <Detail value={detail}>
      <Navigator names={detail.job.type === 'delivery' ? ofDelivery : TAB_SETS.service} />
    </Detail>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // A phone detaches it. A browser would only cover it, and leave it within a keyboard's reach.
  behind: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: {} }),
});
