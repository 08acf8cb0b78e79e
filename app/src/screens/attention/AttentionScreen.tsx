import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionCard } from '@/components/attention/AttentionCard';
import { OfficeList } from '@/components/attention/OfficeList';
import { EmptyState, Segments } from '@/components/ui';
import { useAttentionItems, type AttentionList } from '@/hooks/useAttention';
import { useOpenAnyJob } from '@/hooks/useOpenAnyJob';

const LISTS: AttentionList[] = ['open', 'resolved'];

export function AttentionScreen() {
  const { t } = useTranslation('attention');
  const [list, setList] = useState<AttentionList>('open');
  const query = useAttentionItems(list);
  const openJob = useOpenAnyJob();
  const options = LISTS.map((value) => ({ value, label: t(`${value}.name`) }));
  return (
    <OfficeList
      title={t('title')}
      query={query}
      above={<Segments label={t('lists')} options={options} value={list} onChange={setList} />}
      empty={
        <EmptyState
          tone="completed"
          icon="checkmark-done"
          title={t(`${list}.empty`)}
          hint={t(`${list}.emptyHint`)}
        />
      }
      renderItem={(item) => (
        <AttentionCard item={item} resolved={list === 'resolved'} onOpenJob={openJob} />
      )}
    />
  );
}
