import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ListGroup } from '@/components/common/ListGroup';
import { ModelKeyRow } from '@/components/model-key/ModelKeyRow';
import { radius, spacing } from '@/constants/theme';
import { useTokenFormatter } from '@/hooks/usage/use-token-formatter';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { QuotaPublic } from '@/types/api.generated';

export function QuotaCard({ quota }: { quota: QuotaPublic }): ReactElement {
  const { t } = useTranslation('usage');
  const { colors } = useAppTheme();
  const formatTokens = useTokenFormatter();
  const { usedTokens, limitTokens } = quota;
  const isExhausted = usedTokens >= limitTokens;
  const usedPercent = isExhausted ? 100 : (100 * usedTokens) / limitTokens;

  return (
    <ListGroup title={t('quota.title')}>
      <View style={styles.content}>
        <Text variant="titleMedium">
          {t('quota.used', { used: formatTokens(usedTokens), limit: formatTokens(limitTokens) })}
        </Text>
        <View aria-hidden style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
          <View
            style={{
              width: `${usedPercent}%`,
              backgroundColor: isExhausted ? colors.error : colors.primary,
            }}
          />
        </View>
        <Text
          variant="bodySmall"
          style={{ color: isExhausted ? colors.error : colors.onSurfaceVariant }}
        >
          {t(isExhausted ? 'quota.exhausted' : 'quota.hint')}
        </Text>
      </View>
      {isExhausted && <ModelKeyRow />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  track: { height: 8, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
