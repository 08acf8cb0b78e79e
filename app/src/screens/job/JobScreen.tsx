import type { JobDetail } from '@field-service/sync';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { JobForms } from '@/components/drafts/JobForms';
import { JobGate } from '@/components/job/JobGate';
import { UpdateApp } from '@/components/sync/UpdateApp';
import { Header, Screen } from '@/components/ui';
import { HandedOver } from '@/context/HandedOver';
import { JobTabs } from '@/navigation/JobTabs';
import type { RootParams } from '@/navigation/routes';
import { jobTitle } from '@/utils/jobTitle';

/** A service job, a field call or a delivery: they differ in their tabs and actions. */
export function JobScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<RootParams, 'ServiceJob' | 'Delivery'>) {
  const takeBack = () => navigation.setParams({ handedOver: undefined });
  return (
    <HandedOver value={params.handedOver ? takeBack : null}>
      <JobGate jobId={params.jobId}>{(detail) => <JobPage detail={detail} />}</JobGate>
    </HandedOver>
  );
}

function JobPage({ detail }: { detail: JobDetail }) {
  const { job, customer } = detail;
  return (
    <Screen layout="tabs" header={<Header title={jobTitle(job)} subtitle={customer?.name} />}>
      {detail.carried !== 0 && <UpdateApp carried={detail.carried} />}
      <JobForms key={job.id} detail={detail}>
        <JobTabs detail={detail} />
      </JobForms>
    </Screen>
  );
}
