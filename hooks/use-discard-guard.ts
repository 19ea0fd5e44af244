import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './use-overlays';

/** Asks before leaving a screen with unsaved input. Call the result to leave after saving. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isReleased.current ||
      (await dialog.confirm({
        icon: 'pencil-off-outline',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('actions.discard'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
