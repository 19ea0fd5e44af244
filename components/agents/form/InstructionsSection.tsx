import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';

export function InstructionsSection(): ReactElement {
  const { t } = useTranslation('agents');
  return (
    <FormField
      name="instructions"
      label={t('form.instructions')}
      placeholder={t('form.instructionsPlaceholder')}
      hint={t('form.instructionsHint')}
      multiline
    />
  );
}
