import {
  calculatorEndpoints,
  type DividendProfile,
  parseCalculatorField,
  type ScenarioFields,
} from '@sanwen/core';
import { useStore } from 'zustand';
import { type Resource, useResource } from '@/hooks/useResource';
import { type CalculatorDraft, useDraftStore } from './draftStore';
import { formatDividend } from './formatDividend';

export interface Calculator extends Omit<CalculatorDraft, 'shouldPrefill'> {
  profile: Resource<DividendProfile>;
  /** Null while either amount is empty or invalid. */
  fields: ScenarioFields | null;
  setTargetText(text: string): void;
  setDividendText(text: string): void;
  selectStock(code: string | null): void;
  closeScenario(): void;
}

export function useCalculator(): Calculator {
  const draftStore = useDraftStore();
  const { shouldPrefill, ...draft } = useStore(draftStore);
  const { code } = draft;
  const profile = useResource(
    calculatorEndpoints.getDividendProfile,
    { params: { code: code ?? '' } },
    { isEnabled: code !== null },
  );

  const latest = profile.data?.latest;
  const dividendText =
    shouldPrefill && latest ? formatDividend(latest.cashPerShare) : draft.dividendText;
  const targetMonthly = parseCalculatorField('targetMonthly', draft.targetText).value;
  const dividendPerShare = parseCalculatorField('dividendPerShare', dividendText).value;
  const isComplete = targetMonthly !== undefined && dividendPerShare !== undefined;

  return {
    ...draft,
    dividendText,
    profile,
    fields: isComplete ? { code, targetMonthly, dividendPerShare } : null,
    setTargetText: (text) => draftStore.setState({ targetText: text }),
    setDividendText: (text) => draftStore.setState({ dividendText: text, shouldPrefill: false }),
    selectStock(nextCode) {
      // One stock's dividend must not be priced at another's close.
      const isReplacement = code !== null && nextCode !== null;
      draftStore.setState({
        code: nextCode,
        dividendText: isReplacement ? '' : dividendText,
        shouldPrefill: true,
      });
    },
    closeScenario: () => draftStore.setState({ scenarioId: null }),
  };
}
