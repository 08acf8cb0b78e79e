import type { Company, Customer, Job } from '@field-service/domain';
import dayjs from 'dayjs';
import { i18n } from '@/i18n';
import { jobTitle } from '@/utils/jobTitle';
import { markup, type Markup } from './markup';
import { styleSheet, type PaperSize } from './paper';

export const t = i18n.getFixedT(null, 'print', 'page');

/** In full: "Today" would be wrong by tomorrow. */
export const printedMoment = (instant: string | number) => dayjs(instant).format(t('moment'));

export const paragraphs = (lines: readonly (string | null)[]) =>
  lines.filter(Boolean).map((line) => markup`<p>${line}</p>`);

interface Page {
  heading: string;
  company: Company;
  job: Job;
  customer: Customer | null;
  size: PaperSize;
  body: Markup;
}

/** What every printed page has: the shop, the job and its customer. */
export function jobPage({ heading, company, job, customer, size, body }: Page): string {
  const taxNumber = company.taxNumber && t('taxNumber', { number: company.taxNumber });
  const serial = job.serial && t('serial', { serials: job.serial });
  return markup`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${t('name', { document: heading, number: job.number })}</title>
        <style>${styleSheet(size)}</style>
      </head>
      <body>
        <header>
          <div>
            <p class="company">${company.name}</p>
            ${paragraphs([...company.addressLines, taxNumber])}
          </div>
          <div>
            <h1>${heading}</h1>
            ${paragraphs([jobTitle(job), t('issued', { moment: printedMoment(Date.now()) })])}
          </div>
        </header>
        <div class="parties">
          <div>
            <h2>${t('customer')}</h2>
            ${customer && paragraphs([customer.name, ...customer.addressLines, customer.postcode])}
          </div>
          <div>
            <h2>${t('item')}</h2>
            ${paragraphs([job.itemDescription, serial])}
          </div>
        </div>
        ${body}
      </body>
    </html>`.html;
}
