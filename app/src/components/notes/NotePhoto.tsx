import type { HistoryEntry } from '@field-service/domain';
import { AttachedPhoto } from '@/components/photos/AttachedPhoto';
import { i18n } from '@/i18n';

export function NotePhoto({ jobId, subjectId }: Pick<HistoryEntry, 'jobId' | 'subjectId'>) {
  if (subjectId === null) return null;
  return <AttachedPhoto jobId={jobId} attachmentId={subjectId} name={i18n.t('notes:photoName')} />;
}
