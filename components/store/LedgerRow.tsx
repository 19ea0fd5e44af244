import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { CoinLedgerPublic } from '@/types/api.generated';

const REASON_ICONS: Record<CoinLedgerPublic['reason'], { icon: IconName; tint: string }> = {
  signup: { icon: 'gift-outline', tint: tints.violet },
  reward: { icon: 'play-circle-outline', tint: tints.sky },
  purchase: { icon: 'cart-outline', tint: tints.orange },
  image: { icon: 'image-outline', tint: tints.pink },
  refund: { icon: 'backup-restore', tint: tints.green },
};

export function LedgerRow({ entry }: { entry: CoinLedgerPublic }): ReactElement {
  const { t } = useTranslation('store');
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const isCredit = entry.delta > 0;
  return (
    <ListRow
      {...REASON_ICONS[entry.reason]}
      title={t(`history.reasons.${entry.reason}`)}
      description={formatDateTime(entry.createdAt)}
      trailing={
        <Text variant="titleMedium" style={[styles.delta, isCredit && { color: colors.success }]}>
          {`${isCredit ? '+' : '−'}${Math.abs(entry.delta)}`}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ delta: { fontWeight: '600', fontVariant: ['tabular-nums'] } });
