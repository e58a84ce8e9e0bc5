import { hasSameScenarioFields, type ScenarioFields } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePendingAction } from '@/hooks/usePendingAction';
import { useIsSignedIn } from '@/hooks/useSession';
import { useScenarios } from './useScenarios';

interface SaveActionsProps {
  fields: ScenarioFields;
  openScenarioId: string | null;
  onSaved(): void;
}

export function SaveActions({ fields, openScenarioId, onSaved }: SaveActionsProps): ReactElement {
  const { t } = useTranslation('calculator');
  const isSignedIn = useIsSignedIn();
  const scenarios = useScenarios();
  const savedScenarios = scenarios.list.data?.scenarios ?? [];
  const openScenario = savedScenarios.find(({ id }) => id === openScenarioId);

  async function completeSave(save: Promise<boolean>): Promise<void> {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    if (await save) onSaved();
  }

  const [isCreating, startCreate] = usePendingAction(() =>
    completeSave(scenarios.createScenario(fields)),
  );
  const [isUpdating, startUpdate] = usePendingAction(
    openScenario && (() => completeSave(scenarios.updateScenario(openScenario.id, fields))),
  );

  if (!isSignedIn) {
    return (
      <Button
        variant="secondary"
        label={t('scenarios.signIn')}
        onPress={() => router.navigate('/sign-in')}
      />
    );
  }
  if (savedScenarios.some((scenario) => hasSameScenarioFields(scenario, fields))) {
    return <Notice tone="accent" icon="check" text={t('scenarios.saved')} />;
  }
  if (!openScenario)
    return <Button label={t('scenarios.save')} isBusy={isCreating} onPress={startCreate} />;
  return (
    <>
      <Button
        label={t('scenarios.saveChanges')}
        isBusy={isUpdating}
        isDisabled={isCreating}
        onPress={startUpdate}
      />
      <Button
        variant="secondary"
        label={t('scenarios.saveAsNew')}
        isBusy={isCreating}
        isDisabled={isUpdating}
        onPress={startCreate}
      />
    </>
  );
}
