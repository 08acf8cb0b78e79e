import type { AttentionItem } from '@field-service/domain';
import { SyncFailure, type AttentionAction } from '@field-service/sync';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useToast } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { describeThrown } from '@/utils/describeFailure';

const t = wordsOf('attention');

const queryKey = ['attention'];
const REFRESH_EVERY_MS = 30_000;

export type AttentionList = 'open' | 'resolved';

/** The office's items. They are kept at the server, so this needs a connection. */
export function useAttentionItems(list: AttentionList = 'open') {
  const { office } = useSession();
  const { role } = useAccount().user;
  return useQuery({
    queryKey: [...queryKey, list],
    queryFn: () => office.attention(list),
    enabled: role === 'dispatcher',
    refetchInterval: REFRESH_EVERY_MS,
  });
}

/** Each action takes the item off the list that shows it. */
export function useAttentionAction() {
  const { office } = useSession();
  const client = useQueryClient();
  const toast = useToast();
  return async (id: string, action: AttentionAction | 'decline') => {
    try {
      await office.actOnItem(id, action === 'decline' ? 'resolve' : action);
    } catch (error) {
      const isRefused = error instanceof SyncFailure && error.kind === 'refused';
      const failed = t(`${action}.failed`, { why: describeThrown(error) });
      return toast({ tone: 'error', message: isRefused ? error.message : failed });
    }
    // A refresh that began earlier would bring the item back.
    await client.cancelQueries({ queryKey });
    client.setQueriesData<AttentionItem[]>({ queryKey }, (items) =>
      items?.filter((item) => item.id !== id),
    );
    void client.invalidateQueries({ queryKey });
    toast({ message: t(`${action}.done`) });
  };
}
