import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getReport } from '@sanwen/backend/sources/reports';
import { MOPS_MARKETS } from '@sanwen/backend/sources/requests';
import { readSavedReply } from '@sanwen/backend/sources/savedReply';
import type { ReplySource } from './standInRequest';

/** `REPORT[_LAYOUT][-sii|otc|rotc]-PERIOD.EXTENSION[.gz]`, with the period's digits unseparated. */
const FILE_NAME_PATTERN =
  /^(?<report>\w+?)(_(ci|basi|bd|fh|ins|mim))?(-(?<market>sii|otc|rotc))?-(?<period>[\dQ]+)\.(?<extension>\w+)/;

/** Replays the saved replies under `directory`. A file serves any request whose period contains its own. */
export async function createRecordedReplies(directory: string): Promise<ReplySource> {
  const recordings = (await readdir(directory, { recursive: true })).sort().map((filePath) => ({
    filePath: path.join(directory, filePath),
    name: FILE_NAME_PATTERN.exec(path.basename(filePath))?.groups,
  }));
  return async ({ report, market, period }) => {
    const periodPrefix = period === 'latest' ? '' : period.replaceAll('-', '');
    const matches = recordings.filter(
      ({ name }) =>
        name?.report === report &&
        (name.market === undefined || name.market === MOPS_MARKETS[market]) &&
        name.period?.startsWith(periodPrefix),
    );
    const [firstMatch] = matches;
    if (!firstMatch) return undefined;
    if (!getReport(report).hasCsvExports) return readSavedReply(firstMatch.filePath);
    const csvFiles = matches.filter(({ name }) => name?.extension === 'csv');
    if (csvFiles.length === 0) return undefined;
    return Promise.all(csvFiles.map(({ filePath }) => readSavedReply(filePath)));
  };
}
