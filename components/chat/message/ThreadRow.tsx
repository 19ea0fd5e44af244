import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AgentAvatar } from '@/components/agents/AgentAvatar';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { ThreadItem } from '@/utils/thread-items';

import { DayHeading } from './DayHeading';
import { MessageRow } from './MessageRow';
import { QueuedMessageRow } from './QueuedMessageRow';
import { StreamingRow } from './StreamingRow';

interface ThreadRowProps {
  item: ThreadItem;
  agentId: string;
  agentName: string;
  agentIcon: string;
}

export function ThreadRow({ item, agentId, agentName, agentIcon }: ThreadRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      {item.type === 'stored' && item.showsDay && <DayHeading instant={item.message.createdAt} />}
      {item.type !== 'queued' && item.showsAuthor && (
        <View style={styles.author}>
          <AgentAvatar icon={agentIcon} size={36} />
          <Text numberOfLines={1} style={[styles.authorName, { color: colors.onSurfaceVariant }]}>
            {agentName}
          </Text>
        </View>
      )}
      {item.type === 'stored' && <MessageRow message={item.message} />}
      {item.type === 'streaming' && <StreamingRow agentId={agentId} messageId={item.messageId} />}
      {item.type === 'queued' && <QueuedMessageRow entry={item.entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authorName: { flex: 1, fontSize: 15, fontWeight: '500' },
});
