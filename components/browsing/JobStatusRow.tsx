import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { spacing } from '@/constants/theme';
import { useCancelJob } from '@/hooks/activity/use-jobs';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { JobPublic } from '@/types/api.generated';

interface JobStatusRowProps {
  job: JobPublic;
  text: string;
  isBusy: boolean;
}

/** The live state of a monitor or browse job, with Stop until it ends. */
export function JobStatusRow({ job, text, isBusy }: JobStatusRowProps): ReactElement {
  const { t } = useTranslation('browsing');
  const { colors } = useAppTheme();
  const cancelJob = useCancelJob(job);
  const color = job.state === 'failed' ? colors.error : colors.onSurfaceVariant;

  return (
    <View style={styles.row}>
      {isBusy && <ActivityIndicator color={colors.primary} />}
      <Text accessibilityLiveRegion="polite" style={[styles.text, { color }]}>
        {text}
      </Text>
      {job.endedAt === null && (
        <Button
          variant="text"
          label={t('stop')}
          aria-label={t(job.type === 'monitor' ? 'monitor.stop' : 'browse.stop')}
          isLoading={cancelJob.isPending}
          onPress={cancelJob.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  text: { flex: 1, fontSize: 13, lineHeight: 18 },
});
