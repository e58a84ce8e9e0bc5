import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type pg from 'pg';
import { onTestFinished } from 'vitest';
import { ARCHIVE_TABLES } from '../../src/archive/layout';
import { getRelationName, KEY_FIELDS, listColumns } from '../../src/history/tables';

export type ArchiveContents = Record<string, string | Buffer>;

export const PRICES_HEADER = 'code,date,open,high,low,close,volume_shares';

/** Every table, in the form that export writes. */
export const FIXTURE_FILES = {
  'securities.csv': `code,name,name_en,market,kind,industry,listed_date,delisted_date,shares_outstanding,shares_date
0050,元大台灣50,,TWSE,etf,,2003-06-30,,,
00632R,元大台灣50反1,,TWSE,etf,,,,,
2330,台積電,"TSMC, ""Ltd.""",TWSE,stock,半導體,1994-09-05,,25000000000,2024-01-31
7981,海誠,,emerging,stock,生技醫療,,2024-06-28,,
`,
  'prices-2023.csv': `${PRICES_HEADER}
2330,2023-12-29,600,601,599,600,1000
`,
  'prices-2024.csv': `${PRICES_HEADER}
0050,2024-03-04,140.1,141.25,139.9,141,9000000
00632R,2024-03-04,4.1,4.12,4.01,4.02,123456
2330,2024-03-04,1000,1025,995,1020,30000000
7981,2024-03-04,,31.5,30,30.77,2000
`,
  'pe-2024.csv': 'code,date,pe\n2330,2024-03-04,21.37\n2330,2024-03-05,\n',
  'flows.csv':
    'code,date,foreign_net_shares,trust_net_shares,dealer_net_shares\n2330,2024-03-04,-1234567,0,953\n',
  'revenue.csv': 'code,month,revenue_thousand_twd\n2330,2024-02,180000000\n7981,2024-02,-15\n',
  'statements.csv': `code,period,revenue_ytd,gross_profit_ytd,operating_income_ytd,pretax_income_ytd,net_income_ytd,net_income_parent_ytd,eps_ytd,operating_cash_flow_ytd,interest_expense_ytd,total_assets,total_liabilities,total_equity,current_assets,current_liabilities,book_value_per_share
2330,2023Q4,2000,1000,900,950,800,790,30.5,-1200,,5000,2000,3000,2100,900,130.25
`,
  'dividends.csv':
    'code,year,ex_date,cash_per_share\n2330,2019,,12.5\n2330,2024,2024-03-18,3.49978969\n7981,2023,,5e-05\n',
  'share-events.csv': 'code,ex_date,kind,factor\n0050,2024-03-05,split,0.3333333333333333\n',
  'index.csv': 'date,close,turnover_twd,foreign_net_twd\n2024-03-04,19000.25,412345678901,\n',
  'conferences.csv':
    'code,date,end_date,time\n2330,2024-04-18,2024-04-19,09:00\n2330,2024-07-18,,\n',
  'holidays.csv': 'date,name\n2024-02-28,和平紀念日\n2024-04-04,"兒童節\n民族掃墓節"\n',
  'market-totals.csv':
    'date,market,advancers,decliners,unchanged,foreign_net_twd,trust_net_twd,dealer_net_twd\n2024-03-04,TPEx,400,300,90,-5000000000,,7\n',
};

/** Creates a directory that is removed when the current test ends. */
export async function writeArchive(contents: ArchiveContents = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sanwen-archive-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  for (const [name, content] of Object.entries(contents)) {
    await writeFile(path.join(directory, name), content);
  }
  return directory;
}

/** Returns each table's row count and a hash of its rows. */
export async function digestHistory(pool: pg.Pool) {
  const digests: Record<string, { rowCount: number; hash: string | null }> = {};
  for (const table of ARCHIVE_TABLES) {
    const result = await pool.query(
      `SELECT count(*) AS "rowCount",
              md5(string_agg(stored::text, '' ORDER BY ${listColumns(KEY_FIELDS[table])})) AS hash
       FROM ${getRelationName(table)} AS stored`,
    );
    digests[table] = result.rows[0];
  }
  return digests;
}

export async function clearHistory(pool: pg.Pool) {
  const relations = ['history.origin', ...ARCHIVE_TABLES.map(getRelationName)];
  await pool.query(relations.map((relation) => `DELETE FROM ${relation}`).join(';'));
}
