import { readdirSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { toSnakeCase } from '../../src/history/tables';
import { REPORTS } from '../../src/sources/reports';
import { parseSavedReply, readSavedReply } from '../../src/sources/savedReply';
import { getSharedPath, hasSharedData } from '../support/sharedData';

type Row = Record<string, string | number | null>;

/** Longest first, so that TWT49UDetail is not taken for TWT49U. */
const REPORT_NAMES = [...REPORTS.map(({ name }) => name), 't164sb01'].sort(
  (a, b) => b.length - a.length,
);

const EXPECTED_FAILURES: [RegExp, string][] = [
  [/_empty-|error-(export|xbrl)-missing/, 'not_published'],
  [/_(future|tooearly)-/, 'out_of_range'],
  // MI_INDEX_MS answers a request without quotes, which ingest never sends.
  [/T86_ALL_broken|MI_INDEX_MS/, 'changed_format'],
  [/error-overrun/, 'throttled'],
  [/error-security-block/, 'blocked'],
  [/error-unreachable/, 'unavailable'],
];

/** A row that each recording holds. The others are compared with the archive below. */
const EXPECTED_ROWS: Record<string, Row> = {
  'MI_INDEX-20230130': { code: '2330', close: 543, volumeShares: 148_413_161 },
  'BWIBBU_d-20230130': { code: '2330', pe: 15.88 },
  'BWIBBU_d_trimmed-20050902': { code: '2330', pe: 15.25 },
  'BWIBBU_d_trimmed-20260707': { code: '1102', pe: 12.18 },
  'T86-20120502': { code: '2303', foreignNetShares: 18_411_238, dealerNetShares: 646_000 },
  'T86-20141201': { code: '0061', trustNetShares: -1_265_000, dealerNetShares: 17_500_000 },
  'T86-20230130': { code: '2330', foreignNetShares: 80_641_049, trustNetShares: 937_673 },
  'T86_ALL_shortrows-20260407': { code: '2303', trustNetShares: 3_029_562 },
  'BFI82U-20230130': { foreignNetTwd: 72_255_686_291, dealerNetTwd: 7_788_310_287 },
  'FMTQIK-20230130': { date: '2023-01-30', close: 15493.82 },
  'TWT49U-20240304': { code: '00913', cashPerShare: 0.46 },
  'TWT49U-20260723': { code: '7722', factor: 0.952352 },
  'TWT49UDetail-20240304': { code: '00913', cashPerShare: 0.46 },
  'TWTAUU-20260101': { code: '2380', exDate: '2026-06-29', factor: 3.615152 },
  'TWTAVUDetail-20240229': { code: '2911', cashPerShare: 0 },
  'TWTB8U-20200101': { code: '8070', factor: 0.1 },
  'TWTB8U_oldlink-20210101': { code: '6415', factor: 0.25 },
  'TWTCAU-20200101': { code: '0050', exDate: '2025-06-18', factor: 0.249987 },
  'holidaySchedule-20240101': { date: '2024-02-06' },
  'suspendListing_trimmed-20260623': { code: '6806', delistedDate: '2026-06-23' },
  'dailyQuotes-20230130': { code: '00679B', open: 32.41, close: 32.3 },
  'dailyQuotes_trimmed-20111101': { code: '1107', close: 1.89 },
  'dailyTrade-20141201': { code: '1256', trustNetShares: 5000, dealerNetShares: 2000 },
  'dailyTrade-20230130': { code: '00679B', dealerNetShares: -7_298_229 },
  'deListed-20240101': { code: '8420', delistedDate: '2024-11-29' },
  'exDailyQ-20240322': { code: '2065', cashPerShare: 2.86203464 },
  'highlight-20230130': { advancers: 591, decliners: 135, unchanged: 69 },
  'peQryDate-20230130': { code: '1240', pe: 46.32 },
  'peQryDate_trimmed-20261126': { code: '1569', pe: null },
  'pvChgRslt-20210101': { code: '6548', factor: 0.4 },
  'revivt-20240101': { code: '3191', exDate: '2024-02-21', factor: 2 },
  'summary-20230130': { foreignNetTwd: 3_521_199_640, dealerNetTwd: 1_320_811_120 },
  't187ap03-otc-20260710': { code: '1240', nameEn: 'MORNSUN', sharesOutstanding: 44_232_373 },
  't187ap03-sii-20260709': { code: '1101', sharesOutstanding: 7_523_181_742 },
  't187ap03-sii-20260731': { code: '1102', nameEn: 'ACC', sharesDate: '2026-07-31' },
  't100sb02_1_trimmed-sii-202609': { code: '1103', date: '2026-09-30', time: '14:00' },
  't164sb01-1101-2026Q1': { period: '2026Q1', interestExpenseYtd: 1_308_385 },
  't164sb01-2330-2024Q3': { period: '2024Q3', interestExpenseYtd: 7_972_185 },
  't164sb01-5283-2021Q2': { period: '2021Q2', interestExpenseYtd: 560 },
  'tifrs-fr1-m1-ci-cr-6147-2024Q4': { period: '2024Q4', interestExpenseYtd: 6545 },
  't21sc03-sii-201801': { code: '1101', month: '2018-01', revenueThousandTwd: 9_617_393 },
  't05st09-sii-2023': { code: '5285', year: 2024, cashPerShare: 2 },
  't163sb04-sii-2023Q1': { code: '2330', revenueYtd: 508_632_973 },
};

/** The archive's figure differs from MOPS's in about 8% of rows. No page uses it. */
const UNCOMPARED_FIELD = 'bookValuePerShare';

function listRecordings(pattern: RegExp) {
  return ['twse', 'tpex', 'mops', 'isin', 'openapi'].flatMap((directory) =>
    readdirSync(getSharedPath(`recordings/${directory}`)).flatMap((fileName) => {
      const report = fileName.startsWith('error-')
        ? 't163sb04'
        : REPORT_NAMES.find((name) => fileName.startsWith(name));
      if (!report || !pattern.test(fileName)) return [];
      const filePath = getSharedPath(`recordings/${directory}/${fileName}`);
      return {
        fileName,
        // An empty list of corporate actions is a valid reply.
        expectedFailure:
          report === 'exDailyQ'
            ? undefined
            : EXPECTED_FAILURES.find(([names]) => names.test(fileName))?.[1],
        parseRows: () => parseSavedReply(report, filePath) as Promise<Row[]>,
      };
    }),
  );
}

/** Returns the share of parsed rows that equal the archive's in every field that both have. */
async function measureAgreement(
  pattern: RegExp,
  table: string,
  keyFields: string[],
  fields?: string[],
) {
  const csv = String(await readSavedReply(getSharedPath(`market/${table}.csv.gz`)));
  const getKey = (row: Row) => keyFields.map((field) => row[field]).join();
  const archive = new Map(
    Papa.parse<Row>(csv, { header: true }).data.map((row) => [getKey(row), row]),
  );
  let overlapCount = 0;
  let equalCount = 0;
  for (const { parseRows, expectedFailure } of listRecordings(pattern)) {
    for (const row of expectedFailure ? [] : await parseRows()) {
      const archiveRow = archive.get(getKey(row));
      const comparisons = (fields ?? Object.keys(row)).flatMap((field) => {
        const [value, text] = [row[field], archiveRow?.[toSnakeCase(field)]];
        if (field === UNCOMPARED_FIELD || keyFields.includes(field) || value === null || !text)
          return [];
        return value === (typeof value === 'number' ? Number(text) : text);
      });
      if (comparisons.length === 0) continue;
      overlapCount += 1;
      if (comparisons.every(Boolean)) equalCount += 1;
    }
  }
  console.info(`${pattern.source}: ${equalCount} of ${overlapCount} rows agree with ${table}`);
  return equalCount / overlapCount;
}

describe.runIf(hasSharedData('recordings') && hasSharedData('market'))('recordings', () => {
  test.each(Object.entries(EXPECTED_ROWS))(
    '%s holds its checked row',
    async (name, expectedRow) => {
      const [recording] = listRecordings(new RegExp(`^${name}\\.`));
      expect(await recording!.parseRows()).toContainEqual(expect.objectContaining(expectedRow));
    },
  );

  test('empty, broken and error replies are refused for the right reason', async () => {
    const recordings = listRecordings(/./).filter(({ expectedFailure }) => expectedFailure);
    expect(recordings.length).toBeGreaterThan(20);
    for (const { fileName, parseRows, expectedFailure } of recordings) {
      await expect(parseRows(), fileName).rejects.toThrow(`${expectedFailure}:`);
    }
  });

  test.each([/^t163sb04/, /^t163sb05/, /^t163sb20/])(
    'statements of %s agree with the archive',
    async (pattern) => {
      expect(await measureAgreement(pattern, 'statements', ['code', 'period'])).toBeGreaterThan(
        0.97,
      );
    },
  );

  test('revenue agrees with the archive', async () => {
    expect(await measureAgreement(/^t21sc03/, 'revenue', ['code', 'month'])).toBeGreaterThan(0.97);
  });

  test('kinds and industry names agree with the archive', async () => {
    expect(
      await measureAgreement(/^C_public/, 'securities', ['code'], ['kind', 'industry']),
    ).toBeGreaterThan(0.98);
  });

  test('conferences agree with the archive', async () => {
    expect(
      await measureAgreement(/^t100sb02_1/, 'conferences', ['code', 'date', 'time']),
    ).toBeGreaterThan(0.97);
  });

  test("declared dividends agree with the archive's undated ones", async () => {
    // A row is one resolution, whereas the archive sums those of a year.
    expect(
      await measureAgreement(/^t05st09/, 'dividends', ['code', 'year', 'ex_date']),
    ).toBeGreaterThan(0.9);
  });
});
