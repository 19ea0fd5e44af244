import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useDeleteRecord, type DeletionTarget } from '@/hooks/activity/use-delete-record';
import { useAppTheme } from '@/hooks/use-app-theme';

export function DeleteButton({
  size = 20,
  ...target
}: DeletionTarget & { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const deleteRecord = useDeleteRecord(target);
  return (
    <IconButton
      icon="delete-outline"
      size={size}
      color={colors.onSurfaceVariant}
      label={t('actions.deleteItem', { name: target.name })}
      onPress={deleteRecord.run}
    />
  );
}
