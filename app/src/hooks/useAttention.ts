import type { AttentionItem } from '@field-service/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useSession } from '@/context/SessionProvider';

const queryKey = ['attention'];
const REFRESH_EVERY_MS = 30_000;

/** The office's open items. They are kept at the server, so this needs a connection. */
export function useAttentionItems() {
  const session = useSession();
  const { role } = useAccount().user;
  return useQuery({
    queryKey,
    queryFn: () => session.attentionItems(),
    enabled: role === 'dispatcher',
    refetchInterval: REFRESH_EVERY_MS,
  });
}

export function useResolveAttention() {
  const { t } = useTranslation('attention');
  const session = useSession();
  const client = useQueryClient();
  const toast = useToast();
  return async (id: string) => {
    try {
      await session.resolveAttention(id);
    } catch {
      return toast({ tone: 'error', message: t('notResolved') });
    }
    // A refresh that began earlier would bring the item back.
    await client.cancelQueries({ queryKey });
    client.setQueryData<AttentionItem[]>(queryKey, (items) =>
      items?.filter((item) => item.id !== id),
    );
    toast({ message: t('resolved') });
  };
}
