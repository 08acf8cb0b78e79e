import { openNotices } from '@field-service/sync';
import { useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { describeThrown } from '@/utils/describeFailure';
import { useLocalQuery } from './useLocalQuery';

export function useNotices() {
  const session = useSession();
  const toast = useToast();
  const notices = useLocalQuery(['notices'], openNotices, { topics: ['notices'] }) ?? [];
  const dismiss = (id: string) =>
    session
      .dismissNotice(id)
      .catch((error: unknown) => toast({ tone: 'error', message: describeThrown(error) }));
  return { notices, dismiss };
}
