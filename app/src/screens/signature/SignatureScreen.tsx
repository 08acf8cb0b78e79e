import { MAX_LABEL_CHARS } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JobGate } from '@/components/job/JobGate';
import { SigningArea } from '@/components/signature/SigningArea';
import { NotSaved } from '@/components/sync/NotSaved';
import { Button, Field, Header, Screen, useConfirm, useToast, Wrap } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSaveSignature } from '@/hooks/useSaveSignature';
import type { RootParams } from '@/navigation/routes';
import type { Pad } from '@/platform/SignaturePad';
import { createStyles } from '@/theme';
import { jobTitle } from '@/utils/jobTitle';

export function SignatureScreen({ route }: NativeStackScreenProps<RootParams, 'Signature'>) {
  return (
    <JobGate jobId={route.params.jobId}>{(detail) => <SignatureForm detail={detail} />}</JobGate>
  );
}

function SignatureForm({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation('signature');
  const confirm = useConfirm();
  const toast = useToast();
  const styles = useStyles();
  const { saveSignature, failure } = useSaveSignature(detail);
  const pad = useRef<Pad>(null);
  const [name, setName] = useState('');
  const [checked, setChecked] = useState(false);
  const [inked, setInked] = useState(false);
  const [padProblem, setPadProblem] = useState<'blank' | 'unreadable' | null>(null);
  const leave = useLeaveGuard(inked);

  async function accept() {
    setChecked(true);
    const image = await pad.current?.read().catch(() => undefined);
    if (!image) return setPadProblem(image === null ? 'blank' : 'unreadable');
    const outcome = name.trim() !== '' && (await saveSignature(name.trim(), image));
    if (!outcome) return;
    leave();
    if (outcome.missing.length === 0)
      return toast({ message: t(outcome.delivered ? 'delivered' : 'saved') });
    void confirm({
      title: t('serialsMissing.title'),
      message: t('serialsMissing.message'),
      items: outcome.missing.map(({ count, productCode: code, description }) =>
        t('serialsMissing.line', { count, code, description }),
      ),
      cancelLabel: null,
    });
  }

  function markPad(hasInk: boolean) {
    if (!hasInk) pad.current?.clear();
    setInked(hasInk);
    setPadProblem(null);
  }

  return (
    <Screen
      layout="fill"
      header={<Header title={t('title')} subtitle={jobTitle(detail.job)} />}
      footer={
        <>
          <NotSaved failure={failure} />
          <Wrap>
            <Button
              pill
              variant="outline"
              label={t('clear')}
              onPress={() => markPad(false)}
              style={styles.button}
            />
            <Button
              pill
              icon="checkmark"
              label={t('accept')}
              onPress={accept}
              style={styles.button}
            />
          </Wrap>
        </>
      }
    >
      <View style={styles.form}>
        <Field
          label={t('signer')}
          value={name}
          onChangeText={setName}
          error={checked && name.trim() === '' ? t('nameMissing') : null}
          maxLength={MAX_LABEL_CHARS}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <SigningArea ref={pad} error={padProblem && t(padProblem)} onStroke={() => markPad(true)} />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ space }) => ({
  form: { flex: 1, gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.sm },
  button: { flexGrow: 1 },
}));
