import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { Button, DetailRow } from '@/components/ui';
import { wordsOf } from '@/i18n';
import { ClaimRefSheet } from './ClaimRefSheet';

const t = wordsOf('notes', 'claim');

/** Shown only on a job that has a reference, or something to claim under warranty. */
export function ClaimRefRow({ detail: { job, chargeLines } }: { detail: JobDetail }) {
  const [isOpen, setOpen] = useState(false);
  const { claimRef } = job;
  if (!claimRef && ![job, ...chargeLines].some(({ billTo }) => billTo === 'warranty')) return null;
  const button = (
    <Button
      compact
      variant="text"
      icon={claimRef ? 'create-outline' : 'add'}
      label={claimRef ?? t('none')}
      aria-label={claimRef ? t('change', { claimRef }) : t('add')}
      onPress={() => setOpen(true)}
    />
  );
  return (
    <>
      <DetailRow label={t('label')} value={button} />
      {isOpen && <ClaimRefSheet job={job} onClose={() => setOpen(false)} />}
    </>
  );
}
