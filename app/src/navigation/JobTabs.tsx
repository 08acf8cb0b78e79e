import type { JobDetail } from '@field-service/sync';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ChargesTab } from '@/components/charges/ChargesTab';
import { HistoryTab } from '@/components/history/HistoryTab';
import { DetailsTab } from '@/components/job/DetailsTab';
import { JobActionBar } from '@/components/job/JobActionBar';
import { PartsTab } from '@/components/parts/PartsTab';
import { PhotosPanel } from '@/components/photos/PhotosPanel';
import { FormScroll, TabBar } from '@/components/ui';
import type { JobTabParams } from './routes';
import { WhileChosen } from './WhileChosen';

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
const DELIVERY_TABS: TabName[] = ['Details', 'History', 'Photos'];

export function JobTabs({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation('job');
  const names = detail.job.type === 'delivery' ? DELIVERY_TABS : (Object.keys(PAGES) as TabName[]);
  return (
    <Tabs.Navigator
      // Back leaves the job, from whichever tab.
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <WhileChosen>{children}</WhileChosen>}
      tabBar={(bar) => (
        <>
          <JobActionBar detail={detail} withStatus={bar.state.index === 0} />
          <TabBar {...bar} icons={ICONS} />
        </>
      )}
    >
      {names.map((name) => {
        const Page = PAGES[name];
        return (
          <Tabs.Screen key={name} name={name} options={{ title: t(`tabs.${name}`) }}>
            {() => <Page detail={detail} />}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
}
