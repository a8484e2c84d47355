import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';

import type { ExportFormat } from '../modules/exports/schemas.js';
import type { TestUser } from './test-department.js';

export async function downloadExport(
  user: TestUser,
  incidentId: string,
  format: ExportFormat,
): Promise<Buffer> {
  const response = await user.api
    .get(`/export/${incidentId}`)
    .query({ format })
    .responseType('blob')
    .expect(200);
  // With responseType set, superagent gives the body as a Buffer.
  return response.body as Buffer;
}

export async function fetchCsvRows(
  user: TestUser,
  incidentId: string,
): Promise<Record<string, string>[]> {
  const text = (await downloadExport(user, incidentId, 'csv')).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** Returns each page's text, with every run of whitespace as one space. */
export async function fetchPdfPages(
  user: TestUser,
  incidentId: string,
  format: 'pdf' | 'ics214' = 'pdf',
): Promise<string[]> {
  const { text } = await extractText(
    new Uint8Array(await downloadExport(user, incidentId, format)),
  );
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export async function fetchPdfText(
  user: TestUser,
  incidentId: string,
  format?: 'pdf' | 'ics214',
): Promise<string> {
  return (await fetchPdfPages(user, incidentId, format)).join(' ');
}

/** Returns each sheet's rows, header included, by the sheet's name. */
export async function fetchSheets(
  user: TestUser,
  incidentId: string,
): Promise<Record<string, unknown[][]>> {
  const sheets = await readExcelFile(await downloadExport(user, incidentId, 'xlsx'));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
