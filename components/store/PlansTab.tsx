import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoreCatalog } from '@/hooks/store/use-store-catalog';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useUser } from '@/hooks/use-records';

import { PlanPicker } from './PlanPicker';

export function PlansTab({ catalog }: { catalog: StoreCatalog }): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const { formatDay } = useDateFormatter();
  const { tier, agentLimit } = useUser();
  const { subscription } = catalog;
  const hint =
    subscription?.tier === tier
      ? t('plans.paidThrough', { date: formatDay(subscription.expiresAt) })
      : t('plans.includes', { count: agentLimit });
  return <PlanPicker catalog={catalog} headline={t(`common:tiers.${tier}`)} hint={hint} />;
}
