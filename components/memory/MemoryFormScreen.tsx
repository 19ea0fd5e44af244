import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordFormScreen } from '@/components/activity/RecordFormScreen';
import { ShowInChatButton } from '@/components/chat/ShowInChatButton';
import { FormField } from '@/components/common/FormField';
import { useMemoryForm } from '@/hooks/memory/use-memories';
import type { MemoryPublic } from '@/types/api.generated';

import { MemorySource } from './MemorySource';

export function MemoryFormScreen({ memory }: { memory: MemoryPublic | undefined }): ReactElement {
  const { t } = useTranslation('memory');
  return (
    <RecordFormScreen
      {...useMemoryForm(memory)}
      title={t(memory ? 'edit' : 'create')}
      deletionTarget={memory && { collection: 'memories', recordId: memory.id, name: memory.text }}
    >
      <FormField
        name="text"
        label={t('textLabel')}
        hint={t('textHint')}
        autoFocus={!memory}
        multiline
      />
      {memory && (
        <>
          <MemorySource memory={memory} />
          <ShowInChatButton agentId={memory.agentId} sequence={memory.messageSequence} />
        </>
      )}
    </RecordFormScreen>
  );
}
