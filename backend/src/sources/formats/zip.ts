import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { SourceError } from '../sourceError';
import { rejectReply } from './text';

const MAX_MEMBER_BYTES = 64 * 1024 * 1024;
const ERROR_PAGE_BYTES = 64 * 1024;

export interface ZipMember {
  name: string;
  body: Buffer;
}

/** Yields the files in the ZIP at `filePath`, holding one in memory at a time. */
export async function* readZipMembers(filePath: string): AsyncGenerator<ZipMember> {
  const head = await buffer(createReadStream(filePath, { end: ERROR_PAGE_BYTES }));
  if (head.toString('latin1', 0, 2) !== 'PK') rejectReply(head, 'a ZIP file');
  try {
    const zipFile = await yauzl.openPromise(filePath);
    for await (const entry of zipFile.eachEntry()) {
      if (entry.uncompressedSize > MAX_MEMBER_BYTES) {
        throw new SourceError('too_large', `${entry.fileName} exceeds ${MAX_MEMBER_BYTES} bytes`);
      }
      const stream = await zipFile.openReadStreamPromise(entry);
      yield { name: entry.fileName, body: Buffer.concat(await stream.toArray()) };
    }
  } catch (error) {
    if (error instanceof SourceError) throw error;
    throw new SourceError('truncated', `the ZIP file is damaged: ${(error as Error).message}`);
  }
}
