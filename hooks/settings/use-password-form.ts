import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAccount } from '@/hooks/use-account';
import { useForm, type Form } from '@/hooks/use-form';
import { useSnackbar } from '@/hooks/use-overlays';
import { setPassword } from '@/services/api/profile';
import { currentPasswordSchema, newPasswordSchema } from '@/utils/auth-schemas';
import { navigateBack } from '@/utils/navigation';

export function usePasswordForm(
  requiresCurrentPassword: boolean,
): Form<{ currentPassword: string; password: string }> {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  return useForm({
    schema: z.object({
      currentPassword: requiresCurrentPassword ? currentPasswordSchema : z.string(),
      password: newPasswordSchema,
    }),
    initialValues: { currentPassword: '', password: '' },
    async onSubmit({ currentPassword, password }) {
      await setPassword(account, { password, currentPassword: currentPassword || undefined });
      showSnackbar(t('password.saved'));
      navigateBack();
    },
  });
}
