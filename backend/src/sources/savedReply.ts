import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { getReport } from './reports';

const MAX_DECOMPRESSED_BYTES = 256 * 1024 * 1024;

/** Reads `filePath`, decompressing it if its name ends in `.gz`. */
export async function readSavedReply(filePath: string): Promise<Buffer> {
  try {
    const content = await readFile(filePath);
    if (!/\.gz$/i.test(filePath)) return content;
    return await promisify(gunzip)(content, { maxOutputLength: MAX_DECOMPRESSED_BYTES });
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

export async function parseSavedReply(reportName: string, filePath: string): Promise<object[]> {
  const report = getReport(reportName);
  const reply =
    report.parseZipFile && /\.zip$/i.test(filePath)
      ? await report.parseZipFile(filePath)
      : report.parseReply(await readSavedReply(filePath));
  return reply.rows;
}
