import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAction, type Action } from '@/hooks/use-action';
import { useForm, type Form } from '@/hooks/use-form';
import { useSnackbar } from '@/hooks/use-overlays';
import { useRuntime } from '@/hooks/use-runtime';
import { redeemMagicProof, requestMagicMail } from '@/services/api/auth';
import { emailSchema, magicCodeSchema } from '@/utils/auth-schemas';

interface MagicCode {
  /** The address that the mail went to; null until one has been requested. */
  recipient: string | null;
  emailForm: Form<{ email: string }>;
  codeForm: Form<{ code: string }>;
  resendMail: Action;
}

const emailFormSchema = z.object({ email: emailSchema });
const codeFormSchema = z.object({ code: magicCodeSchema });

export function useMagicCode(initialEmail: string, isPasswordReset: boolean): MagicCode {
  const { t } = useTranslation('auth');
  const runtime = useRuntime();
  const showSnackbar = useSnackbar();
  const [recipient, setRecipient] = useState('');

  const emailForm = useForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestMagicMail(runtime, email, isPasswordReset);
      setRecipient(email);
    },
  });
  const codeForm = useForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => redeemMagicProof(runtime, { email: recipient, code }),
  });
  const resendMail = useAction(async () => {
    await requestMagicMail(runtime, recipient, isPasswordReset);
    showSnackbar(t('magic.resent'));
  });

  return { recipient: recipient || null, emailForm, codeForm, resendMail };
}
