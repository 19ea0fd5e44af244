import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplyAnnouncement } from '@/hooks/chat/use-reply-announcement';
import type { AgentPublic } from '@/types/api.generated';

import { Composer } from './composer/Composer';
import { ThreadFrame } from './ThreadFrame';
import { ThreadMessages } from './ThreadMessages';

export function ThreadScreen({ agent }: { agent: AgentPublic }): ReactElement {
  const { t } = useTranslation('chat');
  useReplyAnnouncement(agent);
  return (
    <ThreadFrame
      agent={agent}
      offlineHint={t('composer.offlineHint')}
      composer={<Composer agent={agent} />}
    >
      <ThreadMessages agent={agent} />
    </ThreadFrame>
  );
}
