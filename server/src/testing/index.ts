import { randomBytes } from 'node:crypto';
import { buildServer } from '../buildServer';
import { acceptKept } from '../changes/acceptKept';
import { createCompany } from '../office/companies';
import { importRecords } from '../office/import/importRecords';
import { officeJob } from '../office/jobs';
import { openAttention } from '../office/attention';
import { allOpenItems, resolveItem } from '../office/attentionList';
import { exported } from './books';
import { BASICS, PASSWORD, START_MS } from './records';
import { restorableStorage } from './restorableStorage';

export { pence } from './books';
export * from './records';

/** The real server, with a clock that stands still unless one is handed in, and no slow hashing. */
export async function testServer({ storage = undefined, options = {}, ...overrides } = {}) {
  const clock = { nowMs: START_MS };
  const services = {
    storage: storage ?? (await restorableStorage()),
    now: () => clock.nowMs,
    randomBytes,
    passwords: {
      hash: async (text) => `plain:${text}`,
      verify: async (hash, text) => hash === `plain:${text}`,
    },
    pause: async () => {},
    ...overrides,
  };
  const app = await buildServer(services, options);
  return {
    app,
    clock,
    services,
    /** A company in pounds with 20% tax and `BASICS`, and its back office. */
    async addCompany(code = 'shop', details = {}) {
      const company = await createCompany(services, {
        code,
        name: 'Test Appliances',
        currency: 'GBP',
        taxRate: 20,
        timeZone: 'Europe/London',
        dispatcher: 'dispatcher',
        password: PASSWORD,
        ...details,
      });
      await importRecords(services, company.id, BASICS);
      return {
        company,
        services,
        export: (kind, options) => exported(services, company, kind, options),
        accept: (id) => acceptKept(services, company.id, id),
        resolve: (id) => resolveItem(services, { companyId: company.id, id }, null),
        import: (records) => importRecords(services, company.id, records),
        /** With the items about phones. */
        everyItem: () => allOpenItems(services, company.id),
        job: (number) => officeJob(services, company.id, number),
        attention: () => openAttention(services, company.id),
      };
    },
    async close() {
      await app.close();
      await services.storage.close();
    },
  };
}
