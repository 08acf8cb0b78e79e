import { awaitsFitting, changeSinceSigning, deliveryGaps, isFinished } from '@field-service/domain';
import { isLive, openEstimate, isSignedAsItStands, type JobStatus } from '@field-service/domain';
import { jobDrafts, jobHistory, jobParts, type JobDetail } from '@field-service/sync';
import { useConfirm } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { useFormIds } from './useFormIds';
import { useMoney } from './useMoney';
import { useOpenIfGoingAhead } from './useOpenIfGoingAhead';
import { useSave } from './useSave';

const t = wordsOf(['fieldwork', 'common', 'estimate', 'signature']);

/** Makes a move that needs no reason. Finishing a job asks first, naming what is left open. */
export function useStatusMove(detail: JobDetail) {
  const session = useSession();
  const confirm = useConfirm();
  const money = useMoney();
  const idOf = useFormIds();
  const { saveOrTell } = useSave();
  const { job, totals, chargeLines } = detail;
  const { takeSignature } = useOpenIfGoingAhead(job);

  async function looseEnds(): Promise<string[]> {
    const drafts = await session.read(jobDrafts(job.id));
    const work = await session.read(jobHistory(job.id, { kinds: ['cost', 'part', 'status'] }));
    const hasWork = work.some(
      (entry) => isLive(entry) && (entry.kind !== 'status' || entry.detail.to === 'onSite'),
    );
    const hasCharge = chargeLines.some((line) => isLive(line) && line.kind === 'charge');
    const { assigned } = await session.read(jobParts(job.id));
    const unfitted = assigned.filter(({ assignment }) => awaitsFitting(assignment));
    return [
      totals.balance > 0 && t('status.owed', { amount: money(totals.balance) }),
      drafts.length > 0 && t('status.draft'),
      job.type !== 'delivery' && hasWork && !hasCharge && t('status.uncharged'),
      openEstimate(detail).length > 0 && t('estimate:unanswered'),
      changeSinceSigning(detail) !== null && t('status.changedSinceSigning'),
      ...unfitted.map(({ assignment: { qty, partId }, part }) =>
        t('status.unfitted', { qty, description: part?.description ?? partId }),
      ),
    ].filter((end) => end !== false);
  }

  function signOffOffer() {
    const onPress = () => void takeSignature('complete');
    return isSignedAsItStands(detail) ? undefined : { label: t('signature:signOff'), onPress };
  }

  return async (
    status: Exclude<JobStatus, 'scheduled' | 'cancelled' | 'failed'>,
  ): Promise<void> => {
    // A delivery with gaps is not asked about: its save is refused, with the list of them.
    const willBeRefused =
      status === 'delivered' && deliveryGaps(job, detail.orderLines, detail.signatures);
    if (isFinished(status) && !willBeRefused) {
      const title = t('status.confirm', { status: t(`common:status.${status}`).toLowerCase() });
      const question = {
        title,
        message: t('status.final'),
        items: await looseEnds(),
        confirmLabel: t(`status.move.${status}`),
        instead: status === 'completed' ? signOffOffer() : undefined,
      };
      if (!(await confirm(question))) return;
    }
    // The same move from the same moment is the same change, however often it is tapped.
    const id = idOf(`${job.status} ${job.statusAt} ${status}`);
    await saveOrTell([
      { kind: 'setStatus', id, entityId: job.id, payload: { from: job.status, status } },
    ]);
  };
}
