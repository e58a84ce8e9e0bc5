import { useState } from 'react';
import { useErrorMessage } from './useErrorMessage';

interface ActionRunner<Name> {
  pendingAction: Name | undefined;
  /** `describeError` defaults to the translated message of the error's code. */
  runAction(
    name: Name,
    action: () => Promise<unknown>,
    describeError?: (error: unknown) => string,
  ): void;
}

/** Runs one named action at a time, and passes each failure's message to `onFailure`. */
export function useActionRunner<Name extends string>(
  onFailure: (message: string) => void,
): ActionRunner<Name> {
  const getErrorMessage = useErrorMessage();
  const [pendingAction, setPendingAction] = useState<Name>();

  return {
    pendingAction,
    runAction(name, action, describeError) {
      if (pendingAction) return;
      setPendingAction(name);
      void action()
        .catch((error: unknown) => onFailure(describeError?.(error) ?? getErrorMessage(error)))
        .finally(() => setPendingAction(undefined));
    },
  };
}
