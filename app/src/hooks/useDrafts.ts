import { jobDrafts, type Draft, type Session } from '@field-service/sync';
import { useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import { newId } from '@/api/engine';
import { useSession } from '@/context/SessionProvider';
import { useLocalQuery } from './useLocalQuery';

/** A form that is kept as a draft. Its ids are part of it, so however often it is resumed it saves once. */
export const draftFields = z.object({
  form: z.enum(['note', 'line']),
  /** A job has one draft of a new note or line, and one for each row that is being corrected. */
  key: z.string(),
  changeId: z.string(),
  entityId: z.string(),
  replacesId: z.string().nullable(),
  reason: z.string(),
});
export type DraftForm = z.output<typeof draftFields>;

export function startForm<Form extends DraftForm['form']>(form: Form, about?: string) {
  const key = about ? `${form} ${about}` : form;
  return { form, key, changeId: newId(), entityId: newId(), replacesId: null, reason: '' };
}

/** As they are stored: `readDraft` checks one before it is opened. */
export function useJobDrafts(jobId: string): Draft[] {
  return useLocalQuery(['drafts', jobId], jobDrafts(jobId), { topics: ['drafts'] }) ?? [];
}

export function useDraftKeeper(jobId: string) {
  const session = useSession();
  return useMemo(() => draftKeeper(session, jobId), [session, jobId]);
}

function draftKeeper(session: Session, jobId: string) {
  const toDraft = (form: DraftForm): Draft => ({ jobId, key: form.key, body: form });
  return {
    async storedUnder(key: string): Promise<unknown> {
      const drafts = await session.read(jobDrafts(jobId));
      return drafts.find((draft) => draft.key === key)?.body;
    },
    keep: (form: DraftForm) => session.saveDraft(toDraft(form), form.changeId),
    drop: ({ key }: { key: string }) => session.deleteDraft({ jobId, key }),
  };
}

/** Form state that goes to disk with every edit, so that not even a kill loses what was typed. */
export function useDraftForm<Form extends DraftForm>(
  jobId: string,
  initial: Form,
  isBlank: (form: Form) => boolean,
) {
  const keeper = useDraftKeeper(jobId);
  const [form, setForm] = useState(initial);
  const [isKept, setKept] = useState(true);
  const latest = useRef({ form: initial, stored: initial, writing: false });

  /** One write at a time, of the newest form: fast typing never queues up behind the disk. */
  async function flush() {
    const state = latest.current;
    if (state.writing) return;
    state.writing = true;
    while (state.stored !== state.form) {
      const next = (state.stored = state.form);
      const written = isBlank(next) ? keeper.drop(next) : keeper.keep(next);
      setKept(
        await written.then(
          () => true,
          () => false,
        ),
      );
    }
    state.writing = false;
  }

  function edit(patch: Partial<Form>) {
    latest.current.form = { ...latest.current.form, ...patch };
    setForm(latest.current.form);
    void flush();
  }
  return { form, edit, isKept };
}
