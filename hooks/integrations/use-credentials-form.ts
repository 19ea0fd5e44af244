import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useForm, type Form } from '@/hooks/use-form';
import { useSnackbar } from '@/hooks/use-overlays';
import { submitCredentials } from '@/services/api/integrations';
import type { CredentialField, IntegrationPublic } from '@/types/api.generated';

function buildFieldSchema({ pattern, required }: CredentialField): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(required ? 1 : 0, 'credential_required')
    .refine((value) => value === '' || new RegExp(pattern).test(value), 'credential_invalid');
}

export function useCredentialsForm({
  provider,
  credentialFields: fields,
}: IntegrationPublic): Form<Record<string, string>> {
  const { t } = useTranslation('integrations');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const form = useForm<Record<string, string>>({
    schema: z.object(
      Object.fromEntries(fields.map((field) => [field.name, buildFieldSchema(field)])),
    ),
    initialValues: Object.fromEntries(fields.map((field) => [field.name, field.default])),
    async onSubmit(values) {
      const { label } = await submitCredentials(account, provider, values);
      showSnackbar(t('connectedNotice', { label }));
      releaseGuard();
      router.dismissTo(`/integrations/${provider}`);
    },
  });
  const releaseGuard = useDiscardGuard(form.dirty);
  return form;
}
