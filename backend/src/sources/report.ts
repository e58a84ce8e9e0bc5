import type { Market } from '@sanwen/core';

/** A publisher's site, whose base address is a setting. */
export type Site = 'twse' | 'tpex' | 'mops' | 'isin' | 'twseOpenApi' | 'tpexOpenApi';

export interface SourceRequest {
  site: Site;
  /** Relative to the site's base address. */
  path: string;
  /** POST sends `parameters` as a form. Defaults to GET. */
  method?: 'GET' | 'POST';
  parameters?: Record<string, string>;
}

export interface ReportQuery {
  market: Market;
  /** `YYYY-MM-DD`, `YYYY-MM`, `YYYYQn` or `YYYY`, by report; `latest` if it has no history. */
  period: string;
  /** For reports on one security. */
  code?: string;
}

export interface ParsedReply<Row> {
  rows: Row[];
  /** The period that the reply states, in the format of `ReportQuery.period`. */
  period?: string;
  /** Whether the reply holds fewer rows than its own row count states. */
  isPartial?: boolean;
}

export interface Report<Row> {
  /** The publisher's own name for the report. */
  name: string;
  /** The earliest period to request. */
  firstPeriod?: string;
  /** Whether the reply is a page that links CSV files, each of which `parseReply` reads. */
  hasCsvExports?: boolean;
  buildRequest(query: ReportQuery): SourceRequest;
  /** Returns valid rows or throws `SourceError`. */
  parseReply(body: Buffer): ParsedReply<Row>;
  /** Present if the reply is a ZIP file, each of whose members `parseReply` reads. */
  parseZipFile?: (filePath: string) => Promise<ParsedReply<Row>>;
}

export function coversPeriod(report: Report<unknown>, period: string): boolean {
  return report.firstPeriod === undefined || period >= report.firstPeriod;
}
