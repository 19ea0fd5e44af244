import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/components/common/FormField';

export function EmailField(props: Omit<FormFieldProps, 'name' | 'label'>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormField
      name="email"
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
