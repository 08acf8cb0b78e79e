import {
  awaitsFitting,
  chargeAwaiting,
  linesOfPart,
  liveVersion,
  possibleCharges,
} from '@field-service/domain';
import type { PartAssignment } from '@field-service/domain';
import type { JobDetail } from '@field-service/sync';
import { VoidSheet, type LinkedLine } from '@/components/corrections/VoidSheet';
import { wordsOf } from '@/i18n';

const t = wordsOf('money', 'parts');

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
  const { id, partId, qty, fittedAt, chargeId } = assignment;
  const agreed = fittedAt
    ? liveVersion(chargeId, detail.chargeLines)
    : chargeAwaiting(partId, detail)?.line;
  const hasAnother = detail.partAssignments.some(
    (each) => each.id !== id && each.partId === partId && awaitsFitting(each),
  );
  if (agreed) return [{ line: agreed, isLikely: agreed.quantity <= qty && !hasAnother }];
  if (fittedAt) return [];
  const candidates = possibleCharges({ code: partId, description }, detail);
  const namesake = candidates.find(
    (line) => line.description === description && line.quantity === qty,
  );
  return candidates.map((line) => ({
    line,
    isLikely: line === namesake && assignment.target === 'job',
  }));
}

export function RemovePartSheet({ onClose, ...part }: Props) {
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
