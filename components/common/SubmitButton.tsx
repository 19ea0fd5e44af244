import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Button } from './Button';

export function SubmitButton({ label }: { label: string }): ReactElement {
  const { isSubmitting, submitForm } = useFormikContext();
  return <Button label={label} isLoading={isSubmitting} onPress={submitForm} />;
}
