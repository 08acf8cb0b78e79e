import type { Company, User } from '@field-service/domain';
import type { Query } from '../store/db';
import { ownCompany, ownRow, selectRows } from '../store/rows';

export interface People {
  company: Company;
  user: User;
  /** Everyone in the company, the user included, by id. */
  colleagues: Record<string, User>;
}

/** Topic: `people`. */
export const people: Query<People> = async (db) => {
  const users = await selectRows(db, 'users');
  return {
    company: await ownCompany(db),
    user: await ownRow(db, 'users'),
    colleagues: Object.fromEntries(users.map((user) => [user.id, user])),
  };
};
