import type { IsoDate } from '../../dates';
import { explainMissingCompanyData } from '../absence';
import type { StockHeader, Verdicts } from '../header';
import type { FreeStockPage } from '../schemas/page';
import type { StockHistory } from '../stockHistory';
import { HEALTH_VERDICT_MINIMUMS } from '../thresholds';
import { runHealthChecks } from './checks';

/** TWSE names the industry 金融保險 and TPEx 金融業. */
const FINANCIAL_INDUSTRY_PREFIX = '金融';

export type HealthFields = Pick<
  FreeStockPage,
  'health' | 'healthChecks' | 'healthPassed' | 'healthCaveat'
>;

export function computeHealthFields(history: StockHistory, asOf: IsoDate): HealthFields {
  const { security, statements } = history;
  const isCompany = security.kind === 'stock' || (security.kind === 'tdr' && statements.length > 0);
  if (!isCompany) {
    const health = explainMissingCompanyData(security);
    return { health, healthChecks: null, healthPassed: null, healthCaveat: null };
  }
  const checks = runHealthChecks(history, asOf);
  const healthChecks = checks.map((check) => check.status === 'pass');
  return {
    health: { isAvailable: true, checks },
    healthChecks,
    healthPassed: healthChecks.filter(Boolean).length,
    healthCaveat: getHealthCaveat(history),
  };
}

function getHealthCaveat({ security, statements }: StockHistory): StockHeader['healthCaveat'] {
  const latest = statements.at(-1);
  const reportsGrossProfit = latest !== undefined && latest.grossProfitYtd !== null;
  if (security.industry?.startsWith(FINANCIAL_INDUSTRY_PREFIX) && !reportsGrossProfit)
    return 'financial';
  // Without any statement, "weak" would describe the gap in history and not the company.
  return security.market === 'emerging' || latest === undefined ? 'limited_data' : null;
}

export function getHealthVerdict({
  healthPassed,
  healthCaveat,
}: Pick<HealthFields, 'healthPassed' | 'healthCaveat'>): Verdicts['health'] {
  if (healthPassed === null || healthCaveat !== null) return null;
  if (healthPassed >= HEALTH_VERDICT_MINIMUMS.strong) return 'strong';
  return healthPassed >= HEALTH_VERDICT_MINIMUMS.average ? 'average' : 'weak';
}
