import { useCallback, useRef, useState } from 'react';

const SAVE_FAILED_MESSAGE = 'Could not save. Free some storage space, then try again.';
export const DELETE_FAILED_MESSAGE = 'Could not delete. Try again.';

type ActionRunner = (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;

interface AsyncAction {
  /** Runs `action` and sets `errorMessage` if it rejects. For choices, where every tap counts. */
  runEveryAction: ActionRunner;
  /** The same, but ignored while its previous action runs, so that a double tap acts once. */
  runAction: ActionRunner;
  errorMessage: string | null;
}

export function useAsyncAction(): AsyncAction {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunning = useRef(false);

  const runEveryAction = useCallback<ActionRunner>(
    async (action, failureMessage = SAVE_FAILED_MESSAGE) => {
      setErrorMessage(null);
      try {
        await action();
      } catch {
        setErrorMessage(failureMessage);
      }
    },
    [],
  );

  const runAction = useCallback<ActionRunner>(
    async (action, failureMessage) => {
      if (!isRunning.current) {
        isRunning.current = true;
        await runEveryAction(action, failureMessage);
        isRunning.current = false;
      }
    },
    [runEveryAction],
  );

  return { runAction, runEveryAction, errorMessage };
}
