import { isOverruled, type ChargeLine, type Discount } from '@field-service/domain';
import type { SyncBadge } from '@field-service/sync';
import { ConflictNote } from '@/components/corrections/ConflictNote';
import { VoidReason } from '@/components/corrections/VoidReason';
import { Byline } from '@/components/job/Byline';
import { Text } from '@/components/ui';
import { wordsOf } from '@/i18n';

const t = wordsOf('money');

interface Props {
  row: ChargeLine | Discount;
  badge: SyncBadge | undefined;
  conflict: string | undefined;
  /** It is not void, but another row applies in its place. */
  isBeaten?: boolean;
}

/** Who made a row of the bill, and what has become of it. */
export function RowStory({ row, badge, conflict, isBeaten }: Props) {
  const hasLost = isOverruled(row) || (isBeaten && row.voidedAt === null);
  return (
    <>
      <Byline authorId={row.authorId} at={row.createdAt} badge={badge} />
      {hasLost && (
        <Text variant="caption" weight="semibold" tone="warning">
          {t('conflict.notApplied')}
        </Text>
      )}
      {!hasLost && row.voidReason ? <VoidReason reason={row.voidReason} /> : null}
      <ConflictNote words={conflict} />
    </>
  );
}
