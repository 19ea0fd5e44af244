import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/use-error-text';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  errorCode: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ errorCode, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (
    <EmptyState
      emoji="🌧️"
      title={t('loadFailed')}
      hint={getErrorText(errorCode)}
      action={{ label: t('actions.tryAgain'), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
