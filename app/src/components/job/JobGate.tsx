import type { JobDetail } from '@field-service/sync';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, EmptyState, Header, Loading, Screen } from '@/components/ui';
import { useJob } from '@/hooks/useJob';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { wordsOf } from '@/i18n';

const t = wordsOf('common');

interface Props {
  jobId: string;
  /** Returns the route's whole `Screen`. */
  children: (detail: JobDetail) => ReactNode;
}

/** Stands in for a job's screen while the job is read, or when the device does not hold it. */
export function JobGate({ jobId, children }: Props) {
  const navigation = useNavigation();
  const detail = useJob(jobId);
  const mayYetArrive = useSyncStatus(({ lastSyncAt, failure }) => !lastSyncAt && !failure);
  if (detail) return children(detail);
  return (
    <Screen header={<Header title={t('job')} />}>
      {detail === undefined || mayYetArrive ? (
        <Loading />
      ) : (
        <EmptyState icon="help" title={t('jobGone.title')} hint={t('jobGone.hint')}>
          <Button
            label={t('jobGone.action')}
            onPress={() => navigation.navigate('Menu', { screen: 'Calendar' }, { pop: true })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
