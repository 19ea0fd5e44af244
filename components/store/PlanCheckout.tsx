import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';
import { useCountedAgentCount } from '@/hooks/agents/use-agent-limit';
import { useCheckout } from '@/hooks/store/use-purchases';
import { useConnectionStatus } from '@/hooks/use-connection';
import { useUser } from '@/hooks/use-records';
import type { PlanPublic } from '@/types/api.generated';

import { Footnote } from './Footnote';

export function PlanCheckout({ plan, price }: { plan: PlanPublic; price: string }): ReactElement {
  const { t } = useTranslation('store');
  const { tier } = useUser();
  const isOnline = useConnectionStatus() === 'online';
  const { buyProduct, pendingProductId } = useCheckout();
  const excessAgentCount = useCountedAgentCount() - plan.agentLimit;
  const isCurrentPlan = plan.tier === tier;
  const name = t(`plans.names.${plan.tier}`);
  const purchaseLabel = t(tier === 'free' ? 'plans.subscribe' : 'plans.switch', { name });

  return (
    <View style={styles.footer}>
      {excessAgentCount > 0 && !isCurrentPlan && (
        <Banner
          tone="warning"
          icon="lock-outline"
          text={t('plans.readOnlyWarning', { count: excessAgentCount })}
        />
      )}
      <Button
        label={isCurrentPlan ? t('plans.current') : purchaseLabel}
        disabled={isCurrentPlan || !isOnline}
        isLoading={pendingProductId !== null}
        onPress={() => buyProduct(plan.productId, t('plans.subscribed', { name }))}
      />
      <Footnote text={t('plans.terms', { price })} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
