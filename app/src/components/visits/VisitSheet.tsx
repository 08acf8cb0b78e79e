import { lengthMs, type Job, type PayloadOf, type Visit } from '@field-service/domain';
import { useState } from 'react';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Field, IconButton, Sheet, Text, useConfirm, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { useFormIds } from '@/hooks/useFormIds';
import { useSave } from '@/hooks/useSave';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { addDays } from '@/utils/dates';
import { lengthWords } from '@/utils/wordBillEntry';
import { PersonChips } from './PersonChips';
import { readVisitForm, visitForm, type VisitForm } from './visitForm';

const t = wordsOf('money', 'visits');

interface Props {
  job: Job;
  /** Null to add one. */
  visit: Visit | null;
  onClose: () => void;
}

export function VisitSheet({ job, visit, onClose }: Props) {
  const { user } = useAccount();
  const { today, formatDay } = useDates();
  const { save, failure } = useSave();
  const confirm = useConfirm();
  const idOf = useFormIds();
  const styles = useStyles();
  const visitorId = user.role === 'dispatcher' ? job.assigneeId : user.id;
  const [form, setForm] = useState(
    visit ? visitForm(visit) : { userId: visitorId, day: today, start: '', end: '' },
  );
  // The record that the user saw. Should another arrive meanwhile, the two meet as a conflict.
  const [replacesId] = useState(visit?.timeId);
  const [checked, setChecked] = useState(false);
  const edit = (patch: Partial<VisitForm>) => setForm({ ...form, ...patch });
  const mayGoOn = visit?.endedAt === null && !visit.isDoubtful;
  const { times, startError, endError } = readVisitForm(form, mayGoOn);
  const length = times?.endedAt && lengthWords(lengthMs(times.startedAt, times.endedAt));

  async function record(terms: Pick<PayloadOf<'setVisit'>, 'startedAt' | 'endedAt' | 'removed'>) {
    const entityId = idOf('record');
    const payload = {
      jobId: job.id,
      visitId: visit?.id ?? entityId,
      userId: form.userId,
      replacesId,
      ...terms,
    };
    if (await save([{ kind: 'setVisit', id: idOf('change'), entityId, payload }])) onClose();
  }
  async function submit() {
    setChecked(true);
    if (times) await record(times);
  }
  async function remove({ startedAt }: Visit) {
    const question = {
      title: t('removeTitle'),
      message: t('removeHint'),
      confirmLabel: t('remove'),
    };
    if (await confirm({ ...question, destructive: true }))
      await record({ startedAt, endedAt: null, removed: true });
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button pill label={t('save')} onPress={submit} />
    </>
  );
  const timeField = { selectTextOnFocus: true, inputMode: 'decimal', style: styles.time } as const;
  return (
    <Sheet title={t(visit ? 'correctTitle' : 'add')} onClose={onClose} footer={footer}>
      <Wrap spread>
        <IconButton
          filled
          repeats
          icon="chevron-back"
          label={t('dayBefore')}
          onPress={() => edit({ day: addDays(form.day, -1) })}
        />
        <Text aria-live="polite" variant="subheading">
          {formatDay(form.day)}
        </Text>
        <IconButton
          filled
          repeats
          icon="chevron-forward"
          label={t('dayAfter')}
          disabled={form.day >= today}
          onPress={() => edit({ day: addDays(form.day, 1) })}
        />
      </Wrap>
      <Wrap style={styles.times}>
        <Field
          {...timeField}
          autoFocus={!visit}
          label={t('start')}
          value={form.start}
          onChangeText={(start) => edit({ start })}
          error={checked ? startError : null}
        />
        <Field
          {...timeField}
          autoFocus={visit?.isDoubtful}
          label={t('end')}
          value={form.end}
          onChangeText={(end) => edit({ end })}
          hint={length ?? t(mayGoOn ? 'stillThere' : 'timeHint')}
          error={checked ? endError : null}
        />
      </Wrap>
      <PersonChips
        likelyIds={[visitorId, job.assigneeId]}
        value={form.userId}
        onChange={(userId) => edit({ userId })}
      />
      {visit && (
        <Button compact variant="dangerText" label={t('remove')} onPress={() => remove(visit)} />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  times: { alignItems: 'flex-start' },
  time: { flexGrow: 1, flexBasis: 120 },
}));
