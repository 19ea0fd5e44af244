import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { spacing } from '@/constants/theme';
import { useRewardedVideo } from '@/hooks/store/use-rewarded-video';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useConnectionStatus } from '@/hooks/use-connection';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { RewardOffer } from '@/types/api.generated';

export function RewardCard({ offer }: { offer: RewardOffer }): ReactElement {
  const { t } = useTranslation('store');
  const { colors } = useAppTheme();
  const { formatTime } = useDateFormatter();
  const isOnline = useConnectionStatus() === 'online';
  const watchVideo = useRewardedVideo(offer.coinCount);
  const { remainingCount, dailyLimit } = offer;

  return (
    <Section title={t('video.title')}>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <Text variant="titleSmall" style={styles.reward}>
            {t('video.reward', { count: offer.coinCount })}
          </Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {remainingCount > 0
              ? t('video.remaining', { remainingCount, dailyLimit })
              : t('video.exhausted', { time: formatTime(offer.resetsAt) })}
          </Text>
        </View>
        <Button
          variant="tonal"
          icon="play-circle-outline"
          label={t('video.action')}
          disabled={!isOnline || remainingCount === 0}
          isLoading={watchVideo.isPending}
          onPress={watchVideo.run}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  reward: { fontWeight: '600' },
});
