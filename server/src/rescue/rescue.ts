import { MAX_BATCH_ITEMS, Refusal, rescueSignature, type Company } from '@field-service/domain';
import { lineageOf } from '../accounts/lineage';
import { keepForDispatcher } from '../changes/acceptKept';
import type { Author, RawChange } from '../changes/arrival';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import { selectRecord } from '../storage/records';
import type { Schema } from '../storage/schema';
import { applyRescued } from './applyRescued';
import { attachImages, keepImages } from './images';
import { readRescueFile, type RescueFile } from './rescueFile';

const DOUBTS = {
  unsigned: 'This came in a file whose author cannot be verified.',
  lost: 'This came in a file from a phone that was signed out as lost.',
};

export interface RescueOutcome {
  username: string;
  /** Why the work was kept for a dispatcher rather than applied. */
  doubt: string | null;
  applied: number;
  repeated: number;
  held: number;
  refusals: string[];
  images: number;
  imagesMissing: number;
}

async function authorOf(db: Db, company: Company, { work }: RescueFile): Promise<Author> {
  if (work.companyId !== company.id) {
    throw new Refusal(
      'invalid',
      `The file belongs to the company ${JSON.stringify(work.companyCode)}, not to ${company.code}.`,
    );
  }
  if (work.lineage && work.lineage !== (await lineageOf(db, company.id))) {
    throw new Refusal(
      'invalid',
      'The file belongs to a company of the same code on another server.',
    );
  }
  const user = await selectRecord(db, company.id, 'users', work.userId);
  if (!user) {
    throw new Refusal(
      'not_found',
      `The file's author, ${JSON.stringify(work.username)}, is not a user. Import them first.`,
    );
  }
  return { companyId: company.id, userId: user.id, username: user.username, role: user.role };
}

/** The sign-in of the author's under which the file was signed, if there is one. */
async function signerOf({ query }: Db, { companyId, userId }: Author, file: RescueFile) {
  const signIns = await query
    .selectFrom('signIns')
    .selectAll()
    .where(({ and }) => and({ companyId, userId }))
    .execute();
  return signIns.find(
    ({ refreshHash }) => rescueSignature(refreshHash, file.workSha256) === file.signature,
  );
}

/** The office now has all that the phone held when it saved the file, unless it has said more since. */
async function noteEmptied(services: Services, signer: Schema['signIns'], savedAt: string) {
  const now = instantOf(services);
  const heardAt = savedAt < now ? savedAt : now;
  await services.storage.write(async ({ query }) => {
    const device = query
      .updateTable('devices')
      .where('companyId', '=', signer.companyId)
      .where('id', '=', signer.deviceId ?? '');
    await device.set({ rescuedAt: heardAt, awaitedSince: null }).execute();
    await device
      .set({ lastHeardAt: heardAt, waiting: 0, oldestWaitingAt: null })
      .where('lastHeardAt', '<=', heardAt)
      .execute();
  });
}

async function takeBatch(
  services: Services,
  author: Author,
  changes: RawChange[],
  outcome: RescueOutcome,
) {
  if (outcome.doubt) {
    const held = await keepForDispatcher(services, author, changes, outcome.doubt);
    outcome.held += held.length;
    outcome.repeated += changes.length - held.length;
    return;
  }
  const results = await applyRescued(services, author, changes);
  outcome.repeated += changes.length - results.length;
  for (const result of results) {
    if (result.outcome !== 'refused') outcome.applied++;
    else if (result.error.code === 'held') outcome.held++;
    else outcome.refusals.push(result.error.message);
  }
}

/** Takes a phone's file as its sync would have been taken, so doing it again changes nothing. */
export async function rescue(
  services: Services,
  company: Company,
  bytes: Buffer,
): Promise<RescueOutcome> {
  const file = readRescueFile(bytes);
  const { changes, savedAt } = file.work;
  const author = await services.storage.read((db) => authorOf(db, company, file));
  const signer = await services.storage.read((db) => signerOf(db, author, file));
  const isVerified = signer !== undefined && !signer.lost;
  const outcome: RescueOutcome = {
    username: author.username,
    doubt: isVerified ? null : DOUBTS[signer ? 'lost' : 'unsigned'],
    applied: 0,
    repeated: 0,
    held: 0,
    refusals: [],
    images: 0,
    imagesMissing: 0,
  };
  await keepImages(services, file);
  for (let start = 0; start < changes.length; start += MAX_BATCH_ITEMS) {
    await takeBatch(services, author, changes.slice(start, start + MAX_BATCH_ITEMS), outcome);
  }
  if (isVerified) await noteEmptied(services, signer, savedAt);
  return { ...outcome, ...(await attachImages(services, company.id, changes)) };
}
