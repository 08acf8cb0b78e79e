import { pence } from '@field-service/server/testing';
import assert from 'node:assert/strict';

/** One kind of export, kept up as the integration guide says: by cursor, and afresh after a restore. */
class Book {
  rows = [];
  #cursor = undefined;

  constructor(kind) {
    this.kind = kind;
  }

  async update({ office }) {
    try {
      const { rows, cursor } = await office.export(this.kind, { cursor: this.#cursor });
      this.rows.push(...rows);
      this.#cursor = cursor;
    } catch (error) {
      if (error.code !== 'server_restored') throw error;
      [this.rows, this.#cursor] = [[], undefined];
      await this.update({ office });
    }
  }

  /** What its rows come to for one record. */
  sumFor(recordId, column) {
    const own = this.rows.filter((row) => row.recordId === recordId);
    return pence(own, column);
  }

  /** How many times over a record stands in it. */
  countOf(recordId) {
    const own = this.rows.filter((row) => row.recordId === recordId);
    return own.reduce((count, { action }) => count + (action === 'void' ? -1 : 1), 0);
  }
}

async function updateBooks(backOffice) {
  const books = (backOffice.exported ??= {
    charges: new Book('charges'),
    payments: new Book('payments'),
  });
  for (const book of Object.values(books)) await book.update(backOffice.world);
  return books;
}

/** The books hold each of the field's live lines and payments once, and nothing else. */
async function check({ backOffice }, { server }) {
  const { charges, payments } = await updateBooks(backOffice);
  for (const { kind, rows } of [charges, payments]) {
    assert.equal(
      new Set(rows.map(({ id }) => id)).size,
      rows.length,
      `An id repeats in the ${kind}`,
    );
  }
  for (const { id, amount, takenBy, voidedAt } of server.payments) {
    if (takenBy === null) continue;
    assert.equal(
      payments.sumFor(id, 'amount'),
      voidedAt ? 0 : amount,
      `The books misstate payment ${id}`,
    );
  }
  for (const { id, authorId, discountId, voidedAt } of server.chargeLines) {
    if (authorId === null && discountId === null) continue;
    assert.equal(charges.countOf(id), voidedAt ? 0 : 1, `The books misstate line ${id}`);
  }
}

/** However the office names a payment that the server has, importing it must add nothing. */
async function bookBack(backOffice) {
  const { random, office } = backOffice;
  const { payments } = await updateBooks(backOffice);
  const row = random.pick(payments.rows.filter(({ action }) => action === 'add'));
  if (!row) return;
  const ref = random.pick([row.id, row.id.toUpperCase(), row.recordId.toUpperCase()]);
  const booked = { ref, amount: pence([row], 'amount'), method: row.method };
  await office.import({ jobs: [{ number: row.jobNumber, payments: [booked] }] });
}

export const books = {
  officeWork: {
    exportToBooks: { weight: 8, act: updateBooks },
    bookBack: { weight: 4, act: bookBack },
  },
  check,
};
