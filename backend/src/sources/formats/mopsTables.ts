import Papa from 'papaparse';
import { SourceError } from '../sourceError';
import { assertHtmlComplete, readHtmlRows } from './html';
import { normalizeLabel, requireRows, Table, type TableRow } from './table';

const NO_DATA_PATTERN = /查無資料|查詢無資料|查無所需資料/;
const COMPANY_CELL_PATTERN = /^\s*[1-9]\d{3}[0-9A-Z]{0,2}\s*(- |$)/;

/**
 * Parses each line alone. MOPS leaves quotes in free text unescaped, which would merge records;
 * every column read here precedes the free text, so it is on a record's first line.
 */
function readCsvLines(text: string): string[][] {
  if (!/(\n|[^,]")$/.test(text.slice(-2))) {
    throw new SourceError('truncated', 'the CSV ends inside a record');
  }
  return text
    .split(/\r?\n/)
    .flatMap((line) => Papa.parse<string[]>(line, { delimiter: ',', newline: '\n' }).data);
}

/**
 * Returns the company rows of a MOPS page or CSV file. Each row belongs to the nearest preceding
 * header row that contains `codeHeader`; notices and totals are dropped.
 */
export function readCompanyRows(text: string, codeHeader = '公司代號'): TableRow[] {
  const isHtml = text.trimStart().startsWith('<');
  if (isHtml) assertHtmlComplete(text, '</html>');
  const tables: Table[] = [];
  let codeIndex = -1;
  for (const cells of isHtml ? readHtmlRows(text) : readCsvLines(text)) {
    if (COMPANY_CELL_PATTERN.test(cells[codeIndex] ?? '')) {
      tables.at(-1)?.addRow(cells);
      continue;
    }
    const headerIndex = cells.map(normalizeLabel).indexOf(codeHeader);
    if (headerIndex >= 0) {
      tables.push(new Table(cells));
      codeIndex = headerIndex;
    }
  }
  if (tables.length === 0 && !NO_DATA_PATTERN.test(text)) {
    throw new SourceError('changed_format', `no table has a column ${codeHeader}`);
  }
  return requireRows(tables.flatMap((table) => table.rows));
}
