import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { useMagicLink } from '@/hooks/auth/use-magic-link';
import { useErrorText } from '@/hooks/use-error-text';
import { getErrorCode, isTransientError } from '@/utils/app-error';

export function MagicLinkScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorText = useErrorText();
  const { error, retry } = useMagicLink(token);
  const action = isTransientError(error)
    ? { label: t('common:actions.tryAgain'), onPress: retry }
    : { label: t('magic.requestNewLink'), onPress: () => router.replace('/magic-code') };

  return (
    <Screen title={t('magic.title')}>
      {error === null ? (
        <LoadingState />
      ) : (
        <EmptyState
          emoji="🔗"
          title={t('magic.linkFailed')}
          hint={getErrorText(getErrorCode(error))}
          action={action}
        />
      )}
    </Screen>
  );
}
