import { type CalculatorField, type DividendProfile, parseCalculatorField } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { useFormat } from '@/hooks/useFormat';
import type { Resource } from '@/hooks/useResource';
import { AmountField } from './AmountField';
import { formatDividend } from './formatDividend';
import { StockPicker } from './StockPicker';
import type { Calculator } from './useCalculator';

const TARGET_PRESETS = [5000, 10_000, 20_000, 30_000, 50_000];

/** Says which payouts the selected stock's prefill comes from, or why there is none. */
function usePrefillHint({ data: profile, error }: Resource<DividendProfile>): string {
  const { t } = useTranslation('calculator');
  const { formatMonth } = useFormat();
  if (!profile) return t(error ? 'prefill.unavailable' : 'prefill.loading');
  if (!profile.latest) return t('prefill.none');

  const { cashPerShare, payouts, payoutsPerYear, isAnnualized } = profile.latest;
  const periods = payouts.map(({ exDate, year }) => (exDate ? formatMonth(exDate) : year));
  const values = {
    amount: formatDividend(cashPerShare),
    count: payouts.length,
    from: periods[0],
    to: periods.at(-1),
    payoutsPerYear,
  };
  if (isAnnualized) return t('prefill.annualized', values);
  return t(payouts.length === 1 ? 'prefill.single' : 'prefill.multiple', values);
}

interface CalculatorFormProps {
  calculator: Calculator;
  onFieldFocus(field: CalculatorField): void;
}

export function CalculatorForm({ calculator, onFieldFocus }: CalculatorFormProps): ReactElement {
  const { t } = useTranslation('calculator');
  const { formatCompact, formatNumber } = useFormat();
  const prefillHint = usePrefillHint(calculator.profile);
  return (
    <Card>
      <Column gap="$sm">
        <AmountField
          field="targetMonthly"
          text={calculator.targetText}
          onChangeText={calculator.setTargetText}
          onFocus={onFieldFocus}
        />
        <SegmentedControl
          label={t('presets')}
          options={TARGET_PRESETS.map((value) => ({ value, label: formatCompact(value) }))}
          value={parseCalculatorField('targetMonthly', calculator.targetText).value ?? 0}
          onChange={(value) => calculator.setTargetText(formatNumber(value))}
        />
      </Column>
      <StockPicker code={calculator.code} onSelect={calculator.selectStock} />
      <AmountField
        field="dividendPerShare"
        text={calculator.dividendText}
        hint={calculator.code === null ? undefined : prefillHint}
        onChangeText={calculator.setDividendText}
        onFocus={onFieldFocus}
      />
    </Card>
  );
}
