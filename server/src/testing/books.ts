import Papa from 'papaparse';
import { exportFile } from '../csv/exportFile';

/** An export's rows as objects, and its cursor. */
export async function exported(services, company, kind, options = {}) {
  let text = '';
  const cursor = await exportFile(
    services,
    company,
    { kind, ...options },
    async (part) => void (text += part),
  );
  return { cursor, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
}

/** A column's sum, in pence. */
export const pence = (rows, column) =>
  rows.reduce((sum, row) => sum + Math.round(row[column] * 100), 0);
