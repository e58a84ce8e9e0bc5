import { Parser } from 'htmlparser2';
import { SourceError } from '../sourceError';

/** Returns the cell texts of every table row, in document order, without building a DOM. */
export function readHtmlRows(html: string): string[][] {
  const rows: string[][] = [];
  let cellText: string | undefined;
  const endCell = (): void => {
    if (cellText !== undefined) rows.at(-1)?.push(cellText);
    cellText = undefined;
  };
  new Parser({
    onopentagname(name) {
      if (name === 'tr') {
        endCell();
        rows.push([]);
      } else if (name === 'td' || name === 'th') {
        endCell();
        cellText = '';
      }
    },
    ontext(text) {
      if (cellText !== undefined) cellText += text;
    },
    onclosetag(name) {
      if (name === 'td' || name === 'th') endCell();
    },
  }).end(html);
  return rows;
}

/** Throws unless `closingTag` follows the last table cell. */
export function assertHtmlComplete(html: string, closingTag: string): void {
  const lowerCaseHtml = html.toLowerCase();
  if (lowerCaseHtml.lastIndexOf(closingTag) < lowerCaseHtml.lastIndexOf('<td')) {
    throw new SourceError('truncated', `the page ends before ${closingTag}`);
  }
}
