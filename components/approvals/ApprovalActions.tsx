import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';
import { useApprovalDecision } from '@/hooks/approvals/use-approvals';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useConnectionStatus } from '@/hooks/use-connection';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { ApprovalPublic } from '@/types/api.generated';

export function ApprovalActions({ approval }: { approval: ApprovalPublic }): ReactElement {
  const { t } = useTranslation('approvals');
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const { approve, reject } = useApprovalDecision(approval.id);
  const isOffline = useConnectionStatus() === 'offline';

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <Button
          variant="neutral"
          label={t('reject')}
          disabled={isOffline || approve.isPending}
          isLoading={reject.isPending}
          onPress={reject.run}
          style={styles.button}
        />
        {approval.fields.some(({ editable }) => editable) && (
          <Button
            variant="neutral"
            label={t('edit')}
            disabled={isOffline || approve.isPending || reject.isPending}
            onPress={() => router.navigate(`/approvals/${approval.id}/edit`)}
            style={styles.button}
          />
        )}
        <Button
          label={t('approve')}
          disabled={isOffline || reject.isPending}
          isLoading={approve.isPending}
          onPress={approve.run}
          style={styles.button}
        />
      </View>
      <Text variant="bodySmall" style={[styles.hint, { color: colors.onSurfaceVariant }]}>
        {isOffline ? t('offline') : t('expires', { time: formatDateTime(approval.expiresAt) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  hint: { textAlign: 'center' },
});
