import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from 'react-native-paper';

import { IconButton } from '@/components/common/IconButton';
import { radius, spacing } from '@/constants/theme';
import { useCancelJob } from '@/hooks/activity/use-jobs';
import { useUnfinishedImageJobs } from '@/hooks/images/use-image-jobs';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { JobPublic } from '@/types/api.generated';

const BAR_HEIGHT = 6;

function ImageProgress({ job }: { job: JobPublic }): ReactElement {
  const { t } = useTranslation('images');
  const { colors } = useAppTheme();
  const cancelJob = useCancelJob(job);
  const title = t(job.state === 'running' ? 'progress.running' : 'progress.queued');
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.details}>
        <Text variant="labelLarge" accessibilityLiveRegion="polite">
          {title}
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={{ color: colors.onSurfaceVariant }}>
          {job.title}
        </Text>
        <View style={styles.track}>
          <ProgressBar
            indeterminate
            aria-label={title}
            style={[styles.bar, { backgroundColor: colors.primaryContainer }]}
          />
        </View>
      </View>
      <IconButton
        icon="close"
        label={t('progress.cancel')}
        disabled={cancelJob.isPending}
        onPress={cancelJob.run}
      />
    </View>
  );
}

/** Drawn from synced jobs, so it is the same after a restart and on every device. */
export function ImageProgressList({ agentId }: { agentId: string }): ReactElement {
  const jobs = useUnfinishedImageJobs(agentId);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
      {jobs.map((job) => (
        <ImageProgress key={job.id} job={job} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 132 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
  },
  details: { flex: 1 },
  track: { height: BAR_HEIGHT, marginTop: spacing.sm },
  bar: { height: BAR_HEIGHT, borderRadius: radius.pill },
});
