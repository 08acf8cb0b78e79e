import { doubtAbout, taxedAmount, type ChargeLine, type Intent } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import type { LineForm } from '@/components/charges/lineForm';
import { useConfirm } from '@/components/ui';
import { useFormIds } from './useFormIds';
import { useMoney } from './useMoney';
import { usePriceGuide } from './usePrices';
import { useSave } from './useSave';
import { useUndo } from './useUndo';

/** Saves a line form's lines together, after asking about any that looks like a slip. */
export function useSaveLines({ job, chargeLines }: JobDetail) {
  const { t } = useTranslation('money');
  const { save, failure } = useSave();
  const idOf = useFormIds();
  const dearest = usePriceGuide()?.dearest ?? 0;
  const confirm = useConfirm();
  const money = useMoney();
  const offerUndo = useUndo(job.id);

  async function isMeant(line: ChargeLine): Promise<boolean> {
    const doubt = doubtAbout(line, chargeLines, dearest);
    if (!doubt) return true;
    const words = { description: line.description, amount: money(taxedAmount(line).gross) };
    return confirm({
      title: t(`line.doubt.${doubt}`, words),
      message: t(`line.doubt.${doubt}Hint`, words),
      confirmLabel: t('line.doubt.confirm'),
      cancelLabel: t('line.doubt.back'),
    });
  }

  async function saveLines(form: LineForm, lines: readonly ChargeLine[]): Promise<boolean> {
    if (!lines[0] || !(await isMeant(lines[0]))) return false;
    const intents = lines.map((line, index): Intent => ({
      kind: 'addChargeLine',
      id: index === 0 ? form.changeId : idOf(`change ${index}`),
      entityId: index === 0 ? form.entityId : idOf(`line ${index}`),
      payload: { ...line, purchase: null, reason: line.replacesId && form.reason.trim() },
    }));
    if (!(await save(intents, { clearDraft: { jobId: job.id, key: form.key } }))) return false;
    // Voiding a replacement would not bring the original back, so a correction has no Undo.
    offerUndo(
      t(`line.saved.${form.mode}`),
      'voidChargeLine',
      form.replacesId ? [] : intents.map(({ entityId }) => entityId),
    );
    return true;
  }
  return { saveLines, failure };
}
