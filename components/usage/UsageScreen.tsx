import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { spacing } from '@/constants/theme';
import { useUsageReport } from '@/hooks/usage/use-usage-report';
import { useRecords } from '@/hooks/use-records';
import type { UsageReport } from '@/types/api.generated';
import { groupUsageByAgent } from '@/utils/usage';

import { AgentUsageCard } from './AgentUsageCard';
import { QuotaCard } from './QuotaCard';

function UsageContent({ report }: { report: UsageReport }): ReactElement {
  const { t } = useTranslation('usage');
  const agentUsages = groupUsageByAgent(report, useRecords('agents'));
  return (
    <>
      {report.quota && <QuotaCard quota={report.quota} />}
      {agentUsages.length === 0 ? (
        <EmptyState emoji="📊" title={t('empty.title')} hint={t('empty.hint')} />
      ) : (
        <Section title={t('period', { dayCount: report.days.length })}>
          <View style={styles.cards}>
            {agentUsages.map((usage) => (
              <AgentUsageCard key={usage.agent?.id ?? 'deleted'} usage={usage} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

export function UsageScreen(): ReactElement {
  const { t } = useTranslation('usage');
  const query = useUsageReport();
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <QueryContent query={query}>{(report) => <UsageContent report={report} />}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.lg } });
