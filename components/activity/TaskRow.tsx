import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useTaskActions } from '@/hooks/activity/use-tasks';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { TaskPublic } from '@/types/api.generated';

export const TaskRow = memo(function TaskRow({ task }: { task: TaskPublic }): ReactElement {
  const { t } = useTranslation(['activity', 'common']);
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const { toggleTask, deleteTask } = useTaskActions(task);
  const secondaryStyle = { color: colors.onSurfaceVariant };

  return (
    <Card style={styles.row}>
      <Touchable
        role="checkbox"
        label={task.title}
        aria-checked={task.done}
        onPress={toggleTask.run}
        style={styles.checkbox}
      >
        {toggleTask.isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon
            name={task.done ? 'check-circle' : 'checkbox-blank-circle-outline'}
            size={26}
            color={task.done ? colors.primary : colors.outline}
          />
        )}
      </Touchable>
      <View style={styles.texts}>
        <Text variant="titleMedium" style={task.done && [styles.doneTitle, secondaryStyle]}>
          {task.title}
        </Text>
        {Boolean(task.notes) && (
          <Text variant="bodyMedium" numberOfLines={2} style={secondaryStyle}>
            {task.notes}
          </Text>
        )}
        {task.due !== null && (
          <Text variant="bodySmall" style={secondaryStyle}>
            {t('tasks.due', { time: formatDateTime(task.due) })}
          </Text>
        )}
      </View>
      <IconButton
        icon="delete-outline"
        size={20}
        color={colors.onSurfaceVariant}
        label={t('common:actions.deleteItem', { name: task.title })}
        onPress={deleteTask.run}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
  },
  checkbox: { width: 48, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
  doneTitle: { textDecorationLine: 'line-through' },
});
