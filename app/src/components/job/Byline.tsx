import type { SyncBadge as Badge } from '@field-service/sync';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Text, Wrap } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useDates } from '@/context/DatesProvider';
import { wordsOf } from '@/i18n';
import { authorName } from '@/utils/wordEntry';

const t = wordsOf('job');

interface Props {
  authorId: string | null;
  at: string;
  badge: Badge | undefined;
}

/** Who made a row and when, and whether the office has it yet. */
export function Byline({ authorId, at, badge }: Props) {
  const { formatMoment } = useDates();
  const { colleagues } = useAccount();
  return (
    <Wrap spread>
      <Text variant="caption" color="muted">
        {t('byAt', { author: authorName(authorId, colleagues), time: formatMoment(at) })}
      </Text>
      <SyncBadge state={badge?.state} />
    </Wrap>
  );
}
