import { z } from 'zod';

import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useForm, type Form } from '@/hooks/use-form';
import { approveCall } from '@/services/api/approvals';
import type { ApprovalPublic } from '@/types/api.generated';
import { formatFieldValue, getFieldEdits } from '@/utils/approvals';
import { navigateBack } from '@/utils/navigation';

// Only the server knows the rules of each tool's arguments.
const schema = z.record(z.string(), z.string());

/** Edits the approval's editable fields. Submitting approves the edited call. */
export function useApprovalForm({ id, fields }: ApprovalPublic): Form<Record<string, string>> {
  const account = useAccount();
  const editableFields = fields.filter(({ editable }) => editable);
  const form = useForm({
    schema,
    initialValues: Object.fromEntries(
      editableFields.map((field) => [field.name, formatFieldValue(field)]),
    ),
    async onSubmit(texts) {
      account.services.haptics.playImpact('medium');
      await approveCall(account, id, getFieldEdits(editableFields, texts));
      releaseGuard();
      navigateBack();
    },
  });
  const releaseGuard = useDiscardGuard(form.dirty);
  return form;
}
