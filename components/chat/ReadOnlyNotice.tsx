import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { spacing } from '@/constants/theme';
import { useAgentActions } from '@/hooks/agents/use-agent-actions';
import type { AgentPublic } from '@/types/api.generated';

/** Replaces the composer of an agent that is archived or over the plan's limit. */
export function ReadOnlyNotice({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation(['chat', 'agents', 'store']);
  const { restoreAgent } = useAgentActions(agent);
  if (!agent.archived) {
    return (
      <Banner
        icon="lock-outline"
        text={t('readOnly.overLimit')}
        action={{
          label: t('store:plans.upgrade'),
          onPress: () => router.navigate('/store?tab=plans'),
        }}
        style={styles.notice}
      />
    );
  }
  return (
    <Banner
      icon="archive-outline"
      text={t('readOnly.archived')}
      action={{
        label: t('agents:archive.restore'),
        onPress: restoreAgent.run,
        isLoading: restoreAgent.isPending,
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
