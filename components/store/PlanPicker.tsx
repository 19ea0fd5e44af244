import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { RadioCard } from '@/components/common/RadioCard';
import { ScrollContent } from '@/components/common/ScrollContent';
import { spacing, tints } from '@/constants/theme';
import type { StoreCatalog } from '@/hooks/store/use-store-catalog';
import { useUser } from '@/hooks/use-records';
import type { PlanPublic } from '@/types/api.generated';

import { PlanBenefits } from './PlanBenefits';
import { PlanCheckout } from './PlanCheckout';
import { PlanHero } from './PlanHero';
import { PurchaseNotices } from './PurchaseNotices';
import { RestoreButton } from './RestoreButton';

const TIER_ICONS: Record<PlanPublic['tier'], { icon: IconName; tint: string }> = {
  free: { icon: 'account-outline', tint: tints.slate },
  starter: { icon: 'sprout-outline', tint: tints.green },
  plus: { icon: 'star-four-points-outline', tint: tints.violet },
  pro: { icon: 'rocket-launch-outline', tint: tints.orange },
};

interface PlanPickerProps {
  catalog: StoreCatalog;
  headline: string;
  hint: string;
}

/** The tier cards over a pinned Subscribe button. The next larger plan starts selected. */
export function PlanPicker({ catalog, headline, hint }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('store');
  const user = useUser();
  const { plans, prices } = catalog;
  const [selectedPlan, setSelectedPlan] = useState(
    () => plans.find(({ agentLimit }) => agentLimit > user.agentLimit) ?? plans.at(-1),
  );
  const selectedPrice = selectedPlan && prices.get(selectedPlan.productId);

  function formatPlanValue({ tier, productId }: PlanPublic): string | undefined {
    if (tier === user.tier) return t('plans.current');
    const price = prices.get(productId);
    return price && t('plans.monthlyPrice', { price });
  }

  return (
    <>
      <ScrollContent>
        <PlanHero headline={headline} hint={hint} />
        <PurchaseNotices catalog={catalog} />
        <View role="radiogroup" aria-label={t('tabs.plans')} style={styles.plans}>
          {plans.map((plan) => (
            <RadioCard
              key={plan.productId}
              {...TIER_ICONS[plan.tier]}
              title={t(`plans.names.${plan.tier}`)}
              description={t('plans.agentLimit', { count: plan.agentLimit })}
              value={formatPlanValue(plan)}
              isSelected={plan.productId === selectedPlan?.productId}
              onSelect={() => setSelectedPlan(plan)}
            />
          ))}
        </View>
        <PlanBenefits />
        {prices.size > 0 && <RestoreButton />}
      </ScrollContent>
      {selectedPlan && selectedPrice !== undefined && (
        <PlanCheckout plan={selectedPlan} price={selectedPrice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm } });
