import { Tag } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('notes');

export function NewTag() {
  return <Tag tone="warning" label={t('new')} />;
}
