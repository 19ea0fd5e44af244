import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { Screen } from '@/components/common/Screen';
import { useMarkRead } from '@/hooks/chat/use-mark-read';
import type { AgentPublic } from '@/types/api.generated';

import { Composer } from './composer/Composer';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { THREAD_HEADER_ACTIONS } from './thread-header-actions';
import { ThreadMessages } from './ThreadMessages';

export function ThreadScreen({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation('chat');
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
        <ThreadMessages agent={agent} />
        <ConnectionBanner hint={t('composer.offlineHint')} />
        {agent.archived || agent.overLimit ? (
          <ReadOnlyNotice agent={agent} />
        ) : (
          <Composer agent={agent} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
