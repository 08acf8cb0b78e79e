import { openNotices } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/ui';
import { useSession } from '@/context/SessionProvider';
import { useLocalQuery } from './useLocalQuery';

export function useNotices() {
  const { t } = useTranslation('sync');
  const session = useSession();
  const toast = useToast();
  const notices = useLocalQuery(['notices'], openNotices, { topics: ['notices'] }) ?? [];
  const dismiss = (id: string) =>
    session.dismissNotice(id).catch(() => toast({ tone: 'error', message: t('problem.device') }));
  return { notices, dismiss };
}
