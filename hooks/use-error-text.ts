import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { findText } from '@/locales/i18n';

import { useLanguage } from './use-language';

/** Returns a function from an error code to the text `errors.<code>` of any namespace. */
export function useErrorText(): (code: string) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return useCallback(
    (code) => findText(language, `errors.${code}`) ?? t('errors.unknown'),
    [language, t],
  );
}
