import { stateOfLine } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { Banner, Button } from '@/components/ui';
import { wordsOf } from '@/i18n';
import type { EditLine, LineForm } from './lineForm';

const t = wordsOf('money', 'drafts');

interface Props {
  form: LineForm;
  detail: JobDetail;
  edit: EditLine;
}

/** The way on for a change to an estimate's line that has become a charge meanwhile. */
export function StaleQuote({ form, detail, edit }: Props) {
  const quoted = detail.estimateLines.find(({ id }) => id === form.replacesId);
  if (!quoted || stateOfLine(detail, quoted) !== 'accepted') return null;
  return (
    <Banner
      tone="warning"
      title={t('accepted')}
      action={
        <Button
          compact
          variant="text"
          label={t('addAsNew')}
          onPress={() => edit({ replacesId: null })}
        />
      }
    />
  );
}
