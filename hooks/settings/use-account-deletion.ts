import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useForm, type Form } from '@/hooks/use-form';
import { useDialog, useSnackbar } from '@/hooks/use-overlays';
import { useUser } from '@/hooks/use-records';
import { useRuntime } from '@/hooks/use-runtime';
import { deleteAccount } from '@/services/account/deletion';
import { requestMagicMail } from '@/services/api/auth';
import { currentPasswordSchema, magicCodeSchema } from '@/utils/auth-schemas';

interface AccountDeletion {
  form: Form<{ password: string; code: string }>;
  /** Once true, the form submits `code` instead of `password`. */
  isCodeSent: boolean;
  sendCode: Action;
}

const passwordFormSchema = z.object({ password: currentPasswordSchema, code: z.string() });
const codeFormSchema = z.object({ password: z.string(), code: magicCodeSchema });

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation(['accountDeletion', 'auth']);
  const runtime = useRuntime();
  const account = useAccount();
  const { email } = useUser();
  const dialog = useDialog();
  const showSnackbar = useSnackbar();
  const [isCodeSent, setIsCodeSent] = useState(false);

  const form = useForm({
    schema: isCodeSent ? codeFormSchema : passwordFormSchema,
    initialValues: { password: '', code: '' },
    async onSubmit({ password, code }) {
      const isConfirmed = await dialog.confirm({
        icon: 'account-remove-outline',
        title: t('confirmation.title'),
        message: t('confirmation.message', { email }),
        confirmLabel: t('confirmation.action'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount(runtime.session, account, isCodeSent ? { code } : { password });
    },
  });
  const sendCode = useAction(async () => {
    await requestMagicMail(runtime, email, false);
    if (isCodeSent) showSnackbar(t('auth:magic.resent'));
    setIsCodeSent(true);
    form.resetForm();
  });

  return { form, isCodeSent, sendCode };
}
