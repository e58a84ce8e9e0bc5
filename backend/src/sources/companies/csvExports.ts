import { Parser } from 'htmlparser2';
import { readCompanyRows } from '../formats/mopsTables';
import { assertHtmlComplete } from '../formats/html';
import { decodeReply } from '../formats/text';
import type { SourceRequest } from '../report';
import { SourceError } from '../sourceError';

/** Returns a request for each CSV file that a MOPS page links: one for each of its tables. */
export function listExportRequests(page: Buffer): SourceRequest[] {
  const html = decodeReply(page);
  assertHtmlComplete(html, '</table>');
  const fileNames = new Set<string>();
  new Parser({
    onopentag(tagName, { name, value }) {
      if (tagName === 'input' && name === 'filename' && value) fileNames.add(value);
    },
  }).end(html);
  if (fileNames.size === 0) {
    // Throws `not_published` for the page that says there is no data.
    readCompanyRows(html);
    throw new SourceError('changed_format', 'the page links no CSV export');
  }
  return [...fileNames].map((filename) => ({
    site: 'mops',
    path: 'server-java/t105sb02',
    method: 'POST',
    parameters: { firstin: 'true', step: '10', filename },
  }));
}
