import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/activity/DetailLine';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-records';
import type { MemoryPublic } from '@/types/api.generated';

const SOURCE_ICONS = {
  user: 'account-outline',
  agent: 'message-text-outline',
  approval: 'shield-check-outline',
} as const;

export function MemorySource({ memory }: { memory: MemoryPublic }): ReactElement {
  const { t } = useTranslation('memory');
  const name = useRecord('agents', memory.agentId)?.name ?? t('deletedAgent');
  const day = useDateFormatter().formatDay(memory.updatedAt);
  const source = t(`sources.${memory.source}`, { name });
  return <DetailLine icon={SOURCE_ICONS[memory.source]} text={`${source} · ${day}`} />;
}
