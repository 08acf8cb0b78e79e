import { jobBill, type BillRecords } from '../money/bill';
import type { Statement, StatementLine } from '../records/statement';
import type { Job, Signature } from '../records/tables';
import { serialKey } from '../serials/lineSerials';
import { standingSignature } from './standing';

type Compared = Pick<Statement, 'item' | 'serial' | 'lines' | 'total'>;

export interface Differences {
  /** Lines that were signed for and no longer stand as they did, and those that stand instead. */
  gone: StatementLine[];
  added: StatementLine[];
  /** The serial that the job's own item was signed under, when it no longer has it. */
  lostSerial: string | null;
  /** Serials that were missing at the signing. They add to what was signed, and alter none of it. */
  filledIn: { description: string; serials: string[] }[];
}

const serialsOf = (line: StatementLine) => (line.of === 'goods' ? line.serials : []);
const ownSerials = ({ serial }: Compared) => (serial === null ? [] : [serial]);

function without(serials: readonly string[], others: readonly string[]): string[] {
  const keys = new Set(others.map(serialKey));
  return serials.filter((serial) => !keys.has(serialKey(serial)));
}

/** By what the customer reads, since a correction or a moving discount changes a line's id. */
const wordingOf = (line: StatementLine) =>
  JSON.stringify(line, ['of', 'code', 'description', 'quantity', 'percent', 'by', 'gross']);
const goodsOf = (line: StatementLine) => JSON.stringify(line, ['code', 'quantity']);

/** Pairs each signed line with a present one that is alike and still has its serials. */
function pairUp(
  signed: readonly StatementLine[],
  present: readonly StatementLine[],
  keyOf: (line: StatementLine) => string,
) {
  const unpaired = new Map(present.map((line) => [line, keyOf(line)]));
  const pairs = new Map<StatementLine, StatementLine>();
  // A line with no serials fits any that is alike, so those with the most choose first.
  for (const line of [...signed].sort((a, b) => serialsOf(b).length - serialsOf(a).length)) {
    const key = keyOf(line);
    const match = present.find(
      (each) =>
        unpaired.get(each) === key && without(serialsOf(line), serialsOf(each)).length === 0,
    );
    if (!match) continue;
    pairs.set(line, match);
    unpaired.delete(match);
  }
  return { pairs, gone: signed.filter((line) => !pairs.has(line)), added: [...unpaired.keys()] };
}

const lostSerialOf = (signed: Compared, present: Compared) =>
  without(ownSerials(signed), ownSerials(present))[0] ?? null;

export function differences(signed: Compared, present: Compared): Differences {
  const { pairs, gone, added } = pairUp(signed.lines, present.lines, wordingOf);
  const ofLines = [...pairs].flatMap(([was, now]) =>
    now.of === 'goods'
      ? { description: now.description, serials: without(now.serials, serialsOf(was)) }
      : [],
  );
  const ofItem = { description: present.item, serials: signed.serial ? [] : ownSerials(present) };
  const filledIn = [ofItem, ...ofLines].filter(({ serials }) => serials.length > 0);
  return { gone, added, lostSerial: lostSerialOf(signed, present), filledIn };
}

function haveGoodsChanged(signed: Compared, present: Compared): boolean {
  const goods = ({ lines }: Compared) => lines.filter(({ of }) => of === 'goods');
  const { gone, added } = pairUp(goods(signed), goods(present), goodsOf);
  return gone.length > 0 || added.length > 0 || lostSerialOf(signed, present) !== null;
}

export interface SignedRecords extends BillRecords {
  job: Job;
  signatures: readonly Signature[];
}

export interface ChangeSinceSigning {
  signerName: string;
  signedTotal: number;
  total: number;
}

/** Null unless the goods or the total differ from those that the standing signature was given for. */
export function changeSinceSigning(records: SignedRecords): ChangeSinceSigning | null {
  const { job, signatures } = records;
  const signature = standingSignature(job, signatures);
  const signed = signature?.statement;
  if (!signed) return null;
  const { lines, total } = jobBill(records).customer;
  const present = { item: job.itemDescription, serial: job.serial, lines, total };
  // An estimate signed since then is the go-ahead for more work, so the total is free to move again.
  const hasGoAhead = signatures.some(
    ({ statement, signedAt }) => statement?.purpose === 'estimate' && signedAt > signature.signedAt,
  );
  if ((total === signed.total || hasGoAhead) && !haveGoodsChanged(signed, present)) return null;
  return { signerName: signature.signerName, signedTotal: signed.total, total };
}

/** Whether the customer has signed for the job as it now stands. */
export function isSignedAsItStands(records: SignedRecords): boolean {
  const signed = standingSignature(records.job, records.signatures)?.statement;
  return signed?.total === jobBill(records).customer.total && !changeSinceSigning(records);
}
