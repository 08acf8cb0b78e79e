import assert from 'node:assert/strict';
import Papa from 'papaparse';
import { exportFile } from '../../server/src/csv/exportFile';

const pence = (amount) => Math.round(Number(amount) * 100);

/** One kind of export, kept up as the integration guide says: by cursor, and afresh after a restore. */
class Book {
  rows = [];
  #cursor = undefined;

  constructor(kind) {
    this.kind = kind;
  }

  async update({ server, office }) {
    let csv = '';
    const request = { kind: this.kind, cursor: this.#cursor };
    try {
      this.#cursor = await exportFile(
        server.services,
        office.company,
        request,
        (text) => (csv += text),
      );
      this.rows.push(...Papa.parse(csv, { header: true, skipEmptyLines: true }).data);
    } catch (error) {
      if (error.code !== 'server_restored') throw error;
      [this.rows, this.#cursor] = [[], undefined];
      await this.update({ server, office });
    }
  }

  /** What its rows come to for one record. */
  sumFor(recordId, column) {
    const own = this.rows.filter((row) => row.recordId === recordId);
    return own.reduce((sum, row) => sum + pence(row[column]), 0);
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

export const books = { officeWork: { exportToBooks: { weight: 8, act: updateBooks } }, check };
