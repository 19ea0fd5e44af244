import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '@/components/common/EmptyState';
import { RecordList } from '@/components/common/RecordList';
import { Section } from '@/components/common/Section';
import type texts from '@/locales/en/activity.json';

type GroupName = keyof typeof texts.groups;

interface GroupedListProps<Item> {
  /** Shown in key order. An empty group has no heading. */
  groups: Partial<Record<GroupName, Item[]>>;
  renderRecord: (record: Item, groupName: GroupName) => ReactElement;
  emptyState: EmptyStateProps;
}

export function GroupedList<Item extends { id: string }>({
  groups,
  renderRecord,
  emptyState,
}: GroupedListProps<Item>): ReactElement {
  const { t } = useTranslation('activity');
  const rows = useMemo(
    () =>
      (Object.entries(groups) as [GroupName, Item[]][]).flatMap(([groupName, records]) =>
        records.map((record, index) => ({ id: record.id, record, groupName, index })),
      ),
    [groups],
  );
  return (
    <RecordList
      records={rows}
      renderRecord={({ record, groupName, index }) => (
        <Section title={index === 0 ? t(`groups.${groupName}`) : undefined}>
          {renderRecord(record, groupName)}
        </Section>
      )}
      emptyState={emptyState}
    />
  );
}
