import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useConfirm, useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { wordsOf } from '@/i18n';
import { describeThrown } from '@/utils/describeFailure';

const t = wordsOf('phones', 'signOut');

const queryKey = ['phones'];
const REFRESH_EVERY_MS = 30_000;

/** The company's phones. They are listed at the server, so this needs a connection. */
export function usePhones() {
  const session = useSession();
  return useQuery({
    queryKey,
    queryFn: async () =>
      (await session.office.devices()).map((device) => ({ ...device, listedMs: session.now() })),
    enabled: useIsFocused(),
    refetchInterval: REFRESH_EVERY_MS,
  });
}

export function useSignOutPhone() {
  const { office } = useSession();
  const client = useQueryClient();
  const confirm = useConfirm();
  const toast = useToast();
  return async (id: string, words: { phone: string; name: string }) => {
    const question = { title: t('title', words), message: t('message', words) };
    if (!(await confirm({ ...question, confirmLabel: t('action'), destructive: true }))) return;
    try {
      await office.signOutDevice(id);
    } catch (error) {
      return toast({ tone: 'error', message: t('failed', { why: describeThrown(error) }) });
    }
    toast({ message: t('done') });
    await client.invalidateQueries({ queryKey });
  };
}
