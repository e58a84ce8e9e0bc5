import type { DividendProfile } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';

export async function writeDividendProfiles(
  database: Queryable,
  editionId: number,
  profiles: DividendProfile[],
): Promise<void> {
  await database.query(
    `INSERT INTO dividend_profiles (edition_id, code, profile)
     SELECT $1, profile ->> 'code', profile FROM json_array_elements($2) AS profile`,
    [editionId, JSON.stringify(profiles)],
  );
}

/** Throws `stock_not_found` unless the current edition has a security with `code`. */
export async function readDividendProfile(
  database: Queryable,
  code: string,
): Promise<DividendProfile> {
  const result = await database.query<{ profile: DividendProfile }>({
    name: 'read-dividend-profile',
    text: `SELECT profile FROM dividend_profiles
           WHERE edition_id = (SELECT edition_id FROM current_edition) AND code = $1`,
    values: [code],
  });
  const [row] = result.rows;
  if (!row) throw new ApiError('stock_not_found', `No published stock has the code ${code}`);
  return row.profile;
}
