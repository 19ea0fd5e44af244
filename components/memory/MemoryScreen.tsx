import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/activity/AddButton';
import { DeleteButton } from '@/components/activity/DeleteButton';
import { RecordCard } from '@/components/activity/RecordCard';
import { SyncStatusLine } from '@/components/activity/SyncStatusLine';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { useMemories } from '@/hooks/memory/use-memories';
import type { MemoryPublic } from '@/types/api.generated';

import { MemorySource } from './MemorySource';

function MemoryRow({ memory }: { memory: MemoryPublic }): ReactElement {
  return (
    <RecordCard
      recordId={memory.id}
      title={memory.text}
      trailing={<DeleteButton collection="memories" recordId={memory.id} name={memory.text} />}
      onPress={() => router.navigate(`/memory/${memory.id}`)}
    >
      <MemorySource memory={memory} />
      <SyncStatusLine collection="memories" recordId={memory.id} />
    </RecordCard>
  );
}

export function MemoryScreen(): ReactElement {
  const { t } = useTranslation('memory');
  return (
    <Screen title={t('title')}>
      <RecordList
        records={useMemories()}
        renderRecord={(memory) => <MemoryRow memory={memory} />}
        emptyState={{ emoji: '🧠', title: t('emptyTitle'), hint: t('emptyHint') }}
      />
      <AddButton label={t('create')} onPress={() => router.navigate('/memory/new')} />
    </Screen>
  );
}
