import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { LoadingState } from '@/components/common/LoadingState';
import { SuggestedRequests } from '@/components/templates/SuggestedRequests';
import type { ThreadPages } from '@/hooks/chat/use-thread-pages';
import type { AgentPublic } from '@/types/api.generated';

interface EmptyThreadProps {
  agent: AgentPublic;
  pages: ThreadPages;
}

/** Stands where the rows would be: loading, failed, or a greeting if there are none. */
export function EmptyThread({ agent, pages }: EmptyThreadProps): ReactElement {
  const { t } = useTranslation('chat');

  function renderContent(): ReactElement {
    if (pages.isCurrent || agent.lastSequence <= agent.clearedThroughSequence) {
      const hint = t(agent.kind === 'guide' ? 'empty.guideHint' : 'empty.hint');
      return (
        <>
          <EmptyState
            emoji={agent.icon}
            title={t('empty.title', { name: agent.name })}
            hint={hint}
          />
          <SuggestedRequests agent={agent} />
        </>
      );
    }
    if (pages.errorCode)
      return <ErrorState errorCode={pages.errorCode} onRetry={pages.loadNextPage} />;
    return <LoadingState />;
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
