import {
  hasSameScenarioFields,
  MAX_SCENARIO_COUNT,
  type Scenario,
  type ScenarioFields,
} from '@sanwen/core';
import type pg from 'pg';
import { lockUser } from '../accounts/users';
import { type Queryable, queryOne, runInTransaction } from '../database/pool';
import { ApiError } from '../http/apiError';

const SCENARIO_COLUMNS = `id, code, target_monthly AS "targetMonthly",
  dividend_per_share::float8 AS "dividendPerShare", created_at AS "createdAt"`;

type ScenarioRow = Omit<Scenario, 'createdAt'> & { createdAt: Date };

function toScenario(row: ScenarioRow): Scenario {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function listScenarios(database: Queryable, userId: string): Promise<Scenario[]> {
  const result = await database.query<ScenarioRow>(
    `SELECT ${SCENARIO_COLUMNS} FROM scenarios WHERE user_id = $1 ORDER BY created_at DESC, id`,
    [userId],
  );
  return result.rows.map(toScenario);
}

/** Idempotent: if the user already has a scenario with `fields`, returns that one. */
export function createScenario(
  pool: pg.Pool,
  userId: string,
  fields: ScenarioFields,
  now: Date,
): Promise<Scenario> {
  return runInTransaction(pool, async (client) => {
    // Serialises the user's saves, so that both checks below hold under simultaneous requests.
    await lockUser(client, userId);

    const scenarios = await listScenarios(client, userId);
    const duplicate = scenarios.find((scenario) => hasSameScenarioFields(scenario, fields));
    if (duplicate) return duplicate;
    if (scenarios.length >= MAX_SCENARIO_COUNT) {
      const message = `An account holds at most ${MAX_SCENARIO_COUNT} scenarios`;
      throw new ApiError('scenario_limit_reached', message);
    }
    const row = await queryOne<ScenarioRow>(
      client,
      `INSERT INTO scenarios (user_id, code, target_monthly, dividend_per_share, created_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING ${SCENARIO_COLUMNS}`,
      [userId, fields.code, fields.targetMonthly, fields.dividendPerShare, now],
    );
    return toScenario(row);
  });
}

export async function updateScenario(
  database: Queryable,
  userId: string,
  scenarioId: string,
  fields: ScenarioFields,
): Promise<Scenario> {
  const result = await database.query<ScenarioRow>(
    `UPDATE scenarios SET code = $3, target_monthly = $4, dividend_per_share = $5
     WHERE user_id = $1 AND id = $2 RETURNING ${SCENARIO_COLUMNS}`,
    [userId, scenarioId, fields.code, fields.targetMonthly, fields.dividendPerShare],
  );
  const [row] = result.rows;
  if (!row) throw new ApiError('scenario_not_found', `The account has no scenario ${scenarioId}`);
  return toScenario(row);
}

export async function deleteScenario(
  database: Queryable,
  userId: string,
  scenarioId: string,
): Promise<void> {
  await database.query('DELETE FROM scenarios WHERE user_id = $1 AND id = $2', [
    userId,
    scenarioId,
  ]);
}
