import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { MODEL_PROVIDERS } from '@/constants/model-providers';
import { tints } from '@/constants/theme';
import { useModelKeyActions } from '@/hooks/model-key/use-model-key-actions';
import { useErrorText } from '@/hooks/use-error-text';
import type { ModelKeyPublic } from '@/types/api.generated';
import { getErrorCode } from '@/utils/app-error';

import { KeyPrivacyNote } from './KeyPrivacyNote';

interface SavedModelKeyProps {
  modelKey: ModelKeyPublic;
  hasServerKey: boolean;
  /** Undefined when the server accepts no new key. */
  onReplace?: () => void;
}

export function SavedModelKey({
  modelKey,
  hasServerKey,
  onReplace,
}: SavedModelKeyProps): ReactElement {
  const { t } = useTranslation('models');
  const getErrorText = useErrorText();
  const { provider, model, maskedKey } = modelKey;
  const { chooseModel, keyTest, removeKey } = useModelKeyActions(model, hasServerKey);

  return (
    <>
      <ListGroup title={t('saved.title')}>
        <ListRow
          icon="key-outline"
          tint={tints.orange}
          title={MODEL_PROVIDERS[provider].name}
          description={maskedKey}
        />
        <ListRow
          icon="creation-outline"
          tint={tints.violet}
          title={t('saved.model')}
          description={model}
          isLoading={chooseModel.isPending}
          onPress={chooseModel.run}
        />
      </ListGroup>
      <Section>
        <Button
          icon="connection"
          label={t('saved.test')}
          isLoading={keyTest.isPending}
          onPress={keyTest.mutate}
        />
        {keyTest.isSuccess && (
          <Banner icon="check-circle-outline" text={t('saved.testPassed', { model })} />
        )}
        {keyTest.isError && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            text={getErrorText(getErrorCode(keyTest.error))}
          />
        )}
      </Section>
      <ListGroup>
        {onReplace && (
          <ListRow
            icon="key-change"
            tint={tints.blue}
            title={t('saved.replace')}
            onPress={onReplace}
          />
        )}
        <ListRow
          icon="key-remove"
          title={t('saved.remove')}
          isDestructive
          isLoading={removeKey.isPending}
          onPress={removeKey.run}
        />
      </ListGroup>
      <KeyPrivacyNote provider={provider} />
    </>
  );
}
