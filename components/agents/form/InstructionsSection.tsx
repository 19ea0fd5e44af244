import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import type { AgentFormValues } from '@/utils/agent-form';

export function InstructionsSection(): ReactElement {
  const { t } = useTranslation(['agents', 'images']);
  const isImageAgent = useFormikContext<AgentFormValues>().values.kind === 'image';
  return (
    <FormField
      name="instructions"
      label={t('form.instructions')}
      placeholder={t(isImageAgent ? 'images:style.placeholder' : 'form.instructionsPlaceholder')}
      hint={t(isImageAgent ? 'images:style.hint' : 'form.instructionsHint')}
      multiline
    />
  );
}
