import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { HistoryTable } from '../history/tables';
import type { HistoryOrigin } from '../history/writer';
import { ArchiveError } from './archiveError';
import { ARCHIVE_LAYOUT, ARCHIVE_TABLES, SAMPLE_MARKER_FILE } from './layout';

const DATA_FILE_NAME = /^(?<baseName>[a-z-]+?)(?:-(?<year>\d{4}))?\.csv(?<gzipSuffix>\.gz)?$/;
const DATA_EXTENSION = /\.(?:csv|tsv|xlsx?|ods|gz|zip)(?:\.|$)/;
/** Hidden files, and the lock file of an open spreadsheet. */
const SYSTEM_FILE_NAME = /^(?:\.|~\$)/;

export interface ArchiveFile {
  table: HistoryTable;
  name: string;
  path: string;
  /** The year in the file's name, if any. */
  year: string | undefined;
  isGzipped: boolean;
  byteCount: number;
}

export interface ArchiveListing {
  origin: HistoryOrigin;
  files: ArchiveFile[];
  /** Entries that hold no data, such as a README. */
  ignoredNames: string[];
}

/** Throws for a file that looks like data but has no known name, which would otherwise be lost. */
export async function listArchive(directory: string): Promise<ArchiveListing> {
  const listing: ArchiveListing = { origin: 'real', files: [], ignoredNames: [] };
  for (const name of await readEntryNames(directory)) {
    const lowerCaseName = name.toLowerCase();
    const { baseName, year, gzipSuffix } = DATA_FILE_NAME.exec(lowerCaseName)?.groups ?? {};
    const table = findTable(baseName);
    if (table && (!year || ARCHIVE_LAYOUT[table].isYearly)) {
      const filePath = path.join(directory, name);
      const byteCount = (await stat(filePath)).size;
      listing.files.push({ table, name, path: filePath, year, isGzipped: !!gzipSuffix, byteCount });
    } else if (lowerCaseName === SAMPLE_MARKER_FILE.toLowerCase()) {
      listing.origin = 'sample';
    } else if (resemblesDataFile(lowerCaseName)) {
      throw new ArchiveError({ fileName: name }, `unknown file name; ${describeFileNames()}`);
    } else {
      listing.ignoredNames.push(name);
    }
  }
  if (listing.files.length === 0) {
    throw new Error(`${directory} contains no archive file: ${describeFileNames()}`);
  }
  return listing;
}

async function readEntryNames(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') throw new Error(`The directory ${directory} does not exist`);
    if (error.code !== 'ENOTDIR') throw error;
    throw new Error(`${directory} is a file: pass the directory that contains the CSV files`);
  });
  return names.filter((name) => !SYSTEM_FILE_NAME.test(name)).sort();
}

function findTable(baseName: string | undefined): HistoryTable | undefined {
  return ARCHIVE_TABLES.find((table) => ARCHIVE_LAYOUT[table].baseName === baseName);
}

function resemblesDataFile(lowerCaseName: string): boolean {
  const baseName = lowerCaseName.replace(/(?:-\d{4})?(?:\..*)?$/, '');
  return DATA_EXTENSION.test(lowerCaseName) || findTable(baseName) !== undefined;
}

function describeFileNames(): string {
  const names = Object.values(ARCHIVE_LAYOUT).map(({ baseName, isYearly }) =>
    isYearly ? `${baseName}-YYYY` : baseName,
  );
  return `expected one of ${names.join(', ')}, ending in .csv or .csv.gz`;
}
