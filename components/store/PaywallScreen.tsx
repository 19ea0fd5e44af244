import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { IconButton } from '@/components/common/IconButton';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { useCanCreateAgent } from '@/hooks/agents/use-agent-limit';
import { useStoreCatalog } from '@/hooks/store/use-store-catalog';
import { useUser } from '@/hooks/use-records';
import { navigateBack } from '@/utils/navigation';

import { PlanPicker } from './PlanPicker';

/** Replaces the agent form at the plan's limit, and continues to the form once there is room. */
export function PaywallScreen(): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const { agentLimit, tier } = useUser();
  const catalogQuery = useStoreCatalog();
  if (useCanCreateAgent()) return <Redirect href="/agents/new" />;

  const hint = t(tier === 'pro' ? 'paywall.highestTierHint' : 'paywall.hint', {
    count: agentLimit,
  });
  return (
    <Screen
      title={t('paywall.title')}
      leading={<IconButton icon="close" label={t('common:actions.close')} onPress={navigateBack} />}
      showsConnectionBanner={false}
    >
      <ConnectionBanner hint={t('offlineHint')} />
      <QueryContent query={catalogQuery}>
        {(catalog) => <PlanPicker catalog={catalog} headline={t('paywall.headline')} hint={hint} />}
      </QueryContent>
    </Screen>
  );
}
