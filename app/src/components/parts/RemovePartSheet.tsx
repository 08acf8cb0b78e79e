import { linesOfPart, liveVersion, possibleCharges } from '@field-service/domain';
import type { PartAssignment } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { useTranslation } from 'react-i18next';
import { VoidSheet, type LinkedLine } from '@/components/corrections/VoidSheet';

interface Props {
  detail: JobDetail;
  assignment: PartAssignment;
  description: string;
  onClose: () => void;
}

/** The charges that may be this part's, but that do not go with it by themselves. */
function doubtfulCharges({
  detail,
  assignment,
  description,
}: Omit<Props, 'onClose'>): LinkedLine[] {
  const claimed = liveVersion(assignment.chargeId, detail.chargeLines);
  if (assignment.fittedAt)
    return claimed ? [{ line: claimed, isLikely: claimed.partId === null }] : [];
  const candidates = possibleCharges({ code: assignment.partId, description }, detail);
  const namesake = candidates.find(
    (line) => line.description === description && line.quantity === assignment.qty,
  );
  return candidates.map((line) => ({
    line,
    isLikely: line === namesake && assignment.target === 'job',
  }));
}

export function RemovePartSheet({ onClose, ...part }: Props) {
  const { t } = useTranslation('money', { keyPrefix: 'parts' });
  const { detail, assignment, description } = part;
  const seenLineIds = linesOfPart(assignment, detail.chargeLines).map(({ id }) => id);
  return (
    <VoidSheet
      title={t('removeTitle', { description })}
      message={t(assignment.fittedAt ? 'removeHint' : 'removeUnlinkedHint')}
      action={t('remove')}
      choices={t('removeReasons', { returnObjects: true })}
      linked={doubtfulCharges(part)}
      toIntent={(id, reason) => ({
        kind: 'removePart',
        id,
        entityId: assignment.id,
        payload: { jobId: assignment.jobId, partId: assignment.partId, reason, seenLineIds },
      })}
      onClose={onClose}
    />
  );
}
