import { z } from 'zod';

import type { ModelProvider } from '@/constants/model-providers';
import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useForm, type Form } from '@/hooks/use-form';
import { saveModelKey } from '@/services/api/model-key';

const modelKeySchema = z.object({
  provider: z.custom<ModelProvider>(),
  apiKey: z
    .string()
    .trim()
    .min(1, 'personal_key_required')
    .regex(/^[!-~]{16,512}$/, 'personal_key_malformed'),
});

export function useModelKeyForm(
  initialProvider: ModelProvider,
  onSaved: () => void,
): Form<z.infer<typeof modelKeySchema>> {
  const account = useAccount();
  const form = useForm({
    schema: modelKeySchema,
    initialValues: { provider: initialProvider, apiKey: '' },
    async onSubmit(values) {
      await saveModelKey(account, values);
      onSaved();
    },
  });
  useDiscardGuard(form.values.apiKey !== '');
  return form;
}
