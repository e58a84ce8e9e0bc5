import type { YearlyReturn } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/hooks/useFormat';
import { JumpNotice } from '../JumpNotice';

/** Splits and large capital reductions restate a dividend by more than this; stock dividends rarely do. */
const NOTABLE_RESTATEMENT_RATIO = 1 / 3;

function hasRestatedDividend({
  dividendPerShare,
  adjustedDividendPerShare,
}: YearlyReturn): boolean {
  if (!dividendPerShare || adjustedDividendPerShare === null) return false;
  return Math.abs(adjustedDividendPerShare / dividendPerShare - 1) > NOTABLE_RESTATEMENT_RATIO;
}

/** Explains the table's gaps and the figures that could mislead. `years` has the latest first. */
export function YearlyNotices({ years }: { years: YearlyReturn[] }): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatNumber } = useFormat();
  const restatedYear = years.find(hasRestatedDividend);
  const yearWithoutStart = years.find((year) => year.priceChangePct === null);
  const yearWithoutYield = years.find(
    (year) => year.priceChangePct !== null && year.yieldPct === null,
  );
  const notes = [
    restatedYear &&
      t('yearlyReturns.restatedDividend', {
        year: restatedYear.year,
        paid: formatNumber(restatedYear.dividendPerShare, { maxDigits: 2 }),
        adjusted: formatNumber(restatedYear.adjustedDividendPerShare, { maxDigits: 2 }),
      }),
    yearWithoutYield && t('yearlyReturns.noDividendRecords', { year: yearWithoutYield.year }),
    yearWithoutStart && t('yearlyReturns.noStartPrice', { year: yearWithoutStart.year }),
  ].filter((note) => note !== undefined);
  return (
    <>
      {notes.length > 0 && <Notice text={notes.join('\n')} />}
      {years.some((year) => year.spansUnexplainedJump) && <JumpNotice scope="marked" />}
    </>
  );
}
