import { liveVersion, mayVoid, subjectFacts } from '@field-service/domain';
import type { ChargeLine, Discount, HistoryEntry } from '@field-service/domain';
import { Banner, Button } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import type { DraftForm } from '@/hooks/useDrafts';
import { wordsOf } from '@/i18n';
import { valueWords } from '@/utils/wordBillEntry';
import { authorName } from '@/utils/wordEntry';

const t = wordsOf('money', 'drafts');

interface Props {
  form: DraftForm;
  rows: readonly (ChargeLine | Discount | HistoryEntry)[];
  edit: (patch: Pick<DraftForm, 'replacesId'>) => void;
}

/** The way on for a correction whose row has since been corrected or voided. */
export function StaleCorrection({ form: { replacesId, entityId }, rows, edit }: Props) {
  const { user, company, colleagues } = useAccount();
  const isStale = rows.some(({ id, voidedAt }) => id === replacesId && voidedAt !== null);
  const isSaved = rows.some(({ id }) => id === entityId);
  if (!isStale || isSaved) return null;

  const current = liveVersion(replacesId, rows);
  const next = current && mayVoid(user, current) ? current.id : null;
  const change = current && {
    name: authorName(current.authorId, colleagues),
    value: valueWords(subjectFacts(current), company.currency),
  };
  return (
    <Banner
      tone="warning"
      title={change ? t('changed', change) : t('voided')}
      action={
        <Button
          compact
          variant="text"
          label={t(next ? 'correctThat' : 'addAsNew')}
          onPress={() => edit({ replacesId: next })}
        />
      }
    />
  );
}
