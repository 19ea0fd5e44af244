import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';

export function SubmitButton({ label }: { label: string }): ReactElement {
  const { isSubmitting, submitForm } = useFormikContext();

  function submitWithoutKeyboard(): void {
    // An open keyboard could hide the errors of this submission.
    Keyboard.dismiss();
    void submitForm();
  }

  return <Button label={label} isLoading={isSubmitting} onPress={submitWithoutKeyboard} />;
}
