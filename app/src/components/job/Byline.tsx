import type { SyncMark as Mark } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { authorName } from '@/utils/wordEntry';

interface Props {
  authorId: string | null;
  at: string;
  mark: Mark | undefined;
}

/** Who made a row and when, and whether the office has it yet. */
export function Byline({ authorId, at, mark }: Props) {
  const { t } = useTranslation('job');
  const { formatMoment } = useDates();
  const { colleagues } = useAccount();
  return (
    <Wrap spread>
      <Text variant="caption" color="muted">
        {t('byAt', { author: authorName(authorId, colleagues), time: formatMoment(at) })}
      </Text>
      <SyncMark state={mark?.state} />
    </Wrap>
  );
}
