import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import Papa from 'papaparse';
import { ArchiveError } from './archiveError';
import type { ArchiveFile } from './listArchive';

const CHUNK_BYTES = 64 * 1024;
/** Bounds memory when an unclosed quote makes the rest of a file one record. */
const MAX_RECORD_LENGTH = 256 * 1024;
const QUOTE_REASON = 'a double quote is unclosed or misplaced';

export interface CsvRecord {
  /** The one-based line on which the record starts. */
  line: number;
  cells: string[];
  /** Set if the record is not valid CSV. */
  syntaxError?: string;
}

export interface CsvChunk {
  records: CsvRecord[];
  /** The number of the file's bytes read so far. */
  bytesRead: number;
}

/** Streams the records of a plain or gzipped UTF-8 file, blank lines included. */
export function readCsv(file: ArchiveFile): AsyncIterable<CsvChunk> {
  const bytes = createReadStream(file.path, { highWaterMark: CHUNK_BYTES });
  // pipeline forwards a read error to the last stream, whose errors Papa reports below.
  const plainBytes = file.isGzipped
    ? pipeline(bytes, createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
    : bytes;
  const text = Readable.from(normalizeLineEndings(plainBytes.setEncoding('utf8')));
  const chunks = new Readable({ objectMode: true, highWaterMark: 1, read: () => text.resume() });
  chunks.on('close', () => text.destroy());

  let line = 1;
  let receivedLength = 0;
  text.on('data', (chunk: string) => (receivedLength += chunk.length));

  Papa.parse<string[]>(text, {
    delimiter: ',',
    newline: '\n',
    beforeFirstChunk: (chunk) => chunk.replace(/^\uFEFF/, ''),
    chunk({ data, errors: [quoteError], meta }) {
      const records = data.map((cells, index): CsvRecord => {
        const syntaxError = index === quoteError?.row ? QUOTE_REASON : undefined;
        const record = { line, cells, syntaxError };
        line += 1 + countLineBreaks(cells);
        return record;
      });
      if (receivedLength - meta.cursor > MAX_RECORD_LENGTH) {
        const syntaxError = `the row exceeds ${MAX_RECORD_LENGTH} characters, or ${QUOTE_REASON}`;
        records.push({ line, cells: [], syntaxError });
      }
      if (!chunks.push({ records, bytesRead: bytes.bytesRead })) text.pause();
    },
    complete: () => chunks.push(null),
    error(error: NodeJS.ErrnoException) {
      const reason = error.code?.startsWith('Z_')
        ? `the gzip data is truncated, damaged or not gzip (${error.message})`
        : error.message;
      chunks.destroy(new ArchiveError({ fileName: file.name }, reason));
    },
  });
  return chunks;
}

/** Papa expects one kind of line ending, and a file that was appended to may mix them. */
async function* normalizeLineEndings(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let followsCarriageReturn = false;
  for await (const chunk of chunks) {
    const text: string = followsCarriageReturn && chunk.startsWith('\n') ? chunk.slice(1) : chunk;
    followsCarriageReturn = chunk.endsWith('\r');
    yield text.replace(/\r\n?/g, '\n');
  }
}

/** Counts the line breaks inside quoted cells. */
function countLineBreaks(cells: string[]): number {
  let count = 0;
  for (const cell of cells) if (cell.includes('\n')) count += cell.split('\n').length - 1;
  return count;
}
