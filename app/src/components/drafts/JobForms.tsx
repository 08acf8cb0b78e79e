import type { JobDetail } from '@field-service/sync';
import { useState, type ReactNode } from 'react';
import { LineSheet } from '@/components/charges/LineSheet';
import { NoteSheet } from '@/components/notes/NoteSheet';
import { OpenForm } from '@/context/OpenForm';
import { ResumedDraft } from '@/context/ResumedDraft';
import { useDiscard } from '@/hooks/useDiscard';
import { useDraftKeeper } from '@/hooks/useDrafts';
import { readDraft, type JobForm } from './jobForm';

interface Props {
  detail: JobDetail;
  children: ReactNode;
}

interface Opened {
  form: JobForm;
  /** What was asked for, while a stored draft is open in its place. */
  fresh?: JobForm;
}

function toOpen(asked: JobForm, storedBody: unknown): Opened {
  if (storedBody === undefined) return { form: asked };
  const stored = readDraft(storedBody);
  // A draft that cannot be opened keeps its key, so that its words are not typed over.
  if (!stored) return { form: { ...asked, key: `${asked.key} ${asked.changeId}` } };
  return stored.changeId === asked.changeId ? { form: stored } : { form: stored, fresh: asked };
}

/** Holds the job's note or line sheet above its tabs, so that nothing beneath can close it. */
export function JobForms({ detail, children }: Props) {
  const jobId = detail.job.id;
  const keeper = useDraftKeeper(jobId);
  const discard = useDiscard();
  const [opened, setOpened] = useState<Opened | null>(null);
  const close = () => setOpened(null);

  async function open(asked: JobForm, refusedId: string | null = null) {
    const { key } = asked;
    if (refusedId && !(await discard(refusedId, { jobId, key, body: asked }))) return;
    setOpened(toOpen(asked, await keeper.storedUnder(key)));
  }
  const { form, fresh } = opened ?? {};
  const resumed = form &&
    fresh && {
      startAfresh: () => keeper.drop(form).then(() => setOpened({ form: fresh })),
      finish: () => setOpened({ form }),
    };
  return (
    <OpenForm value={open}>
      {children}
      <ResumedDraft key={form?.changeId} value={resumed ?? null}>
        {form?.form === 'note' && <NoteSheet jobId={jobId} initial={form} onClose={close} />}
        {form?.form === 'line' && <LineSheet detail={detail} initial={form} onClose={close} />}
      </ResumedDraft>
    </OpenForm>
  );
}
