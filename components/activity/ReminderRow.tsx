import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { spacing, tints } from '@/constants/theme';
import { useDeleteReminder } from '@/hooks/activity/use-reminders';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { ReminderPublic } from '@/types/api.generated';
import { isUpcoming } from '@/utils/reminders';

export const ReminderRow = memo(function ReminderRow({
  reminder,
}: {
  reminder: ReminderPublic;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDateTime } = useDateFormatter();
  const deleteReminder = useDeleteReminder(reminder);

  return (
    <Card style={styles.row}>
      {isUpcoming(reminder) ? (
        <IconTile icon="alarm" tint={tints.orange} />
      ) : (
        <IconTile icon="alarm-check" tint={tints.slate} />
      )}
      <View style={styles.texts}>
        <Text variant="titleMedium">{reminder.text}</Text>
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {formatDateTime(reminder.fireAt)}
        </Text>
      </View>
      <IconButton
        icon="delete-outline"
        size={20}
        color={colors.onSurfaceVariant}
        label={t('actions.deleteItem', { name: reminder.text })}
        onPress={deleteReminder.run}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
});
