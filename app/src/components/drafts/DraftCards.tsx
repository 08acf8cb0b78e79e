import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, useConfirm, Wrap } from '@/components/ui';
import { useOpenForm, type JobForm } from '@/context/OpenForm';
import { useDraftKeeper, useJobDrafts } from '@/hooks/useDrafts';

const EXCERPT_CHARS = 60;

function excerptOf(form: JobForm): string {
  const words = Array.from(form.form === 'note' ? form.text : form.description || form.price);
  return words.slice(0, EXCERPT_CHARS).join('') + (words.length > EXCERPT_CHARS ? '…' : '');
}

export function DraftCards({ jobId }: { jobId: string }) {
  const { t } = useTranslation('job');
  const drafts = useJobDrafts<JobForm>(jobId);
  const { drop } = useDraftKeeper(jobId);
  const open = useOpenForm();
  const confirm = useConfirm();

  async function discard(form: JobForm) {
    const question = {
      title: t('drafts.discardTitle'),
      message: excerptOf(form),
      destructive: true,
    };
    if (
      await confirm({
        ...question,
        confirmLabel: t('drafts.discard'),
        cancelLabel: t('drafts.keep'),
      })
    )
      await drop(form);
  }
  return drafts.map((form) => (
    <Banner
      key={form.key}
      testID="draft"
      tone="warning"
      icon="create-outline"
      title={t(`drafts.${form.form}`)}
      message={excerptOf(form)}
      action={
        <Wrap>
          <Button compact variant="text" label={t('drafts.resume')} onPress={() => open(form)} />
          <IconButton
            icon="trash-outline"
            label={t('drafts.discard')}
            onPress={() => void discard(form)}
          />
        </Wrap>
      }
    />
  ));
}
