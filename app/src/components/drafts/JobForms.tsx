import type { JobDetail } from '@field-service/sync';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LineSheet } from '@/components/charges/LineSheet';
import { NoteSheet } from '@/components/notes/NoteSheet';
import { useToast } from '@/components/ui';
import { OpenForm, type JobForm } from '@/context/OpenForm';
import { useDraftKeeper } from '@/hooks/useDrafts';

interface Props {
  detail: JobDetail;
  children: ReactNode;
}

/** Holds the job's note or line sheet above its tabs, so that nothing beneath can close it. */
export function JobForms({ detail, children }: Props) {
  const { t } = useTranslation('job');
  const jobId = detail.job.id;
  const keeper = useDraftKeeper(jobId);
  const toast = useToast();
  const [form, setForm] = useState<JobForm | null>(null);
  const close = () => setForm(null);

  const open = useCallback(
    async (fresh: JobForm, refusedId: string | null = null) => {
      try {
        if (refusedId) await keeper.reopen(refusedId, fresh);
      } catch {
        return toast({ tone: 'error', message: t('corrections.tooLate') });
      }
      setForm(await keeper.resume(fresh));
    },
    [keeper, t, toast],
  );
  return (
    <OpenForm value={open}>
      {children}
      {form?.form === 'note' && <NoteSheet jobId={jobId} initial={form} onClose={close} />}
      {form?.form === 'line' && <LineSheet detail={detail} initial={form} onClose={close} />}
    </OpenForm>
  );
}
