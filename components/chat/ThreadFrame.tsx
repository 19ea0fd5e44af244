import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { Screen } from '@/components/common/Screen';
import { useMarkRead } from '@/hooks/chat/use-mark-read';
import type { AgentPublic } from '@/types/api.generated';
import { isAgentReadOnly } from '@/utils/agents';

import { ReadOnlyNotice } from './ReadOnlyNotice';
import { THREAD_HEADER_ACTIONS } from './thread-header-actions';

interface ThreadFrameProps {
  agent: AgentPublic;
  offlineHint: string;
  /** Replaced by a notice while the agent is read-only. */
  composer: ReactNode;
  children: ReactNode;
}

/** The layout that text and image chats share. */
export function ThreadFrame({
  agent,
  offlineHint,
  composer,
  children,
}: ThreadFrameProps): ReactElement {
  useMarkRead(agent);
  return (
    <Screen
      title={agent.name}
      emoji={agent.icon}
      showsConnectionBanner={false}
      actions={THREAD_HEADER_ACTIONS.map((HeaderAction, index) => (
        <HeaderAction key={index} agent={agent} />
      ))}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {children}
        <ConnectionBanner hint={offlineHint} />
        {isAgentReadOnly(agent) ? <ReadOnlyNotice agent={agent} /> : composer}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
