import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useErrorText } from '@/hooks/use-error-text';

import { Banner } from './Banner';

/** Shows why the last submission of the enclosing form failed. */
export function FormError(): ReactElement | null {
  const errorCode: unknown = useFormikContext().status;
  const getErrorText = useErrorText();
  if (typeof errorCode !== 'string') return null;
  return <Banner tone="error" icon="alert-circle-outline" text={getErrorText(errorCode)} />;
}
