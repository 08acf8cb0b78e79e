import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { JobForms } from '@/components/drafts/JobForms';
import { JobGate } from '@/components/job/JobGate';
import { Header, Screen } from '@/components/ui';
import { JobTabs } from '@/navigation/JobTabs';
import type { RootParams } from '@/navigation/routes';
import { jobTitle } from '@/utils/jobTitle';

/** A service job, a field call or a delivery: they differ in their tabs and actions. */
export function JobScreen({
  route,
}: NativeStackScreenProps<RootParams, 'ServiceJob' | 'Delivery'>) {
  return (
    <JobGate jobId={route.params.jobId}>
      {(detail) => (
        <Screen
          layout="tabs"
          header={<Header title={jobTitle(detail.job)} subtitle={detail.customer?.name} />}
        >
          <JobForms key={detail.job.id} detail={detail}>
            <JobTabs detail={detail} />
          </JobForms>
        </Screen>
      )}
    </JobGate>
  );
}
