import { nextStatuses, type JobStatus } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { ReasonSheet } from '@/components/corrections/ReasonSheet';
import { StatusPill } from '@/components/job/StatusPill';
import { ActionTile, Button, Sheet, Text, Wrap } from '@/components/ui';
import { useStatusMove } from '@/hooks/useStatusMove';
import { wordsOf } from '@/i18n';

const t = wordsOf('fieldwork');

/** The next move appears under the same thumb, and a double tap must not make it too. */
const SECOND_TAP_MS = 500;

type Move = Exclude<JobStatus, 'scheduled' | 'cancelled'>;
const movesOf = ({ job }: JobDetail) => nextStatuses(job.type, job.status) as readonly Move[];

/** One wide button for the usual next move. */
export function NextStatusButton({ detail }: { detail: JobDetail }) {
  const moveTo = useStatusMove(detail);
  const [next] = movesOf(detail);
  const [settled] = useDebounce(next, SECOND_TAP_MS);
  if (!next || next === 'failed') return null;
  return (
    <Button
      variant="accent"
      disabled={next !== settled}
      label={t(`status.move.${next}`)}
      onPress={() => moveTo(next)}
    />
  );
}

/** Leads to every move that the job can make. */
export function ChangeStatusTile({ detail }: { detail: JobDetail }) {
  const moveTo = useStatusMove(detail);
  const [open, setOpen] = useState<'moves' | 'failed' | null>(null);
  const { job } = detail;
  const moves = movesOf(detail);
  const title = t(job.type === 'delivery' ? 'status.update' : 'status.change');
  const close = () => setOpen(null);

  function choose(move: Move) {
    setOpen(move === 'failed' ? 'failed' : null);
    if (move !== 'failed') void moveTo(move);
  }
  return (
    <>
      <ActionTile
        icon="swap-horizontal-outline"
        tone="onSite"
        label={title}
        onPress={() => setOpen('moves')}
      />
      {open === 'moves' && (
        <Sheet title={title} onClose={close}>
          <Wrap>
            <StatusPill status={job.status} />
          </Wrap>
          {moves.length === 0 && <Text color="muted">{t('status.finished')}</Text>}
          {moves.map((move, index) => (
            <Button
              key={move}
              variant={index === 0 ? 'primary' : 'outline'}
              label={t(`status.move.${move}`)}
              onPress={() => choose(move)}
            />
          ))}
        </Sheet>
      )}
      {open === 'failed' && (
        <ReasonSheet
          title={t('status.failTitle')}
          message={t('status.final')}
          action={t('status.move.failed')}
          choices={t(`status.failReasons.${job.type === 'delivery' ? 'delivery' : 'service'}`, {
            returnObjects: true,
          })}
          toIntent={(id, reason) => ({
            kind: 'setStatus',
            id,
            entityId: job.id,
            payload: { from: job.status, status: 'failed', reason },
          })}
          onClose={close}
        />
      )}
    </>
  );
}
