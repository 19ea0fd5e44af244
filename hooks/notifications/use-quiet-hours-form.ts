import { z } from 'zod';

import type { RecordForm } from '@/hooks/activity/use-record-form';
import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useForm } from '@/hooks/use-form';
import { useUser } from '@/hooks/use-records';
import { updateProfile } from '@/services/api/profile';
import { navigateBack } from '@/utils/navigation';

const DEFAULT_QUIET_HOURS = { start: '22:00', end: '07:00' };

const schema = z
  .object({ isEnabled: z.boolean(), start: z.string(), end: z.string() })
  .refine(({ isEnabled, start, end }) => !isEnabled || start !== end, {
    path: ['end'],
    message: 'quiet_hours_empty',
  });

export function useQuietHoursForm(): RecordForm<z.infer<typeof schema>> {
  const account = useAccount();
  const { quietHours } = useUser();
  const initialValues = {
    isEnabled: Boolean(quietHours),
    ...DEFAULT_QUIET_HOURS,
    ...quietHours,
  };
  const form = useForm({
    schema,
    initialValues,
    async onSubmit({ isEnabled, ...times }) {
      await updateProfile(account, { quietHours: isEnabled ? times : null });
      closeForm();
    },
  });
  const releaseGuard = useDiscardGuard(form.dirty);

  function closeForm(): void {
    releaseGuard();
    navigateBack();
  }

  return { form, closeForm };
}
