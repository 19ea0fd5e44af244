import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useMenu } from '@/hooks/use-overlays';
import { selectEditEntries } from '@/services/sync/record-edits';

interface RejectedEdits {
  /** Why the server refused the first of them; undefined when there is none. */
  errorCode: string | undefined;
  showOptions: () => void;
}

/** The edits of one record that the server refused, which the user can retry or discard. */
export function useRejectedEdits(recordId: string): RejectedEdits {
  const { t } = useTranslation(['activity', 'common']);
  const { outbox } = useAccount();
  const showMenu = useMenu();
  const entries = useStore(
    outbox.store,
    useShallow((state) =>
      selectEditEntries(state.entries).filter(
        ({ payload, errorCode }) => errorCode !== null && payload.recordId === recordId,
      ),
    ),
  );
  const resolveEntries = useAction((method: 'retry' | 'remove') =>
    Promise.all(entries.map(({ id }) => outbox[method](id))),
  );

  return {
    errorCode: entries[0]?.errorCode ?? undefined,
    showOptions: () =>
      showMenu({
        title: t('edits.rejectedTitle'),
        options: [
          {
            label: t('common:actions.tryAgain'),
            icon: 'refresh',
            onSelect: () => resolveEntries.run('retry'),
          },
          {
            label: t('edits.discard'),
            icon: 'undo',
            isDestructive: true,
            onSelect: () => resolveEntries.run('remove'),
          },
        ],
      }),
  };
}
