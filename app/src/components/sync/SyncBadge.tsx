import { Tag } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('sync');

interface Props {
  /** A row's `badges[id]?.state`, or a job's `unsent`. Nothing shows for what is at the office. */
  state: 'waiting' | 'failed' | 'discarding' | null | undefined;
}

export function SyncBadge({ state }: Props) {
  if (!state) return null;
  if (state === 'discarding') return <Tag icon="trash-outline" label={t('badge.discarding')} />;
  return state === 'failed' ? (
    <Tag tone="error" icon="alert-circle" label={t('badge.failed')} />
  ) : (
    <Tag tone="pending" icon="cloud-upload-outline" label={t('badge.waiting')} />
  );
}
