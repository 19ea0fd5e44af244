import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import type { Action } from '@/hooks/use-action';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { deleteRecord } from '@/services/sync/record-edits';
import type { EditableCollection } from '@/utils/record-edits';

export interface DeletionTarget {
  collection: EditableCollection;
  recordId: string;
  /** Names the record in the question. */
  name: string;
  /** Runs once the user has confirmed, before the record disappears. */
  onConfirm?: () => void;
}

export function useDeleteRecord({ collection, recordId, name, onConfirm }: DeletionTarget): Action {
  const { t } = useTranslation(['activity', 'common']);
  const account = useAccount();
  return useConfirmedAction(
    {
      icon: 'delete-outline',
      title: t(`deleteQuestions.${collection}`),
      message: name,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    },
    async () => {
      onConfirm?.();
      await deleteRecord(account, collection, recordId);
    },
  );
}
