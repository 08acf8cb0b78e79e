import { discardPreview, type QueueItem } from '@field-service/sync';
import { useConfirm, useToast } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { describeChange } from '@/utils/describeChange';
import { describeThrown } from '@/utils/describeFailure';
import { useDiscard } from './useDiscard';

const t = wordsOf('sync');

export function useQueueRemedies() {
  const session = useSession();
  const { currency } = useAccount().company;
  const confirm = useConfirm();
  const toast = useToast();
  const discardChange = useDiscard();
  const tell = (error: unknown) => toast({ tone: 'error', message: describeThrown(error) });

  function nameOf(item: QueueItem): string {
    const { title, words } = describeChange(item, currency);
    return words ? t('discard.item', { title, words }) : title;
  }

  async function askAndDiscard(item: QueueItem) {
    const dependents = await session.read(discardPreview(item.intent.id));
    const warning = t(`discard.${item.stage}`);
    const confirmed = await confirm({
      title: t('discard.title'),
      message: [warning, t('discard.dependents', { count: dependents.length })].join(' ').trim(),
      items: [item, ...dependents].map(nameOf),
      confirmLabel: t('discard.action'),
      cancelLabel: t('discard.keep'),
      destructive: true,
    });
    if (!confirmed) return;
    if (item.stage === 'record') return void (await discardChange(item.intent.id));
    await session.discard(item.intent.id);
    toast({ message: t('discard.done') });
  }

  return {
    /** With no id, everything. The outcome shows in the queue itself. */
    retry: (changeId: string | null) => session.retry(changeId).catch(tell),
    discard: (item: QueueItem) => askAndDiscard(item).catch(tell),
    dismissLateDiscard: (changeId: string) => session.dismissLateDiscard(changeId).catch(tell),
  };
}
