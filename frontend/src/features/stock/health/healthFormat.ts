import { HEALTH_CHECK_RULES, type HealthCheckId, type HealthUnit } from '@sanwen/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/utils/formatter';
import { MISSING_VALUE } from '@/utils/numberFormat';

/** A figure within this distance of its threshold gets more decimals, so that rounding cannot contradict the result. */
const NEAR_THRESHOLD_DISTANCE = 0.05;

interface HealthFigure {
  checkId: HealthCheckId;
  value: number | null;
  unit: HealthUnit;
}

export function formatHealthFigure(
  t: TFunction<'stock'>,
  format: Formatter,
  { checkId, value, unit }: HealthFigure,
): string {
  if (value === null) return MISSING_VALUE;
  const { threshold, periodCount } = HEALTH_CHECK_RULES[checkId];
  const isNearThreshold = Math.abs(Math.abs(value) - threshold) <= NEAR_THRESHOLD_DISTANCE;
  const precision = { digits: 1, maxDigits: isNearThreshold ? 3 : 1 };
  switch (unit) {
    case 'percent':
      return format.formatPercent(value, { ...precision, signed: checkId === 'revenueGrowth' });
    case 'points':
      return t('health.units.points', {
        value: format.formatNumber(value, { ...precision, signed: true }),
      });
    case 'times':
      // Taiwanese readers expect the current ratio as a percentage.
      return t(checkId === 'currentRatio' ? 'health.units.currentRatio' : 'health.units.times', {
        value: format.formatNumber(value, precision),
        percent: format.formatPercent(value * 100, {
          digits: 0,
          maxDigits: isNearThreshold ? 1 : 0,
        }),
      });
    case 'quarters':
    case 'years':
      return t('health.units.periods', { value, periodCount });
    case 'twd':
      return format.formatTwd(value);
    case 'twdPerShare':
      return t('health.units.twdPerShare', { value: format.formatNumber(value, { maxDigits: 2 }) });
  }
}

export function formatHealthRule(t: TFunction<'stock'>, checkId: HealthCheckId): string {
  const { threshold, periodCount } = HEALTH_CHECK_RULES[checkId];
  return t(`health.checks.${checkId}.rule`, {
    threshold,
    thresholdPct: threshold * 100,
    periodCount,
  });
}

/** Takes `YYYYQn`, `YYYY-MM` or `YYYY`. */
export function formatHealthPeriod(format: Formatter, period: string): string {
  return period.includes('-') ? format.formatMonth(period) : period.replace('Q', ' Q');
}
