import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import type { IntegrationsQuery } from '@/hooks/integrations/use-integrations';

/** The loading or error screen that is shown until `query` has data. */
export function IntegrationsPlaceholder({ query }: { query: IntegrationsQuery }): ReactElement {
  const { t } = useTranslation('integrations');
  return (
    <Screen title={t('title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
