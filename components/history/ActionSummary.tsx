import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/activity/DetailLine';
import { RecordCard } from '@/components/activity/RecordCard';
import { IconTile } from '@/components/common/IconTile';
import { RECORD_KINDS_BY_COLLECTION } from '@/constants/record-kinds';
import { tints } from '@/constants/theme';
import { useToolAction, useToolTitle } from '@/hooks/chat/use-tool-title';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useErrorText } from '@/hooks/use-error-text';
import { useRecord } from '@/hooks/use-records';
import type { ActionPublic } from '@/types/api.generated';
import { formatFieldValue } from '@/utils/approvals';

const OUTSIDE_ACTION_APPEARANCE = { icon: 'send-outline', tint: tints.indigo } as const;
const OTHER_ACTION_APPEARANCE = { icon: 'lightning-bolt-outline', tint: tints.slate } as const;

// A structured argument, such as the rows of a sheet, arrives as JSON.
const JSON_PATTERN = /^[[{]["[{]/;

interface ActionSummaryProps {
  action: ActionPublic;
  trailing?: ReactNode;
  onPress?: () => void;
}

function getSubject({ recordTitle, fields }: ActionPublic): string {
  const values = fields
    .filter(({ name }) => !/_ids?$/.test(name))
    .map(formatFieldValue)
    .filter((text) => text !== '' && !JSON_PATTERN.test(text));
  return (recordTitle ?? values.slice(0, 2).join(' · ')).replace(/\s+/g, ' ');
}

/** What was done, by which agent, when, with which account and with whose approval. */
export function ActionSummary({ action, ...props }: ActionSummaryProps): ReactElement {
  const { t } = useTranslation('history');
  const getErrorText = useErrorText();
  const { toolName, status, recordType, account, errorCode } = action;
  const actionName = useToolAction(toolName);
  const outcomeTitle = useToolTitle(toolName, status === 'approved' ? 'running' : status);
  const agentName = useRecord('agents', action.agentId)?.name ?? action.agentName;
  const time = useDateFormatter().formatDateTime(action.createdAt);
  const otherAppearance = account ? OUTSIDE_ACTION_APPEARANCE : OTHER_ACTION_APPEARANCE;
  const { icon, tint } = recordType ? RECORD_KINDS_BY_COLLECTION[recordType] : otherAppearance;
  const subject = getSubject(action);

  return (
    <RecordCard
      {...props}
      recordId={action.id}
      title={status === 'approved' ? actionName : outcomeTitle}
      leading={<IconTile icon={icon} tint={tint} />}
    >
      {subject !== '' && <DetailLine text={subject} maxLineCount={2} />}
      <DetailLine icon="clock-outline" text={`${agentName} · ${time}`} />
      {account && <DetailLine icon="at" text={account} />}
      {action.approvedAt && (
        <DetailLine icon="shield-check-outline" tone="success" text={t('approved')} />
      )}
      {account && !action.approvedAt && (
        <DetailLine icon="shield-off-outline" text={t('notAsked')} />
      )}
      {errorCode && (
        <DetailLine
          icon="alert-circle-outline"
          tone={status === 'unknown' ? 'warning' : 'error'}
          text={getErrorText(errorCode)}
        />
      )}
    </RecordCard>
  );
}
