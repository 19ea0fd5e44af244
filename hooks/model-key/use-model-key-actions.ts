import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useDialog, useMenu, type MenuOption } from '@/hooks/use-overlays';
import { changeModel, fetchModels, removeModelKey, testModelKey } from '@/services/api/model-key';

interface ModelKeyActions {
  chooseModel: Action;
  keyTest: UseMutationResult<void, Error, void>;
  removeKey: Action;
}

export function useModelKeyActions(currentModel: string, hasServerKey: boolean): ModelKeyActions {
  const { t } = useTranslation('models');
  const account = useAccount();
  const dialog = useDialog();
  const showMenu = useMenu();
  const keyTest = useMutation({ mutationFn: () => testModelKey(account) });

  const saveModel = useAction(async (model: string) => {
    await changeModel(account, model);
    keyTest.reset();
  });

  const openModelMenu = useAction(async () => {
    const options = (await fetchModels(account)).map<MenuOption>(({ id, name }) => ({
      label: name,
      icon: 'creation-outline',
      isSelected: id === currentModel,
      onSelect: () => saveModel.run(id),
    }));
    showMenu({ title: t('saved.model'), options });
  });

  const removeKey = useAction(async () => {
    const isConfirmed = await dialog.confirm({
      icon: 'key-remove',
      title: t('remove.title'),
      message: t(hasServerKey ? 'remove.withServerKey' : 'remove.withoutServerKey'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeModelKey(account);
  });

  return {
    chooseModel: {
      run: openModelMenu.run,
      isPending: openModelMenu.isPending || saveModel.isPending,
    },
    keyTest,
    removeKey,
  };
}
