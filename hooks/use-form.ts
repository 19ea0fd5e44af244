import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { ZodType } from 'zod';

import { getErrorCode, logUnexpectedError } from '@/utils/app-error';

export type Form<Values> = FormikContextType<Values>;

interface FormOptions<Values> {
  /** Its messages are error codes, which `FormField` shows as `errors.<code>`. */
  schema: ZodType<Values>;
  /** The form follows changes of these, such as those of a sync, until the user edits it. */
  initialValues: Values;
  /** Receives the parsed values. The code of a rejection becomes `status`, for `FormError`. */
  onSubmit(values: Values): Promise<void>;
}

export function useForm<Values extends FormikValues>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const isRequestPending = useRef(false);
  const form = useFormik<Values>({
    initialValues,
    validate(values) {
      const errors: Record<string, string> = {};
      for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
        errors[String(path[0])] ??= message;
      }
      return errors;
    },
    async onSubmit(values, { setStatus }) {
      if (isRequestPending.current) return;
      isRequestPending.current = true;
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        logUnexpectedError(error);
        setStatus(getErrorCode(error));
      } finally {
        isRequestPending.current = false;
      }
    },
  });

  const resetUneditedForm = useEffectEvent((serializedValues: string) => {
    if (!form.dirty && serializedValues !== JSON.stringify(form.initialValues)) {
      form.resetForm({ values: initialValues });
    }
  });
  const serializedInitialValues = JSON.stringify(initialValues);
  useEffect(() => resetUneditedForm(serializedInitialValues), [serializedInitialValues]);

  return form;
}
