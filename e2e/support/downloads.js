import {readFile} from 'node:fs/promises';
import {parse} from 'csv-parse/sync';
import {extractText} from 'unpdf';

const downloadTimeoutMs = 60_000;

/** Clicks the button named `name`, and returns the download that it starts. */
export async function startDownload(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download', {timeout: downloadTimeoutMs}),
    page.getByRole('button', {name}).click(),
  ]);
  return download;
}

/** Downloads the CSV of the Reports page, and returns its records by column name. */
export async function downloadCsvRecords(page) {
  const download = await startDownload(page, /CSV/);
  return parse(await readFile(await download.path()), {
    bom: true,
    columns: true,
  });
}

/** Downloads the PDF of the Reports page, and returns its text on one line. */
export async function downloadPdfText(page) {
  const download = await startDownload(page, /PDF/);
  const content = new Uint8Array(await readFile(await download.path()));
  const {text} = await extractText(content, {mergePages: true});
  return text.replace(/\s+/g, ' ');
}
