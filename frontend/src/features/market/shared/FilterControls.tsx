import { type InvestorFilter, MARKET_WINDOWS, type MarketWindow } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/SegmentedControl';

export const STREAK_SIDES = ['buying', 'selling'] as const;
export type StreakSide = (typeof STREAK_SIDES)[number];

interface ControlProps<Value> {
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function InvestorControl<Value extends InvestorFilter>({
  investors,
  ...props
}: ControlProps<Value> & { investors: readonly Value[] }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const getLabel = (investor: InvestorFilter): string => t(`common:investors.${investor}`);
  const options = investors.map((value) => ({ value, label: getLabel(value) }));
  return <SegmentedControl label={t('filters.investor')} options={options} {...props} />;
}

export function WindowControl(props: ControlProps<MarketWindow>): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const options = MARKET_WINDOWS.map((value) => ({
    value,
    label: t('common:dayCount', { count: value }),
  }));
  return <SegmentedControl label={t('filters.window')} options={options} {...props} />;
}

export function StreakSideControl(props: ControlProps<StreakSide>): ReactElement {
  const { t } = useTranslation('market');
  const options = STREAK_SIDES.map((value) => ({ value, label: t(`sides.${value}`) }));
  return <SegmentedControl label={t('sides.label')} options={options} {...props} />;
}
