import type { JobDetail } from '@field-service/sync';
import { DraftState } from '@/components/drafts/DraftState';
import { Button, Wrap } from '@/components/ui';
import { useSaveLine } from '@/hooks/useSaveLine';
import { wordsOf } from '@/i18n';
import { createStyles } from '@/theme';
import { LineFigures } from './LineFigures';
import { isForEstimate, type LineForm } from './lineForm';
import type { ReadLine } from './readLineForm';

const t = wordsOf('money');

interface Props {
  detail: JobDetail;
  form: LineForm;
  ready: ReadLine['ready'];
  isKept: boolean;
  /** Points out what is missing, and says whether the form can be saved. */
  check: () => boolean;
  onSaved: () => void;
  onAnother: () => void;
}

export function LineFooter({ detail, form, ready, isKept, check, onSaved, onAnother }: Props) {
  const { saveLine, failure } = useSaveLine(detail);
  const styles = useStyles();

  async function submit(then: () => void) {
    if (check() && ready && (await saveLine(form, ready))) then();
  }
  const mayGoOn = ready !== null && !form.replacesId && !form.source;
  return (
    <>
      <DraftState failure={failure} isKept={isKept} />
      {ready && <LineFigures detail={detail} line={ready.line} isEstimate={isForEstimate(form)} />}
      <Wrap>
        {mayGoOn && (
          <Button
            pill
            compact
            variant="outline"
            style={styles.button}
            label={t('line.another')}
            onPress={() => submit(onAnother)}
          />
        )}
        <Button
          pill
          compact={mayGoOn}
          style={styles.button}
          label={t(`line.save.${isForEstimate(form) ? 'estimate' : form.mode}`)}
          onPress={() => submit(onSaved)}
        />
      </Wrap>
    </>
  );
}

const useStyles = createStyles(() => ({ button: { flex: 1 } }));
