import type { Statement } from '@sanwen/core';
import { requireRows } from '../formats/table';
import { rejectReply } from '../formats/text';
import { readZipMembers } from '../formats/zip';
import type { ParsedReply, Report } from '../report';
import { findSecurityKind } from '../securityKind';
import { SourceError } from '../sourceError';

export type Filing = Pick<Statement, 'code' | 'period' | 'interestExpenseYtd'>;

interface Fact {
  startTag: string;
  text: string;
}

const QUARTER_END_DAYS: Record<string, string> = { 1: '0331', 2: '0630', 3: '0930', 4: '1231' };

/** Companies write their own filings, so a few bad ones must not discard the rest. */
const MAX_UNREADABLE_RATIO = 0.05;

/** In order of preference. */
const INTEREST_CONCEPTS = ['ifrs-full:FinanceCosts', 'ifrs-full:AdjustmentsForInterestExpense'];

/** Searches for one concept rather than parsing the document: a quarter is about 2 GB of markup. */
function findFacts(html: string, concept: string): Fact[] {
  const pattern = new RegExp(`name="${concept}"[^<>]*>([^<]*)`, 'g');
  return Array.from(html.matchAll(pattern), ({ index, 1: text = '' }) => ({
    startTag: html.slice(html.lastIndexOf('<', index), html.indexOf('>', index)),
    text: text.trim(),
  }));
}

function findAttribute({ startTag }: Fact, name: string): string | undefined {
  return new RegExp(`\\s${name}="([^"]*)"`, 'i').exec(startTag)?.[1];
}

function getHeaderFact(html: string, name: string, pattern: RegExp): string {
  const text = findFacts(html, `tifrs-notes:${name}`)[0]?.text ?? '';
  if (!pattern.test(text))
    throw new SourceError('changed_format', `the filing's ${name} is "${text}"`);
  return text;
}

function readThousands(fact: Fact): number {
  const digits = fact.text.replaceAll(',', '');
  const scale = findAttribute(fact, 'scale') ?? '0';
  if (!/^\d{1,15}(\.\d+)?$/.test(digits) || !/^\d$/.test(scale)) {
    throw new SourceError('changed_format', `"${fact.text}" at scale "${scale}" is not an amount`);
  }
  const thousands = (Number(digits) * 10 ** Number(scale)) / 1000;
  return findAttribute(fact, 'sign') === '-' ? -thousands : thousands;
}

function parseFiling(body: Buffer): ParsedReply<Filing> {
  if (!body.includes('tifrs-notes:')) rejectReply(body, 'an inline XBRL filing');
  // Every fact read here is ASCII, whatever the filing's encoding.
  const html = body.toString('latin1');
  const code = getHeaderFact(html, 'CompanyID', /^\w{4,10}$/);
  const year = getHeaderFact(html, 'Year', /^20\d{2}$/);
  const quarter = getHeaderFact(html, 'Quarter', /^[1-4]$/);
  if (!/<\/html>/i.test(html)) throw new SourceError('truncated', 'the filing ends before </html>');
  // Single-quarter and prior-year values of a concept sit beside the year-to-date one.
  const context = `From${year}0101To${year}${QUARTER_END_DAYS[quarter]}`;
  const fact = INTEREST_CONCEPTS.flatMap((concept) => findFacts(html, concept)).find(
    (candidate) => findAttribute(candidate, 'contextRef') === context,
  );
  const period = `${year}Q${quarter}`;
  const interestExpenseYtd = fact ? readThousands(fact) : null;
  return { period, rows: findSecurityKind(code) ? [{ code, period, interestExpenseYtd }] : [] };
}

/** A company may file both a consolidated (`cr`) and an individual report; the former wins. */
async function parseFilingsZip(filePath: string): Promise<ParsedReply<Filing>> {
  const filings = new Map<string, Filing>();
  const errors: string[] = [];
  for await (const { name, body } of readZipMembers(filePath)) {
    if (!/\.html?$/i.test(name)) continue;
    try {
      for (const filing of parseFiling(body).rows) {
        const key = `${filing.code} ${filing.period}`;
        if (name.includes('-cr-') || !filings.has(key)) filings.set(key, filing);
      }
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      errors.push(`${name} (${error.message})`);
    }
  }
  if (errors.length > filings.size * MAX_UNREADABLE_RATIO) {
    throw new SourceError('changed_format', `${errors.length} unreadable filings: ${errors[0]}`);
  }
  return { rows: requireRows([...filings.values()]) };
}

/** A quarter's inline XBRL filings, the only source of finance costs for the whole market. */
export const filingsReport: Report<Filing> = {
  name: 'tifrs',
  firstPeriod: '2019Q1',
  buildRequest: ({ period }) => ({
    site: 'mops',
    path: 'server-java/FileDownLoad',
    parameters: {
      step: '9',
      functionName: 'show_file2',
      fileName: `tifrs-${period}.zip`,
      filePath: `/ifrs/${period.slice(0, 4)}/`,
    },
  }),
  parseReply: parseFiling,
  parseZipFile: parseFilingsZip,
};
