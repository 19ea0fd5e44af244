import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPlaceholder } from '@/components/common/RecordsPlaceholder';
import { Screen } from '@/components/common/Screen';

export function MissingRecordScreen(): ReactElement {
  const { t } = useTranslation('activity');
  return (
    <Screen title="">
      <RecordsPlaceholder emoji="🗑️" title={t('missing.title')} hint={t('missing.hint')} />
    </Screen>
  );
}
