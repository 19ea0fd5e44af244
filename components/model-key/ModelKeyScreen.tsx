import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useModelKeyStatus } from '@/hooks/model-key/use-model-key-status';
import type { ModelKeyStatus } from '@/types/api.generated';

import { ModelKeyForm } from './ModelKeyForm';
import { SavedModelKey } from './SavedModelKey';

function ModelKeyContent({ status }: { status: ModelKeyStatus }): ReactElement {
  const { t } = useTranslation('models');
  const [isReplacing, setIsReplacing] = useState(false);
  const { key, providers, hasServerKey } = status;
  const initialProvider = providers.find((provider) => provider === key?.provider) ?? providers[0];

  if (key && !isReplacing) {
    return (
      <SavedModelKey
        modelKey={key}
        hasServerKey={hasServerKey}
        onReplace={initialProvider && (() => setIsReplacing(true))}
      />
    );
  }
  if (!initialProvider) {
    return <EmptyState emoji="🔑" title={t('disabled.title')} hint={t('disabled.hint')} />;
  }
  return (
    <>
      {!key && (
        <Banner
          icon="information-outline"
          tone={hasServerKey ? 'info' : 'warning'}
          text={t(hasServerKey ? 'form.withServerKey' : 'form.withoutServerKey')}
        />
      )}
      <ModelKeyForm
        providers={providers}
        initialProvider={initialProvider}
        isCancellable={isReplacing}
        onClose={() => setIsReplacing(false)}
      />
    </>
  );
}

export function ModelKeyScreen(): ReactElement {
  const { t } = useTranslation('models');
  const query = useModelKeyStatus();
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <QueryContent query={query}>{(status) => <ModelKeyContent status={status} />}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}
