/**
 * Every change that anybody tried to save, and what they were told of it. An entry's `state` is
 * `saving`, then `saved` or `notSaved`; and perhaps `discarding`, then `discarded` or `saved` again.
 */
export class Ledger {
  entries = new Map();

  open(intents, phone) {
    return intents.map((intent) => {
      const entry = { ...intent, phone, state: 'saving', order: this.entries.size, lastSentMs: 0 };
      this.entries.set(intent.id, entry);
      return entry;
    });
  }

  of(phone, ...states) {
    return [...this.entries.values()].filter(
      (entry) => entry.phone === phone && states.includes(entry.state),
    );
  }

  /** Listens at the server's door, so it knows what was taken even when the reply is lost. */
  overhear({ path, reply, sentMs, changes }) {
    if (path !== '/sync/changes' || reply.status !== 200) return;
    for (const { id, earlier } of changes) if (earlier) this.entries.get(id).earlier = earlier;
    for (const { id, outcome, error } of JSON.parse(reply.body).results) {
      const entry = this.entries.get(id);
      entry.waitedForRetry ||= ['invalid', 'forbidden'].includes(error?.code);
      if (outcome !== 'refused') {
        entry.wasTaken = true;
        // A copy that was overtaken by a later one can land after the phone has heard "refused".
        entry.wasTakenLate ||= sentMs < entry.lastSentMs;
      }
      entry.lastSentMs = Math.max(entry.lastSentMs, sentMs);
    }
  }

  noteRestore() {
    for (const entry of this.entries.values()) {
      entry.mayBeLost ||= entry.wasTaken;
      // The record of a Discard may go with the restore, while a copy is still on its way.
      entry.mayOutliveDiscard ||= entry.state === 'discarding';
    }
  }
}

export const jobIdOfEntry = ({ kind, entityId, payload }) =>
  payload.jobId ?? (['setStatus', 'setJobSerial'].includes(kind) ? entityId : null);

/** The table that each kind of change adds a row to. */
export const CREATES = {
  addNote: 'history',
  addChargeLine: 'chargeLines',
  addPayment: 'payments',
  addRefund: 'payments',
  addDiscount: 'discounts',
  addOrder: 'orders',
  assignPart: 'partAssignments',
  addAttachment: 'attachments',
  addSignature: 'signatures',
  acceptEstimate: 'estimateAnswers',
  declineEstimate: 'estimateAnswers',
};
