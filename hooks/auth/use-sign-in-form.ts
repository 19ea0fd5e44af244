import { z } from 'zod';

import { useForm, type Form } from '@/hooks/use-form';
import { useRuntime } from '@/hooks/use-runtime';
import { logIn, signUp } from '@/services/api/auth';
import { currentPasswordSchema, emailSchema, newPasswordSchema } from '@/utils/auth-schemas';

export type SignInMode = 'signIn' | 'signUp';

const SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: currentPasswordSchema }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

export function useSignInForm(mode: SignInMode): Form<{ email: string; password: string }> {
  const runtime = useRuntime();
  return useForm({
    schema: SCHEMAS[mode],
    initialValues: { email: '', password: '' },
    onSubmit: (values) => (mode === 'signUp' ? signUp(runtime, values) : logIn(runtime, values)),
  });
}
