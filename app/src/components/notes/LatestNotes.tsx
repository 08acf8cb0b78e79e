import type { JobDetail } from '@field-service/sync';
import { FoldedText } from '@/components/history/FoldedText';
import { Byline } from '@/components/job/Byline';
import { Box, SectionCard, Text, Wrap } from '@/components/ui';
import { useReadOnLeaving } from '@/hooks/useNotes';
import { wordsOf } from '@/i18n';
import { NewTag } from './NewTag';
import { NotePhoto } from './NotePhoto';

const t = wordsOf('notes');

/** What the office and colleagues have lately written. Draws nothing if they have written nothing. */
export function LatestNotes({ detail }: { detail: JobDetail }) {
  useReadOnLeaving(detail);
  const { latest, unreadIds } = detail.notes;
  if (latest.length === 0) return null;
  const notShown = unreadIds.filter((id) => !latest.some((note) => note.id === id));
  return (
    <SectionCard
      testID="latest-notes"
      icon="chatbox-ellipses-outline"
      tone="info"
      title={t('latest')}
    >
      {latest.map((note) => (
        <Box key={note.id}>
          <FoldedText text={note.text} />
          <NotePhoto {...note} />
          <Wrap spread>
            <Byline authorId={note.authorId} at={note.createdAt} badge={undefined} />
            {unreadIds.includes(note.id) && <NewTag />}
          </Wrap>
        </Box>
      ))}
      {notShown.length > 0 && (
        <Text variant="label" tone="warning">
          {t('more', { count: notShown.length })}
        </Text>
      )}
    </SectionCard>
  );
}
