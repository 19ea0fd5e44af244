import { useAction, type Action } from './use-action';
import { useDialog, type DialogOptions } from './use-overlays';

/** Like `useAction`, but `operation` runs only if the user confirms `question`. */
export function useConfirmedAction(
  question: DialogOptions,
  operation: () => Promise<unknown>,
): Action {
  const dialog = useDialog();
  return useAction(async () => {
    if (await dialog.confirm(question)) await operation();
  });
}
