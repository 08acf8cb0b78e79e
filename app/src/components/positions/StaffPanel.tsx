import {
  placeOf,
  RECENT_HOURS,
  type PositionsReply,
  type RankedPosition,
} from '@field-service/domain';
import type { JobListing } from '@field-service/sync';
import { Banner, Button, EmptyState, FormScroll, ListHeading, Loading } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { jobTitle } from '@/utils/jobTitle';
import { StaffList } from './StaffList';

const t = wordsOf('engineers');

interface Props {
  cached: PositionsReply | null | undefined;
  ranked: readonly RankedPosition[];
  outOfReach: boolean;
  target: JobListing | null;
  onShowEveryone: () => void;
}

export function StaffPanel({ cached, ranked, outOfReach, target, onShowEveryone }: Props) {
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
  const recent = ranked.filter(({ isRecent }) => isRecent);
  const old = ranked.slice(recent.length);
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
      <StaffList positions={recent} withDistances={from !== null} />
      {old.length > 0 && (
        <ListHeading flush title={t('old.title')} hint={t('old.hint', { hours: RECENT_HOURS })} />
      )}
      <StaffList positions={old} withDistances={from !== null} />
      {target && <Button compact variant="text" label={t('change')} onPress={onShowEveryone} />}
    </FormScroll>
  );
}
