import { lateDiscards } from '@field-service/sync';
import { Banner, Button } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useQueueRemedies } from '@/hooks/useQueueRemedies';
import { wordsOf } from '@/i18n';
import { describeChange } from '@/utils/describeChange';

const t = wordsOf('sync');

/** Discards that came after the change had applied. Each stays until the user has read it. */
export function LateDiscards() {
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
