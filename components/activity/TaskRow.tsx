import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useDueFormatter, useToggleTask } from '@/hooks/activity/use-tasks';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { TaskPublic } from '@/types/api.generated';

import { DeleteButton } from './DeleteButton';
import { DetailLine } from './DetailLine';
import { RecordCard } from './RecordCard';
import { SyncStatusLine } from './SyncStatusLine';

interface TaskRowProps {
  task: TaskPublic;
  isOverdue: boolean;
}

export const TaskRow = memo(function TaskRow({ task, isOverdue }: TaskRowProps): ReactElement {
  const { t } = useTranslation('activity');
  const { colors } = useAppTheme();
  const formatDue = useDueFormatter();
  const toggleTask = useToggleTask(task);

  return (
    <RecordCard
      recordId={task.id}
      title={task.title}
      titleStyle={task.done && [styles.doneTitle, { color: colors.onSurfaceVariant }]}
      onPress={() => router.navigate(`/tasks/${task.id}`)}
      leading={
        <Touchable
          role="checkbox"
          label={task.title}
          aria-checked={task.done}
          onPress={toggleTask.run}
          style={styles.checkbox}
        >
          <Icon
            name={task.done ? 'check-circle' : 'checkbox-blank-circle-outline'}
            size={26}
            color={task.done ? colors.primary : colors.outline}
          />
        </Touchable>
      }
      trailing={<DeleteButton collection="tasks" recordId={task.id} name={task.title} />}
    >
      {task.notes ? <DetailLine text={task.notes} maxLineCount={2} /> : null}
      {task.due !== null && (
        <DetailLine
          icon="calendar-blank-outline"
          tone={isOverdue ? 'error' : undefined}
          text={t('tasks.due', { time: formatDue(task.due) })}
        />
      )}
      <SyncStatusLine collection="tasks" recordId={task.id} />
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center', marginHorizontal: -spacing.xs },
  doneTitle: { textDecorationLine: 'line-through' },
});
