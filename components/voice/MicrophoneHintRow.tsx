import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useAction } from '@/hooks/use-action';
import { useAppTheme } from '@/hooks/use-app-theme';
import { usePermission } from '@/hooks/use-permission';

export function MicrophoneHintRow(): ReactElement | null {
  const { t } = useTranslation('voice');
  const { colors } = useAppTheme();
  const permission = usePermission('dictation');
  const restoreAccess = useAction(permission.restoreAccess);
  if (permission.status !== 'denied') return null;

  return (
    <ListRow
      icon="microphone-off"
      tint={colors.warning}
      title={t('denied.title')}
      description={t('denied.hint')}
      onPress={restoreAccess.run}
    />
  );
}
