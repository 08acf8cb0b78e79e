import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';

export function NewTag() {
  const { t } = useTranslation('notes');
  return <Tag tone="warning" label={t('new')} />;
}
