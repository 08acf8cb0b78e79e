import { placeOf, type PositionsReply } from '@field-service/domain';
import type { JobListing } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, FormScroll, ListHeading, Loading } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { jobTitle } from '@/utils/jobTitle';
import { StaffList } from './StaffList';

interface Props {
  cached: PositionsReply | null | undefined;
  outOfReach: boolean;
  target: JobListing | null;
  onShowEveryone: () => void;
}

export function StaffPanel({ cached, outOfReach, target, onShowEveryone }: Props) {
  const { t } = useTranslation('engineers');
  const { formatMoment } = useDates();
  if (!cached) {
    if (!outOfReach) return <Loading />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('neverLoaded.title')}
        hint={t('neverLoaded.hint')}
      />
    );
  }
  const from = target?.customer ? placeOf(target.customer) : null;
  return (
    <FormScroll>
      {target && from ? (
        <ListHeading
          flush
          title={t('nearest', { job: jobTitle(target.job) })}
          hint={t('straightLine')}
        />
      ) : (
        <ListHeading flush title={t('everyone')} />
      )}
      {outOfReach && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('asOf', { moment: formatMoment(cached.serverTime) })}
          message={t('asOfHint')}
        />
      )}
      {target && !from && (
        <Banner
          tone="warning"
          title={t('noCoordinates.title', { customer: target.customer?.name })}
          message={t('noCoordinates.message')}
        />
      )}
      {cached.positions.length === 0 && (
        <EmptyState icon="people-outline" title={t('nobody.title')} hint={t('nobody.hint')} />
      )}
      <StaffList positions={cached.positions} from={from} />
      {target && <Button compact variant="text" label={t('change')} onPress={onShowEveryone} />}
    </FormScroll>
  );
}
