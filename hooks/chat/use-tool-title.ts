import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { findText } from '@/locales/i18n';
import type { MessagePublic } from '@/types/api.generated';

export type ToolCall = NonNullable<MessagePublic['toolCall']>;
/** `unknown` is a call that may have taken effect. */
export type ToolStatus = ToolCall['status'] | 'unknown';

export function useToolAction(name: string): string {
  return findText(useLanguage(), `tools.${name}.action`) ?? name.replaceAll('_', ' ');
}

/**
 * Titles a tool call from the texts `tools.<name>` of any namespace. Only a call that succeeded
 * gets `done` ("Created task"); every other status is built from `action` ("Create task").
 */
export function useToolTitle(name: string, status: ToolStatus): string {
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const action = useToolAction(name);
  const doneTitle = status === 'succeeded' ? findText(language, `tools.${name}.done`) : undefined;
  return doneTitle ?? t(`toolCall.${status}`, { action });
}
