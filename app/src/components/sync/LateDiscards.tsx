import { lateDiscards } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useQueueRemedies } from '@/hooks/useQueueRemedies';
import { describeChange } from '@/utils/describeChange';

/** Discards that came after the change had applied. Each stays until the user has read it. */
export function LateDiscards() {
  const { t } = useTranslation('sync');
  const { currency } = useAccount().company;
  const { dismissLateDiscard } = useQueueRemedies();
  const items = useLocalQuery(['lateDiscards'], lateDiscards, { topics: ['notices'] });
  return items?.map((item) => {
    const { title } = describeChange(item, currency);
    return (
      <Banner
        key={item.intent.id}
        tone="warning"
        title={t('named', { action: t('discard.tooLate'), title })}
        message={t('discard.tooLateHint')}
        action={
          <Button
            compact
            variant="text"
            label={t('discard.understood')}
            aria-label={t('named', { action: t('discard.understood'), title })}
            onPress={() => dismissLateDiscard(item.intent.id)}
          />
        }
      />
    );
  });
}
