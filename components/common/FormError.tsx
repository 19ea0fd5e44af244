import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { useErrorText } from '@/hooks/use-error-text';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

import { Banner } from './Banner';

interface FormErrorProps {
  /** Texts by error code, for a code that needs other wording in this form. */
  texts?: Record<string, string>;
}

/** Shows why the last submission of the enclosing form failed. */
export function FormError({ texts }: FormErrorProps): ReactElement | null {
  const errorCode: unknown = useFormikContext().status;
  const getErrorText = useErrorText();
  const text =
    typeof errorCode === 'string' ? (texts?.[errorCode] ?? getErrorText(errorCode)) : undefined;
  useVoiceOverAnnouncement(text);
  if (text === undefined) return null;
  return <Banner tone="error" icon="alert-circle-outline" text={text} />;
}
