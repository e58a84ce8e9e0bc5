import { useState } from 'react';

/** Returns whether `action` is in progress, and a function that starts it. */
export function usePendingAction(
  action: (() => Promise<unknown>) | undefined,
): [boolean, () => void] {
  const [isPending, setIsPending] = useState(false);
  function startAction(): void {
    if (!action) return;
    setIsPending(true);
    void action().finally(() => setIsPending(false));
  }
  return [isPending, startAction];
}
