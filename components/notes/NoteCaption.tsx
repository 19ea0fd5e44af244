import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { SyncStatusLine } from '@/components/activity/SyncStatusLine';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-records';
import type { NotePublic } from '@/types/api.generated';

/** When the note was edited, and which agent wrote it. */
export function NoteCaption({ note }: { note: NotePublic }): ReactElement {
  const { t } = useTranslation('notes');
  const { colors } = useAppTheme();
  const time = useDateFormatter().formatDateTime(note.updatedAt);
  const agent = useRecord('agents', note.agentId);
  return (
    <>
      <Text variant="bodySmall" style={[styles.caption, { color: colors.onSurfaceVariant }]}>
        {agent ? `${time} · ${agent.icon} ${t('author', { name: agent.name })}` : time}
      </Text>
      <SyncStatusLine collection="notes" recordId={note.id} />
    </>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: spacing.xs } });
