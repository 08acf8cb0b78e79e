import type { Visit } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { ConflictNote } from '@/components/corrections/ConflictNote';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button, LedgerRow, SectionCard } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { lengthWords } from '@/utils/wordBillEntry';
import { authorName } from '@/utils/wordEntry';
import { VisitSheet } from './VisitSheet';

const t = wordsOf('money', 'visits');

interface Props {
  detail: JobDetail;
  visits: readonly Visit[];
  conflicts: Record<string, string>;
}

export function VisitsCard({ detail: { job, badges }, visits, conflicts }: Props) {
  const { colleagues } = useAccount();
  const { formatSlot, formatWhen } = useDates();
  const [opened, setOpened] = useState<{ visit: Visit | null } | null>(null);
  return (
    <SectionCard title={t('title')} icon="time-outline" tone="onSite">
      {visits.map((visit) => {
        const { id, startedAt, endedAt, timeId } = visit;
        return (
          <LedgerRow
            key={id}
            testID="visit-row"
            icon="create-outline"
            tone={visit.isDoubtful ? 'warning' : 'neutral'}
            title={authorName(visit.userId, colleagues)}
            subtitle={
              endedAt
                ? formatSlot(startedAt, endedAt)
                : t('goingOn', { from: formatWhen(startedAt) })
            }
            amount={lengthWords(visit.lengthMs)}
            badge={timeId !== null && <SyncBadge state={badges[timeId]?.state} />}
            onPress={() => setOpened({ visit })}
          >
            {conflicts[id] ? <ConflictNote words={conflicts[id]} /> : null}
          </LedgerRow>
        );
      })}
      <Button
        compact
        variant="text"
        icon="add"
        label={t('add')}
        onPress={() => setOpened({ visit: null })}
      />
      {opened && <VisitSheet job={job} visit={opened.visit} onClose={() => setOpened(null)} />}
    </SectionCard>
  );
}
