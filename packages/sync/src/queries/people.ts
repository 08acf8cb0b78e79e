import type { Company, User } from '@field-service/domain';
import type { Query } from '../db/db';
import { ownCompany, ownRow, selectRows } from '../db/rows';

export interface People {
  company: Company;
  user: User;
  /** Everyone in the company, the user included, by id. */
  colleagues: Record<string, User>;
}

/** Topic: `people`. */
export const people: Query<People> = async (db) => {
  const [company, user, users] = await Promise.all([
    ownCompany(db),
    ownRow(db, 'users'),
    selectRows(db, 'users'),
  ]);
  return {
    company,
    user,
    colleagues: Object.fromEntries(users.map((user) => [user.id, user])),
  };
};
