import { expect, it } from 'vitest';
import { customerEntries } from './customerEntries';
import { historyEntry } from './entries';

const occasion = { jobId: 'job', authorId: 'sam', at: '2027-01-12T09:00:00Z', currency: 'GBP' };
const photo = (id) => historyEntry(id, id, occasion, { kind: 'photo', detail: { caption: null } });

it("keeps an internal note's photo and the shop's claim reference from the customer", () => {
  const entries = [
    photo('plain'),
    photo('of note'),
    { ...photo('of note'), id: 'note', kind: 'note', detail: null, customerVisible: false },
    historyEntry('claim', 'job', occasion, { kind: 'claim', detail: { from: null, to: 'W-1' } }),
  ];

  expect(customerEntries(entries, { bill: { lines: [] }, payments: [] })).toEqual([photo('plain')]);
});
