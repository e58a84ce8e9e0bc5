import { getTaipeiDate, type IsoDate, type Market, type Security } from '@sanwen/core';
import { queryOne } from '../../database/pool';
import type { HistoryWriter } from '../../history/writer';
import { tpexDelistingsReport, twseDelistingsReport } from '../../sources/securities/delistings';
import { listingsReport } from '../../sources/securities/listings';
import { type CompanyProfile, profilesReport } from '../../sources/securities/profiles';
import { SourceError } from '../../sources/sourceError';
import type { Step } from '../step';
import { assertRowCount, assertUniqueCodes } from '../validation';
import { deduplicateRows, upsertKnownRows } from './knownSecurities';

type ShareCount = Pick<Security, 'code' | 'sharesOutstanding' | 'sharesDate'>;

const MIN_LISTING_RATIO = 0.9;
/** A security missing from the register counts as delisted after this long without a trade. */
const UNTRADED_DAY_COUNT = 7;

export function createListingsStep(market: Market, freshAfter: Date): Step {
  return {
    key: `listings ${market}`,
    freshAfter,
    requestCount: 1,
    async fetchReports(fetcher, { pool, clock }) {
      const previous = await queryOne<{ count: number }>(
        pool,
        'SELECT count(*) FROM ingest.listings WHERE market = $1',
        [market],
      );
      const register = await fetcher.fetchRows(
        listingsReport,
        { market, period: 'latest' },
        {
          validate(rows) {
            assertRowCount(rows.length, previous.count, MIN_LISTING_RATIO);
            const misplacedRow = rows.find((row) => row.market !== market);
            if (misplacedRow) {
              throw new SourceError(
                'invalid_rows',
                `${misplacedRow.code} is listed on ${misplacedRow.market}`,
              );
            }
          },
        },
      );
      // The register announces listings and board transfers some days ahead.
      const today = getTaipeiDate(clock.now());
      const listings = deduplicateRows(
        register.filter(({ listedDate }) => listedDate <= today),
        ({ code }) => code,
      );
      return async (writer) => {
        await writer.client.query('DELETE FROM ingest.listings WHERE market = $1', [market]);
        await writer.client.query(
          'INSERT INTO ingest.listings (market, code) SELECT DISTINCT $1, unnest($2::text[])',
          [market, register.map(({ code }) => code)],
        );
        return writer.upsertRows(
          'securities',
          listings.map((listing) => ({ ...listing, delistedDate: null })),
        );
      };
    },
  };
}

/**
 * Dates each share count by the events that it includes, since market cap applies the later ones.
 * Companies register a stock dividend's shares weeks after the ex-date, so an unchanged count keeps
 * its date. They register a split or capital reduction before it, so every count includes those.
 */
async function resolveShareCounts(
  { client }: HistoryWriter,
  profiles: CompanyProfile[],
): Promise<ShareCount[]> {
  const result = await client.query<ShareCount & { includedEventDate: IsoDate | null }>(
    `SELECT code, shares_outstanding AS "sharesOutstanding", shares_date AS "sharesDate",
       (SELECT max(ex_date) FROM history.share_events events
        WHERE events.code = securities.code AND events.kind <> 'ex_rights') AS "includedEventDate"
     FROM history.securities`,
  );
  const storedByCode = new Map(result.rows.map((row) => [row.code, row]));
  return profiles.flatMap(({ code, sharesOutstanding, sharesDate: reportDate }) => {
    const stored = storedByCode.get(code);
    if (!stored || sharesOutstanding === null) return [];
    const isUnchanged = sharesOutstanding === stored.sharesOutstanding;
    const countDate = isUnchanged ? (stored.sharesDate ?? reportDate) : reportDate;
    const eventDate = stored.includedEventDate ?? countDate;
    return [{ code, sharesOutstanding, sharesDate: eventDate > countDate ? eventDate : countDate }];
  });
}

export function createProfilesStep(market: Market, freshAfter: Date): Step {
  return {
    key: `profiles ${market}`,
    freshAfter,
    requestCount: 1,
    async fetchReports(fetcher) {
      const profiles = await fetcher.fetchRows(
        profilesReport,
        { market, period: 'latest' },
        { validate: assertUniqueCodes },
      );
      return async (writer) => {
        const shareCounts = await resolveShareCounts(writer, profiles);
        const names = profiles.flatMap(({ code, nameEn }) => (nameEn ? [{ code, nameEn }] : []));
        return (
          (await upsertKnownRows(writer, 'securities', shareCounts)) +
          (await upsertKnownRows(writer, 'securities', names))
        );
      };
    },
  };
}

/** `period` is a year for TPEx and `latest` for TWSE. `applyDelistings` uses the stored list. */
export function createDelistingsStep(
  market: 'TWSE' | 'TPEx',
  period: string,
  freshAfter: Date,
): Step {
  return {
    key: `delistings ${market} ${period}`,
    freshAfter,
    requestCount: 1,
    async fetchReports(fetcher) {
      const report = market === 'TWSE' ? twseDelistingsReport : tpexDelistingsReport;
      const delistings = await fetcher.fetchRows(report, { market, period });
      return async ({ client }) => {
        await client.query(
          `INSERT INTO ingest.delistings (code, date) SELECT * FROM unnest($1::text[], $2::date[])
           ON CONFLICT DO NOTHING`,
          [delistings.map(({ code }) => code), delistings.map(({ delistedDate }) => delistedDate)],
        );
        return 0;
      };
    },
  };
}

/**
 * Dates the delisting of each security that no board's register lists, and returns how many
 * changed. The exchanges' lists omit ETFs and emerging stocks; those end after their last trade.
 */
export async function applyDelistings(
  writer: HistoryWriter,
  lastStoredDate: IsoDate,
): Promise<number> {
  const result = await writer.client.query<{ code: string; delistedDate: IsoDate | null }>(
    `SELECT code, coalesce(
       (SELECT max(date) FROM ingest.delistings
        WHERE code = securities.code AND date > coalesce(last_trade, '-infinity') AND date <= $1),
       CASE WHEN delisted_date >= last_trade THEN delisted_date
            WHEN last_trade <= $1::date - $2::int THEN last_trade + 1 END
     ) AS "delistedDate"
     FROM history.securities,
       LATERAL (SELECT max(date) AS last_trade FROM history.prices WHERE code = securities.code) bars
     WHERE market IN (SELECT market FROM ingest.listings)
       AND code NOT IN (SELECT code FROM ingest.listings)`,
    [lastStoredDate, UNTRADED_DAY_COUNT],
  );
  return writer.upsertRows(
    'securities',
    result.rows.filter(({ delistedDate }) => delistedDate),
  );
}
