import { useState } from 'react';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface ActionRunner {
  /** The name of the running action. */
  pendingAction: string | undefined;
  runAction(name: string, action: () => Promise<unknown>): void;
}

/** Runs one action at a time, and passes each failure to `onFailure` in the user's words. */
export function useActionRunner(onFailure: (message: string) => void): ActionRunner {
  const getErrorMessage = useErrorMessage();
  const [pendingAction, setPendingAction] = useState<string>();

  function runAction(name: string, action: () => Promise<unknown>): void {
    if (pendingAction) return;
    setPendingAction(name);
    void action()
      .catch((error: unknown) => onFailure(getErrorMessage(error)))
      .finally(() => setPendingAction(undefined));
  }

  return { pendingAction, runAction };
}
