import { discardPreview, NotDiscardable, type QueueItem } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';
import { describeChange } from '@/utils/describeChange';

export function useQueueRemedies() {
  const { t } = useTranslation('sync');
  const session = useSession();
  const { currency } = useAccount().company;
  const confirm = useConfirm();
  const toast = useToast();

  /** With no id, everything. The outcome shows in the queue itself. */
  async function retry(changeId: string | null) {
    await session
      .retry(changeId)
      .catch(() => toast({ tone: 'error', message: t('problem.device') }));
  }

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
    await session.discard(item.intent.id);
    toast({ message: t('discard.done') });
  }

  const discard = (item: QueueItem) =>
    askAndDiscard(item).catch((error: unknown) => {
      const message = t(error instanceof NotDiscardable ? 'discard.tooLate' : 'problem.device');
      toast({ tone: 'error', message });
    });

  return { retry, discard };
}
