import { isoDateSchema, STOCK_CODE_PATTERN } from '@sanwen/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { REPORTS } from '../../src/sources/reports';
import { SourceError } from '../../src/sources/sourceError';
import { COMPANY_FIXTURES } from './companyFixtures';
import { DAILY_FIXTURES } from './dailyFixtures';
import { parseReply } from './fixtures';
import { REFERENCE_FIXTURES } from './referenceFixtures';

const FIXTURES = [...DAILY_FIXTURES, ...REFERENCE_FIXTURES, ...COMPANY_FIXTURES];

test('every report has a fixture', () => {
  expect(new Set(FIXTURES.map(({ report }) => report))).toEqual(
    new Set(REPORTS.map(({ name }) => name)),
  );
});

for (const { report, behavior, reply, expectedRows } of FIXTURES) {
  test(`${report} ${behavior}`, () => {
    expect(parseReply(report, reply).rows).toMatchObject(expectedRows);
  });
}

describe('fuzzing', () => {
  const TOKEN_PATTERN = /[^",<>[\]{}:\r\n]+|[^]/g;
  const ODD_TOKENS = [
    ...[
      '',
      '0',
      '-1',
      '0.5',
      '--',
      '1e999',
      'NaN',
      '0.0000001',
      '999999999999999',
      '114/02/30',
      '9999/12/31',
      '__proto__',
      'constructor',
    ],
    ...['"', ',', '\n', '<', '[', '{', '<td>', '</table>', 'null', '\0', '\\u0000', '😀', '１２'],
    ...['9', '<', '>', ' ', '"', '[', '<b>'].map((token) => token.repeat(5000)),
  ];
  const mutationsArbitrary = fc.array(
    fc.tuple(fc.nat(), fc.oneof(fc.constantFrom(...ODD_TOKENS), fc.nat())),
    { minLength: 1, maxLength: 3 },
  );

  /** Replaces tokens with odd text or, given a number, with another token of the same reply. */
  function mutateReply(reply: string, mutations: [number, string | number][]) {
    const tokens = [...reply.match(TOKEN_PATTERN)!];
    for (const [index, replacement] of mutations) {
      tokens[index % tokens.length] =
        typeof replacement === 'string' ? replacement : tokens[replacement % tokens.length]!;
    }
    return tokens.join('');
  }

  function isValidField([field, value]: [string, unknown]) {
    if (value === null) return true;
    if (field === 'code') return STOCK_CODE_PATTERN.test(value as string);
    if (/date$/i.test(field)) return isoDateSchema.safeParse(value).success;
    if (typeof value === 'string') return !value.includes('\0');
    if (/^(open|high|low|close|pe|factor)$/.test(field))
      return Number.isFinite(value) && Number(value) > 0;
    return /(Shares|Twd|Outstanding)$/.test(field)
      ? Number.isSafeInteger(value)
      : Number.isFinite(value);
  }

  /** Returns no rows for a typed refusal. Any other error fails the test. */
  function parseUnlessRefused(report: string, reply: string | Buffer) {
    try {
      return parseReply(report, reply).rows;
    } catch (error) {
      if (error instanceof SourceError) return [];
      throw error;
    }
  }

  test.each(FIXTURES)(
    'a mutated $report reply gives a typed refusal or valid rows',
    ({ report, reply }) => {
      const property = fc.property(mutationsArbitrary, (mutations) => {
        const rows = parseUnlessRefused(report, mutateReply(reply, mutations));
        expect(rows.flatMap(Object.entries).filter((entry) => !isValidField(entry))).toEqual([]);
      });
      fc.assert(property, { seed: 2330, numRuns: 300 });
    },
  );

  test.each(FIXTURES)(
    'a $report reply cut at any byte never gives a different row',
    ({ report, reply }) => {
      const body = Buffer.from(reply);
      const completeRows = parseReply(report, body).rows;
      for (let length = 0; length < body.length; length++) {
        const rows = parseUnlessRefused(report, body.subarray(0, length));
        expect(rows).toEqual(completeRows.slice(0, rows.length));
      }
    },
  );
});
