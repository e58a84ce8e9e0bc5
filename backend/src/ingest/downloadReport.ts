import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listExportRequests } from '../sources/companies/csvExports';
import { getSinglePeriod } from '../sources/formats/dates';
import type { ParsedReply, Report, ReportQuery, SourceRequest } from '../sources/report';
import { SourceError } from '../sources/sourceError';
import type { HttpClient } from './httpClient';

async function downloadZip<Row>(
  client: HttpClient,
  request: SourceRequest,
  parseZipFile: (filePath: string) => Promise<ParsedReply<Row>>,
): Promise<ParsedReply<Row>> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sanwen-download-'));
  try {
    const filePath = path.join(directory, 'reply.zip');
    await client.streamBody(request, (chunks) => writeFile(filePath, chunks));
    return await parseZipFile(filePath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function downloadCsvExports<Row>(
  client: HttpClient,
  report: Report<Row>,
  page: Buffer,
): Promise<ParsedReply<Row>> {
  const replies: ParsedReply<Row>[] = [];
  for (const request of listExportRequests(page)) {
    try {
      replies.push(report.parseReply(await client.fetchBody(request)));
    } catch (error) {
      // The page showed rows, so a missing export is a fault that a new query can clear.
      if (!(error instanceof SourceError) || error.failure !== 'not_published') throw error;
      throw new SourceError('unavailable', `export ${request.parameters?.filename} is missing`);
    }
  }
  const periods = replies.flatMap(({ period }) => period ?? []);
  return {
    rows: replies.flatMap(({ rows }) => rows),
    period: periods.length > 0 ? getSinglePeriod(periods) : undefined,
  };
}

/** Makes one attempt to request and parse a report. */
export async function downloadReport<Row>(
  client: HttpClient,
  report: Report<Row>,
  query: ReportQuery,
): Promise<ParsedReply<Row>> {
  const request = report.buildRequest(query);
  if (report.parseZipFile) return downloadZip(client, request, report.parseZipFile);
  const body = await client.fetchBody(request);
  return report.hasCsvExports ? downloadCsvExports(client, report, body) : report.parseReply(body);
}
