import type { JobDetail } from '@field-service/sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ReasonPicker } from '@/components/corrections/ReasonPicker';
import { DraftFooter } from '@/components/drafts/DraftFooter';
import { Button, Segments, Sheet, Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDraftForm } from '@/hooks/useDrafts';
import { useSaveLines } from '@/hooks/useSaveLines';
import { LineChoices } from './LineChoices';
import { LineFields } from './LineFields';
import { LineFigures } from './LineFigures';
import type { LineForm } from './lineForm';
import { LineOptions } from './LineOptions';
import { taxWords } from './lineWords';
import { readLineForm } from './readLineForm';

const MODES = ['charge', 'cost', 'discount'] as const;
const isBlank = ({ description, price }: LineForm) => !description.trim() && !price.trim();

interface Props {
  detail: JobDetail;
  initial: LineForm;
  onClose: () => void;
}

/** The one sheet for charges, costs and discounts, new or corrected. */
export function LineSheet({ detail, initial, onClose }: Props) {
  const { t } = useTranslation(['money', 'job']);
  const { currency } = useAccount().company;
  const { form, edit, isKept } = useDraftForm(detail.job.id, initial, isBlank);
  const { saveLines, failure } = useSaveLines(detail);
  const [checked, setChecked] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const { mode, replacesId } = form;
  const read = readLineForm(form, detail, currency);

  async function submit() {
    setChecked(true);
    if (read.quantity === null) setUnfolded(true);
    const isComplete = form.description.trim() && (!replacesId || form.reason.trim());
    if (isComplete && (await saveLines(form, read.lines))) onClose();
  }
  function pick(filled: Partial<LineForm>) {
    Keyboard.dismiss();
    edit(filled);
  }
  const folded = [
    read.quantity !== 1 && `× ${form.quantity}`,
    mode !== 'cost' && !(mode === 'discount' && form.isPercent) && taxWords(form),
    mode !== 'cost' && t(`billTo.${form.billTo}`),
  ];
  const footer = (
    <DraftFooter failure={failure} isKept={isKept} label={t(`line.save.${mode}`)} onSave={submit}>
      {read.lines.length > 0 && <LineFigures detail={detail} lines={read.lines} />}
    </DraftFooter>
  );
  return (
    <Sheet
      layout="tall"
      title={t(replacesId ? 'line.correctTitle' : 'job:addLine')}
      onClose={onClose}
      footer={footer}
    >
      <Segments
        label={t('kind.label')}
        options={MODES.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={mode}
        onChange={(value) => edit({ mode: value })}
      />
      <LineFields form={form} read={read} checked={checked} edit={edit} />
      {replacesId ? (
        <ReasonPicker
          choices={t('job:corrections.reasons.line', { returnObjects: true })}
          value={form.reason}
          onChange={(reason) => edit({ reason })}
          checked={checked}
        />
      ) : null}
      <Wrap spread>
        <Text variant="caption" color="muted">
          {folded.filter(Boolean).join(' · ')}
        </Text>
        <Button
          compact
          variant="text"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={t(unfolded ? 'line.fewer' : 'line.more')}
          onPress={() => setUnfolded(!unfolded)}
        />
      </Wrap>
      {unfolded && <LineOptions form={form} quantity={read.quantity} edit={edit} />}
      {mode !== 'discount' && !form.price.trim() && (
        <LineChoices detail={detail} kind={mode} typed={form.description} onPick={pick} />
      )}
    </Sheet>
  );
}
