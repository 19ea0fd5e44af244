import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ReadOnlyNotice } from '@/components/chat/ReadOnlyNotice';
import { THREAD_HEADER_ACTIONS } from '@/components/chat/thread-header-actions';
import { ThreadMessages } from '@/components/chat/ThreadMessages';
import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { SuggestedRequests } from '@/components/templates/SuggestedRequests';
import { useMarkRead } from '@/hooks/chat/use-mark-read';
import type { AgentPublic } from '@/types/api.generated';

import { ImageComposer } from './ImageComposer';
import { ImageProgressList } from './ImageProgressList';

export function ImageChatScreen({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation('images');
  useMarkRead(agent);
  const Footer = agent.archived || agent.overLimit ? ReadOnlyNotice : ImageComposer;
  const actions = THREAD_HEADER_ACTIONS.map((Action, index) => (
    <Action key={index} agent={agent} />
  ));

  return (
    <Screen title={agent.name} emoji={agent.icon} actions={actions} showsConnectionBanner={false}>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {agent.lastSequence > agent.clearedThroughSequence ? (
          <ThreadMessages agent={agent} />
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
            <EmptyState emoji={agent.icon} title={t('empty.title')} hint={t('empty.hint')} />
            <SuggestedRequests agent={agent} />
          </ScrollView>
        )}
        <ImageProgressList agentId={agent.id} />
        <ConnectionBanner hint={t('offlineHint')} />
        <Footer agent={agent} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
