import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useErrorText } from '@/hooks/use-error-text';

import { Banner } from './Banner';

interface FormErrorProps {
  /** Texts by error code, for a code that needs other wording in this form. */
  texts?: Record<string, string>;
}

/** Shows why the last submission of the enclosing form failed. */
export function FormError({ texts }: FormErrorProps): ReactElement | null {
  const errorCode: unknown = useFormikContext().status;
  const getErrorText = useErrorText();
  if (typeof errorCode !== 'string') return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      text={texts?.[errorCode] ?? getErrorText(errorCode)}
    />
  );
}
