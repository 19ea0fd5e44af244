import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ThreadFrame } from '@/components/chat/ThreadFrame';
import { ThreadMessages } from '@/components/chat/ThreadMessages';
import { EmptyState } from '@/components/common/EmptyState';
import { SuggestedRequests } from '@/components/templates/SuggestedRequests';
import type { AgentPublic } from '@/types/api.generated';

import { ImageComposer } from './ImageComposer';
import { ImageProgressList } from './ImageProgressList';

export function ImageChatScreen({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation('images');
  return (
    <ThreadFrame
      agent={agent}
      offlineHint={t('offlineHint')}
      composer={<ImageComposer agent={agent} />}
    >
      {agent.lastSequence > agent.clearedThroughSequence ? (
        <ThreadMessages agent={agent} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <EmptyState emoji={agent.icon} title={t('empty.title')} hint={t('empty.hint')} />
          <SuggestedRequests agent={agent} />
        </ScrollView>
      )}
      <ImageProgressList agentId={agent.id} />
    </ThreadFrame>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
});
