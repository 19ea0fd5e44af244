import { useRef, useState } from 'react';

import { getErrorCode, logUnexpectedError } from '@/utils/app-error';

import { useErrorText } from './use-error-text';
import { useSnackbar } from './use-overlays';

export interface Action<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/** Wraps what a control does: a second tap while pending is ignored and a failure is shown. */
export function useAction<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const showSnackbar = useSnackbar();
  const getErrorText = useErrorText();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);

  async function runOperation(...args: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await operation(...args);
    } catch (error) {
      logUnexpectedError(error);
      showSnackbar(getErrorText(getErrorCode(error)));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runOperation(...args), isPending };
}
