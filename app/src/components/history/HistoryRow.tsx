import type { HistoryEntry, HistoryKind } from '@field-service/domain';
import type { SyncBadge as Badge } from '@field-service/sync';
import { memo } from 'react';
import { RowMenu } from '@/components/corrections/RowMenu';
import { VoidReason } from '@/components/corrections/VoidReason';
import { NewTag } from '@/components/notes/NewTag';
import { noteToCorrect } from '@/components/notes/noteForm';
import { NotePhoto } from '@/components/notes/NotePhoto';
import { OpenSigned } from '@/components/signature/OpenSigned';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { LedgerRow, Tag, Wrap, type IconName } from '@/components/ui';
import { useAccount } from '@/context/AccountProvider';
import { useOpenForm } from '@/context/OpenForm';
import { wordsOf } from '@/i18n';
import type { Tone } from '@/theme';
import { formatTime } from '@/utils/dates';
import { authorName, wordEntry } from '@/utils/wordEntry';
import { FoldedText } from './FoldedText';

const t = wordsOf('job');

const LOOKS: Record<HistoryKind, { icon: IconName; tone: Tone }> = {
  note: { icon: 'chatbox-ellipses-outline', tone: 'info' },
  status: { icon: 'navigate-outline', tone: 'onSite' },
  charge: { icon: 'pricetag-outline', tone: 'primary' },
  discount: { icon: 'gift-outline', tone: 'primary' },
  visit: { icon: 'time-outline', tone: 'onSite' },
  cost: { icon: 'cart-outline', tone: 'neutral' },
  payment: { icon: 'cash-outline', tone: 'success' },
  part: { icon: 'cog-outline', tone: 'primary' },
  photo: { icon: 'image-outline', tone: 'info' },
  signature: { icon: 'pencil-outline', tone: 'success' },
  estimate: { icon: 'reader-outline', tone: 'info' },
  claim: { icon: 'shield-checkmark-outline', tone: 'info' },
  serial: { icon: 'barcode-outline', tone: 'neutral' },
  void: { icon: 'ban-outline', tone: 'error' },
  conflict: { icon: 'git-compare-outline', tone: 'warning' },
};

interface Props {
  entry: HistoryEntry;
  badge: Badge | undefined;
  isNew: boolean;
}

/** A new entry shifts the rest along the list, which gives each of them a new object. */
const isSame = (a: Props, b: Props) => JSON.stringify(a) === JSON.stringify(b);

export const HistoryRow = memo(function HistoryRow({ entry, badge, isNew }: Props) {
  const { company, colleagues } = useAccount();
  const open = useOpenForm();
  const { title, body, amount } = wordEntry(entry, company.currency, colleagues);
  const isNote = entry.kind === 'note';
  const struck = entry.voidedAt !== null;
  const correct = (refusedId: string | null) =>
    void open(noteToCorrect(entry, refusedId !== null), refusedId);
  return (
    <LedgerRow
      testID="history-row"
      {...LOOKS[entry.kind]}
      title={title}
      subtitle={t('byAt', {
        author: authorName(entry.authorId, colleagues),
        time: formatTime(entry.createdAt),
      })}
      amount={amount ?? undefined}
      struck={struck}
      badge={isNew ? <NewTag /> : <SyncBadge state={badge?.state} />}
      trailing={
        isNote && <RowMenu of="note" row={entry} title={title} badge={badge} onCorrect={correct} />
      }
    >
      {body || struck ? (
        <>
          {body ? <FoldedText text={body} struck={struck} /> : null}
          {isNote && <NotePhoto {...entry} />}
          {isNote && entry.customerVisible && (
            <Wrap>
              <Tag tone="info" icon="eye-outline" label={t('history.customerSees')} />
            </Wrap>
          )}
          {entry.voidReason ? <VoidReason reason={entry.voidReason} /> : null}
        </>
      ) : (
        entry.kind === 'signature' && <OpenSigned entry={entry} />
      )}
    </LedgerRow>
  );
}, isSame);
