import { useMemo } from 'react';

import { createDateFormatter, type DateFormatter } from '@/utils/date-format';

import { useLanguage } from './use-language';
import { useUser } from './use-records';

/** Formats in the app's language and in `timezone`, which defaults to the user's. */
export function useDateFormatter(timezone?: string): DateFormatter {
  const language = useLanguage();
  const userTimezone = useUser().timezone;
  return useMemo(
    () => createDateFormatter(language, timezone ?? userTimezone),
    [language, timezone, userTimezone],
  );
}
