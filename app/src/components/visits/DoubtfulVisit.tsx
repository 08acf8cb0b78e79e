import type { Job, Visit } from '@field-service/domain';
import { useState } from 'react';
import { Banner, Button } from '@/components/ui';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { lengthWords } from '@/utils/wordBillEntry';
import { VisitSheet } from './VisitSheet';

const t = wordsOf('money', 'visits');

/** Asks when a visit ended, if the clock has one that is too long to be true. */
export function DoubtfulVisit({ job, visits }: { job: Job; visits: readonly Visit[] }) {
  const { formatMoment } = useDates();
  const [opened, setOpened] = useState<Visit | null>(null);
  const visit = visits.find(({ isDoubtful }) => isDoubtful);
  return (
    <>
      {visit && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('doubt')}
          message={t('doubtHint', {
            from: formatMoment(visit.startedAt),
            length: lengthWords(visit.lengthMs),
          })}
          action={
            <Button compact variant="text" label={t('setEnd')} onPress={() => setOpened(visit)} />
          }
        />
      )}
      {opened && <VisitSheet job={job} visit={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
