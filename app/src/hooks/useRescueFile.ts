import type { Account } from '@field-service/sync';
import dayjs from 'dayjs';
import { engine } from '@/api/engine';
import { useConfirm, useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { handOverZip } from '@/platform/handOver';
import { describeThrown } from '@/utils/describeFailure';

const t = wordsOf('phones', 'rescue');

const fileName = ({ username }: Account, nowMs: number) =>
  `unsent-${username.replace(/\W+/g, '-')}-${dayjs(nowMs).format('YYYY-MM-DD-HHmm')}.zip`;

export function useRescueFile() {
  const session = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  return async (account: Account) => {
    const count = await handOverZip(fileName(account, session.now()), (write) =>
      engine.writeRescueFile(account, write),
    ).catch((error: unknown) =>
      toast({ tone: 'error', message: t('failed', { why: describeThrown(error) }) }),
    );
    if (typeof count !== 'number') return;
    const items = count > 0 ? [t('imagesLeftOut', { count })] : [];
    await confirm({ title: t('title'), message: t('message'), items, cancelLabel: null });
  };
}
