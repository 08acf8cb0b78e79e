import { isFinished } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { OrderLinesCard } from '@/components/delivery/OrderLinesCard';
import { DraftCards } from '@/components/drafts/DraftCards';
import { LatestNotes } from '@/components/notes/LatestNotes';
import { BalanceCard } from '@/components/payments/BalanceCard';
import { AgreementBanners } from '@/components/signature/AgreementBanners';
import { FailureNote } from '@/components/status/FailureNote';
import { Notices } from '@/components/sync/Notices';
import { Banner, FormScroll } from '@/components/ui';
import { EarlierVisitsCard } from './EarlierVisitsCard';
import { JobActionTiles } from './JobActionTiles';
import { JobHeaderCard } from './JobHeaderCard';

export function DetailsTab({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation('job');
  const { job, departed, orderLines } = detail;
  const isNewAttempt = job.reopenedAt !== null && !isFinished(job.status);
  return (
    <FormScroll>
      <Notices jobId={job.id} />
      {departed && (
        <Banner tone="warning" title={t(`departed.${departed}`)} message={t('departed.hint')} />
      )}
      <DraftCards jobId={job.id} />
      <JobHeaderCard detail={detail} />
      {(job.status === 'failed' || isNewAttempt) && <FailureNote job={job} />}
      <LatestNotes detail={detail} />
      <AgreementBanners detail={detail} />
      <JobActionTiles detail={detail} />
      {(job.type === 'delivery' || orderLines.length > 0) && <OrderLinesCard detail={detail} />}
      <BalanceCard detail={detail} />
      <EarlierVisitsCard jobId={job.id} />
    </FormScroll>
  );
}
