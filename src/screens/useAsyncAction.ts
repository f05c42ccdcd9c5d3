import { useCallback, useRef, useState } from 'react';

export const SAVE_FAILED_MESSAGE = 'Could not save. Free some storage space, then try again.';
export const DELETE_FAILED_MESSAGE = 'Could not delete. Try again.';

interface AsyncAction {
  /** Runs `action` and sets `errorMessage` if it rejects. Ignored while another action runs. */
  runAction: (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;
  errorMessage: string | null;
}

export function useAsyncAction(): AsyncAction {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunning = useRef(false);
  const runAction = useCallback<AsyncAction['runAction']>(
    async (action, failureMessage = SAVE_FAILED_MESSAGE) => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setErrorMessage(null);
      try {
        await action();
      } catch {
        setErrorMessage(failureMessage);
      } finally {
        isRunning.current = false;
      }
    },
    [],
  );
  return { runAction, errorMessage };
}
