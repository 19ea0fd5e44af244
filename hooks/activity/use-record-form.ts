import { randomUUID } from 'expo-crypto';
import type { FormikValues } from 'formik';
import { useState } from 'react';
import type { ZodType } from 'zod';

import { useAccount } from '@/hooks/use-account';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useForm, type Form } from '@/hooks/use-form';
import { createRecord, updateRecord } from '@/services/sync/record-edits';
import { navigateBack } from '@/utils/navigation';
import type { CreateFields, EditableCollection, UpdateFields } from '@/utils/record-edits';

interface RecordFormOptions<Name extends EditableCollection, Values> {
  collection: Name;
  /** Undefined for a new record. */
  recordId: string | undefined;
  schema: ZodType<Values>;
  initialValues: Values;
  convertToFields(values: Values): CreateFields<Name>;
  /** Receives the fields about to be queued. It may add to them, or throw an `AppError`. */
  prepareChanges?(changes: UpdateFields<Name>, values: Values): UpdateFields<Name>;
}

export interface RecordForm<Values> {
  form: Form<Values>;
  /** Goes back without asking about unsaved input. */
  closeForm: () => void;
}

/** A form that queues a new record, or only the fields that the user changed. */
export function useRecordForm<Name extends EditableCollection, Values extends FormikValues>({
  collection,
  recordId,
  schema,
  initialValues,
  convertToFields,
  prepareChanges = (changes) => changes,
}: RecordFormOptions<Name, Values>): RecordForm<Values> {
  const account = useAccount();
  const [newRecordId] = useState(randomUUID);
  const form = useForm({ schema, initialValues, onSubmit: saveRecord });
  const releaseGuard = useDiscardGuard(form.dirty);

  async function saveRecord(values: Values): Promise<void> {
    const fields = convertToFields(values);
    const initialFields: Record<string, unknown> = recordId
      ? convertToFields(form.initialValues)
      : {};
    const changedEntries = Object.entries(fields).filter(
      ([name, value]) => value !== initialFields[name],
    );
    const changes = prepareChanges(Object.fromEntries(changedEntries), values);
    if (!recordId) await createRecord(account, collection, newRecordId, fields);
    else if (changedEntries.length > 0) await updateRecord(account, collection, recordId, changes);
    closeForm();
  }

  function closeForm(): void {
    releaseGuard();
    navigateBack();
  }

  return { form, closeForm };
}
