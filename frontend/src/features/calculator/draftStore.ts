import type { Scenario } from '@sanwen/core';
import { createStore, type StoreApi } from 'zustand';
import { createRuntimeHook, type Runtime } from '@/services/runtime';
import { formatNumber } from '@/utils/numberFormat';
import { formatDividend } from './formatDividend';

export interface CalculatorDraft {
  code: string | null;
  targetText: string;
  dividendText: string;
  /** From picking a stock until the user edits the dividend, its payout replaces `dividendText`. */
  shouldPrefill: boolean;
  /** The saved scenario that is open for editing. */
  scenarioId: string | null;
}

const EMPTY_DRAFT: CalculatorDraft = {
  code: null,
  targetText: '',
  dividendText: '',
  shouldPrefill: false,
  scenarioId: null,
};

export function toDraft(scenario: Scenario): CalculatorDraft {
  return {
    code: scenario.code,
    targetText: formatNumber(scenario.targetMonthly),
    dividendText: formatDividend(scenario.dividendPerShare),
    shouldPrefill: false,
    scenarioId: scenario.id,
  };
}

function createDraftStore({ session }: Runtime): StoreApi<CalculatorDraft> {
  const store = createStore(() => EMPTY_DRAFT);
  session.subscribe((current, previous) => {
    if (previous.token && !current.token) store.setState(EMPTY_DRAFT);
  });
  return store;
}

/** The draft outlives the screen, so signing in to save it loses nothing. */
export const useDraftStore = createRuntimeHook(createDraftStore);
