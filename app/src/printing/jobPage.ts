import type { Company, Customer, Job } from '@field-service/domain';
import dayjs from 'dayjs';
import { i18n, wordsOf } from '@/i18n';
import type { Printout } from '@/platform/printer';
import { jobTitle } from '@/utils/jobTitle';
import { markup, type Markup } from './markup';
import { PAPERS, styleSheet, type PaperSize } from './paper';

export const t = wordsOf('print', 'page');

/** In full: "Today" would be wrong by tomorrow. */
export const printedMoment = (instant: string | number) => dayjs(instant).format(t('moment'));

export const paragraphs = (lines: readonly (string | null)[]) =>
  lines.filter(Boolean).map((line) => markup`<p>${line}</p>`);

interface Page {
  heading: string;
  company: Company;
  job: Job;
  customer: Customer | null;
  item: string;
  serial: string | null;
  size: PaperSize;
  body: Markup;
}

/** What every printed page has: the shop, the job and its customer. */
export function jobPage(page: Page): Printout {
  const { heading, company, job, customer, size } = page;
  const title = t('name', { document: heading, number: job.number });
  const taxNumber = company.taxNumber && t('taxNumber', { number: company.taxNumber });
  const serial = page.serial && t('serial', { serials: page.serial });
  const body = markup`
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
        ${paragraphs([page.item, serial])}
      </div>
    </div>
    ${page.body}`;
  const paper = PAPERS[size](body);
  const { html } = markup`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${styleSheet(size, paper)}</style>
      </head>
      <body>${body}</body>
    </html>`;
  return { title, html, paper };
}
