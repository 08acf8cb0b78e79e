import type { JobDetail } from '@field-service/sync';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { JobGate } from '@/components/job/JobGate';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Field, Header, ListHeading, Screen, Text, useToast } from '@/components/ui';
import { useFormIds } from '@/hooks/useFormIds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSave } from '@/hooks/useSave';
import type { RootParams } from '@/navigation/routes';
import { jobTitle } from '@/utils/jobTitle';
import { changedSlots, serialErrors, serialIntents, slotsOf, type Typed } from './serialSlots';

export function SerialEntryScreen({ route }: NativeStackScreenProps<RootParams, 'SerialEntry'>) {
  return <JobGate jobId={route.params.jobId}>{(detail) => <SerialForm detail={detail} />}</JobGate>;
}

function SerialForm({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation('fieldwork');
  const idOf = useFormIds();
  const { save, failure } = useSave();
  const toast = useToast();
  const inputs = useRef<(TextInput | null)[]>([]);
  const [typed, setTyped] = useState<Typed>({});
  // A serial that is still being typed is too short, which is no error yet.
  const [typingIn, setTypingIn] = useState<string | null>(null);
  const { job } = detail;
  const slots = slotsOf(detail);
  const errors = serialErrors(slots, typed);
  const leave = useLeaveGuard(changedSlots(slots, typed).length > 0);

  async function submit() {
    setTypingIn(null);
    const firstBad = slots.findIndex(({ key }) => key in errors);
    if (firstBad >= 0) return inputs.current[firstBad]?.focus();
    const intents = serialIntents(job.id, slots, typed, idOf);
    if (!(await save(intents))) return;
    if (intents.length > 0) toast({ message: t('serials.saved') });
    leave();
  }
  function moveOn(index: number) {
    setTypingIn(null);
    inputs.current[index + 1]?.focus();
  }
  const footer = (
    <>
      <NotSaved failure={failure} />
      <Button pill label={t('serials.save')} onPress={submit} />
    </>
  );
  return (
    <Screen header={<Header title={t('serials.title')} subtitle={jobTitle(job)} />} footer={footer}>
      <Text color="muted">{t(slots.length > 0 ? 'serials.hint' : 'serials.none')}</Text>
      {slots.map(({ key, line, unit, saved }, index) => (
        <Fragment key={key}>
          {unit === 0 && (
            <ListHeading
              flush
              title={line?.description ?? job.itemDescription}
              hint={line?.serialRequired === false ? t('serials.optional') : undefined}
            />
          )}
          <Field
            ref={(input) => void (inputs.current[index] = input)}
            label={
              line
                ? t('serials.unit', { unit: unit + 1, qty: line.qty, code: line.productCode })
                : t('serials.own')
            }
            value={typed[key] ?? saved}
            onChangeText={(text) => {
              setTypingIn(key);
              setTyped((earlier) => ({ ...earlier, [key]: text }));
            }}
            error={typingIn === key ? null : errors[key]}
            autoFocus={index === slots.findIndex((slot) => slot.saved === '')}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={() => moveOn(index)}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
