import type { Draft } from '@field-service/sync';
import { Banner, Button, IconButton, useConfirm, Wrap } from '@/components/ui';
import { useOpenForm } from '@/context/OpenForm';
import { useDraftKeeper, useJobDrafts } from '@/hooks/useDrafts';
import { wordsOf } from '@/i18n';
import { draftWords, readDraft } from './jobForm';

const t = wordsOf(['job', 'money']);

const EXCERPT_CHARS = 60;

function excerptOf({ body }: Draft): string {
  const words = Array.from(draftWords(body));
  return words.slice(0, EXCERPT_CHARS).join('') + (words.length > EXCERPT_CHARS ? '…' : '');
}

export function DraftCards({ jobId }: { jobId: string }) {
  const drafts = useJobDrafts(jobId);
  const { drop } = useDraftKeeper(jobId);
  const open = useOpenForm();
  const confirm = useConfirm();

  async function discard(draft: Draft) {
    const isMeant = await confirm({
      title: t('drafts.discardTitle'),
      message: excerptOf(draft),
      destructive: true,
      confirmLabel: t('drafts.discard'),
      cancelLabel: t('drafts.keep'),
    });
    if (isMeant) await drop(draft);
  }
  return drafts.map((draft) => {
    const form = readDraft(draft.body);
    return (
      <Banner
        key={draft.key}
        testID="draft"
        tone="warning"
        icon="create-outline"
        title={form ? t(`drafts.${form.form}`) : t('money:drafts.unreadable')}
        message={form ? excerptOf(draft) : draftWords(draft.body)}
        action={
          <Wrap>
            {form && (
              <Button
                compact
                variant="text"
                label={t('drafts.resume')}
                onPress={() => open(form)}
              />
            )}
            <IconButton
              icon="trash-outline"
              label={t('drafts.discard')}
              onPress={() => void discard(draft)}
            />
          </Wrap>
        }
      />
    );
  });
}
