import {
  describeIssues,
  fields,
  isCurrency,
  Refusal,
  RowSet,
  toStoredRow,
  write,
} from '@field-service/domain';
import type { Company, User } from '@field-service/domain';
import { z } from 'zod';
import type { Services } from '../services';
import { beginCommit } from '../storage/commit';
import { officeIds, requireCompany, selectCompany, selectRecord } from '../storage/records';
import { companyRecord, officeKey, password } from './import/schemas';

const newCompany = z.object({
  ...companyRecord.shape,
  code: officeKey,
  name: fields.label,
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(isCurrency, 'must be an ISO 4217 code such as GBP'),
  taxRate: fields.taxRate,
  timeZone: companyRecord.shape.timeZone.unwrap(),
  dispatcher: officeKey,
  password,
});
export type NewCompany = z.input<typeof newCompany>;

/** Creates a company together with its first dispatcher. */
export async function createCompany(services: Services, input: NewCompany): Promise<Company> {
  const parsed = newCompany.safeParse(input);
  if (!parsed.success) throw new Refusal('invalid', describeIssues(parsed.error));
  const { dispatcher: username, password: secret, ...details } = parsed.data;
  const companyId = officeIds.company(details.code);
  const company: Company = {
    id: companyId,
    paymentsEnabled: true,
    pricesIncludeTax: false,
    markupPercent: 0,
    discountLimitPercent: null,
    addressLines: [],
    taxNumber: null,
    notePhrases: [],
    ...details,
    terms: null,
  };
  const userId = officeIds.user(company, username);
  const hash = await services.passwords.hash(secret);
  await services.storage.write(async (db) => {
    const { numInsertedOrUpdatedRows } = await db.query
      .insertInto('counters')
      .values({ companyId, version: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows)
      throw new Refusal('id_reused', `There is already a company ${company.code}.`);
    await db.upsert('company', [{ ...toStoredRow('company', company), version: 1 }], {
      key: ['id'],
      update: () => false,
    });
    const rows = new RowSet();
    const user = { id: userId, companyId, username, displayName: username };
    rows.put(write('users', { ...user, role: 'dispatcher', trackingEnabled: false, active: true }));
    await (await beginCommit(services, db, companyId)).save(rows);
    await db.query.insertInto('passwords').values({ companyId, userId, hash }).execute();
  });
  return company;
}

export function findCompany({ storage }: Services, code: string): Promise<Company | null> {
  return storage.read((db) => selectCompany(db, officeIds.company(code)));
}

export function findUser(
  { storage }: Services,
  companyId: string,
  username: string,
): Promise<User | null> {
  return storage.read(async (db) => {
    const id = officeIds.user(await requireCompany(db, companyId), username);
    return selectRecord(db, companyId, 'users', id);
  });
}
