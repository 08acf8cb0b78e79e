import { discardOutcome, NotDiscardable, type Draft, type Session } from '@field-service/sync';
import { useConfirm, useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { describeThrown } from '@/utils/describeFailure';

const t = wordsOf('sync', 'discard');

/** How long the user is kept for the office's answer before being told that it will follow. */
const PATIENCE_MS = 4000;

/** Resolves once the server has answered, the sync has failed, or patience has run out. */
async function firstNews(session: Session, changeId: string) {
  const read = () => session.read(discardOutcome(changeId));
  let stop = () => {};
  await new Promise<void>((resolve) => {
    stop = session.onData(() => void read().then((now) => now !== 'waiting' && resolve(), resolve));
    setTimeout(resolve, PATIENCE_MS);
    void session.syncNow().then(resolve);
  });
  stop();
  return read();
}

/**
 * Discards a change, and tells the user what came of it. Resolves to true if it has gone by then,
 * and never rejects. `reopenAs` becomes a draft on the job whenever it does go.
 */
export function useDiscard() {
  const session = useSession();
  const confirm = useConfirm();
  const toast = useToast();

  async function discard(changeId: string, reopenAs?: Draft): Promise<boolean> {
    const wasAsked = await session.discard(changeId, reopenAs).then(
      () => true,
      (error: unknown) => (error instanceof NotDiscardable ? false : Promise.reject(error)),
    );
    const outcome = await firstNews(session, changeId);
    if (outcome === 'tooLate') {
      await confirm({ title: t('tooLate'), message: t('tooLateHint'), cancelLabel: null });
      await session.dismissLateDiscard(changeId);
    } else if (outcome === 'discarded') {
      if (!reopenAs) toast({ message: t('done') });
    } else if (wasAsked) {
      toast({ message: t(reopenAs ? 'reopensLater' : 'waiting') });
    } else {
      toast({ tone: 'error', message: t('onItsWay') });
    }
    return outcome === 'discarded';
  }

  return (changeId: string, reopenAs?: Draft) =>
    discard(changeId, reopenAs).catch((error: unknown) => {
      toast({ tone: 'error', message: describeThrown(error) });
      return false;
    });
}
