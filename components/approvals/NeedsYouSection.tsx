import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { spacing } from '@/constants/theme';
import { usePendingApprovals } from '@/hooks/approvals/use-approvals';
import { useToolAction } from '@/hooks/chat/use-tool-title';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-records';
import type { ApprovalPublic } from '@/types/api.generated';

function ApprovalRow({ approval }: { approval: ApprovalPublic }): ReactElement {
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const title = useToolAction(approval.toolName);
  const agent = useRecord('agents', approval.agentId);
  return (
    <ListRow
      icon="hand-back-right-outline"
      tint={colors.warning}
      title={title}
      description={[agent?.name, formatDateTime(approval.createdAt)].filter(Boolean).join(' · ')}
      onPress={() => router.navigate(`/approvals/${approval.id}`)}
    />
  );
}

/** Lists the pending approvals. It scrolls within a bounded height, leaving room for the tabs. */
export function NeedsYouSection(): ReactElement | null {
  const { t } = useTranslation('approvals');
  const approvals = usePendingApprovals();
  if (approvals.length === 0) return null;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.section}
      contentContainerStyle={styles.content}
    >
      <ListGroup title={t('needsYou')}>
        {approvals.map((approval) => (
          <ApprovalRow key={approval.id} approval={approval} />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 0, flexShrink: 0, maxHeight: '24%', marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
