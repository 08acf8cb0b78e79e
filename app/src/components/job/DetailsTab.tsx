import { isFinished } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useContext } from 'react';
import { OrderLinesCard } from '@/components/delivery/OrderLinesCard';
import { DraftCards } from '@/components/drafts/DraftCards';
import { LatestNotes } from '@/components/notes/LatestNotes';
import { BalanceCard } from '@/components/payments/BalanceCard';
import { AgreementBanners } from '@/components/signature/AgreementBanners';
import { FailureNote } from '@/components/status/FailureNote';
import { Notices } from '@/components/sync/Notices';
import { Banner, Button, FormScroll, Later } from '@/components/ui';
import { HandedOver } from '@/context/HandedOver';
import { wordsOf } from '@/i18n';
import { EarlierVisitsCard } from './EarlierVisitsCard';
import { JobActionTiles } from './JobActionTiles';
import { JobHeaderCard } from './JobHeaderCard';

const t = wordsOf(['job', 'signature']);

export function DetailsTab({ detail }: { detail: JobDetail }) {
  const takeBack = useContext(HandedOver);
  const isPrivate = takeBack === null;
  const { job, departed, orderLines } = detail;
  const isNewAttempt = job.reopenedAt !== null && !isFinished(job.status);
  return (
    <FormScroll>
      <Notices jobId={job.id} />
      {departed && (
        <Banner tone="warning" title={t(`departed.${departed}`)} message={t('departed.hint')} />
      )}
      {isPrivate && <DraftCards jobId={job.id} />}
      <JobHeaderCard detail={detail} />
      {(job.status === 'failed' || isNewAttempt) && <FailureNote job={job} />}
      <AgreementBanners detail={detail} />
      {isPrivate && <LatestNotes detail={detail} />}
      <JobActionTiles detail={detail} />
      {takeBack && (
        <Button
          compact
          variant="text"
          icon="eye-outline"
          label={t('signature:showNotes')}
          onPress={takeBack}
        />
      )}
      <Later>
        {(job.type === 'delivery' || orderLines.length > 0) && <OrderLinesCard detail={detail} />}
        <BalanceCard detail={detail} />
      </Later>
      {isPrivate && (
        <Later>
          <EarlierVisitsCard jobId={job.id} />
        </Later>
      )}
    </FormScroll>
  );
}
