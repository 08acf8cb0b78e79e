import { derivedId } from '@field-service/domain';

/*
 * Estimates, serials and second attempts, worked out from what people did. All that this takes from
 * the product is how an accepted line's charge is named.
 */

const chargeId = ({ entityId }) => derivedId('estimate', entityId);
const ofKind = (applied, wanted) => applied.filter(({ kind }) => kind === wanted);

/** A charge for each accepted line. A newer version takes over from one that nobody has touched. */
export function estimateCharges(applied) {
  const lines = new Map(ofKind(applied, 'addEstimateLine').map((line) => [line.entityId, line]));
  const originOf = (line) =>
    line.payload.replacesId ? originOf(lines.get(line.payload.replacesId)) : line;
  const charges = new Map();
  const newestAccepted = new Map();
  const touched = new Set();
  for (const { kind, entityId, payload, by } of applied) {
    touched.add(kind === 'voidChargeLine' ? entityId : payload.replacesId);
    const accepted = kind === 'acceptEstimate' ? payload.statement.estimatedIds : [];
    for (const line of accepted.map((id) => lines.get(id)).filter((each) => !charges.has(each))) {
      const rival = newestAccepted.get(originOf(line));
      const isNewest = !rival || line.at + line.entityId > rival.at + rival.entityId;
      const stands =
        isNewest && !(rival && (charges.get(rival).isVoid || touched.has(chargeId(rival))));
      if (isNewest) newestAccepted.set(originOf(line), line);
      if (stands && rival) charges.get(rival).isVoid = true;
      const own = {
        id: chargeId(line),
        table: 'chargeLines',
        replacesId: null,
        by,
        isVoid: !stands,
      };
      charges.set(line, { ...line.payload, ...own });
    }
  }
  return [...charges.values()];
}

/** For a line that the office never changed: each unit's latest serial of this attempt. */
export function latestSerials({ id, qty }, reopenedAt, applied) {
  const serials = Array(qty).fill('');
  const entered = ofKind(applied, 'setLineSerials')
    .filter(({ entityId, at }) => entityId === id && at > (reopenedAt ?? ''))
    .sort((a, b) => Number(a.at + a.by > b.at + b.by) - Number(a.at + a.by < b.at + b.by));
  for (const { unit, serial } of entered.flatMap(({ payload }) => payload.serials))
    serials[unit] = serial;
  return serials;
}

/**
 * A new slot after a failure is the office saying Scheduled. It counts when the server has both, so
 * which of a job's slots did depends on the order of arrival: this gives the job under each.
 */
export function rebookedVersions(job, applied) {
  const failures = ofKind(applied, 'setStatus').filter(
    ({ entityId, payload }) => entityId === job.id && payload.status === 'failed',
  );
  return job.rebookings
    .filter(({ at }) => at > (job.statusAt ?? ''))
    .filter((slot) => failures.some(({ at }) => slot.at > at && slot.start > at))
    .map(({ at }) => ({ ...job, status: 'scheduled', statusAt: at }));
}

/** What the model needs to know of how the office's record of a job came to be as it is. */
export function pastOf(earlier, { scheduledStart: start, lines }, at) {
  if (!earlier) return { rebookings: [], haveLinesChanged: false };
  const slots = start === earlier.scheduledStart ? [] : [{ at, start }];
  return {
    rebookings: [...earlier.rebookings, ...slots],
    haveLinesChanged: earlier.haveLinesChanged || lines !== earlier.lines,
  };
}
