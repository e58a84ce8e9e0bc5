import { calculatorEndpoints, type Scenario, type ScenarioFields } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useErrorToast } from '@/hooks/useErrorToast';
import { type Resource, useResource } from '@/hooks/useResource';
import { useRuntime } from '@/services/runtime';

/** Each write reports its outcome in a toast and resolves to whether it succeeded. */
interface Scenarios {
  list: Resource<{ scenarios: Scenario[] }>;
  createScenario(fields: ScenarioFields): Promise<boolean>;
  updateScenario(id: string, fields: ScenarioFields): Promise<boolean>;
  deleteScenario(scenario: Scenario): Promise<boolean>;
}

export function useScenarios(): Scenarios {
  const { t } = useTranslation('calculator');
  const { api } = useRuntime();
  const showErrorToast = useErrorToast();
  const list = useResource(calculatorEndpoints.listScenarios);

  async function reportWrite(
    write: Promise<unknown>,
    successToast: Parameters<typeof showToast>[0],
  ): Promise<boolean> {
    try {
      await write;
    } catch (error) {
      showErrorToast(error);
      void list.refresh();
      return false;
    }
    await list.refresh();
    showToast(successToast);
    return true;
  }

  function createScenario(fields: ScenarioFields): Promise<boolean> {
    return reportWrite(api.call(calculatorEndpoints.createScenario, { body: fields }), {
      message: t('scenarios.created'),
    });
  }

  return {
    list,
    createScenario,
    updateScenario: (id, fields) =>
      reportWrite(api.call(calculatorEndpoints.updateScenario, { params: { id }, body: fields }), {
        message: t('scenarios.updated'),
      }),
    deleteScenario: ({ id, createdAt, ...fields }) =>
      reportWrite(api.call(calculatorEndpoints.deleteScenario, { params: { id } }), {
        message: t('scenarios.deleted'),
        action: { label: t('scenarios.undo'), onPress: () => void createScenario(fields) },
      }),
  };
}
