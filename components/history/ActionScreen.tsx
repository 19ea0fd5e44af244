import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailLine } from '@/components/activity/DetailLine';
import { ShowInChatButton } from '@/components/chat/ShowInChatButton';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { RECORD_KINDS_BY_COLLECTION } from '@/constants/record-kinds';
import { spacing } from '@/constants/theme';
import { useHistoryAction } from '@/hooks/history/use-history';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecord } from '@/hooks/use-records';
import type { ActionPublic } from '@/types/api.generated';

import { ActionFields } from './ActionFields';
import { ActionSummary } from './ActionSummary';
import { UndoControl } from './UndoControl';

interface OpenRecordButtonProps {
  collection: keyof typeof RECORD_KINDS_BY_COLLECTION;
  recordId: string | null;
}

function OpenRecordButton({ collection, recordId }: OpenRecordButtonProps): ReactElement | null {
  const { t } = useTranslation('history');
  const record = useRecord(collection, recordId);
  if (!record) return null;
  const { icon, path } = RECORD_KINDS_BY_COLLECTION[collection];
  return (
    <Button
      variant="neutral"
      icon={icon}
      label={t(`open.${collection}`)}
      onPress={() => router.navigate(`${path}/${record.id}`)}
    />
  );
}

function ActionDetails({ action }: { action: ActionPublic }): ReactElement {
  const { t } = useTranslation('history');
  const { formatDateTime } = useDateFormatter();
  const { recordType, approvedAt } = action;

  return (
    <ScrollContent>
      <ActionSummary action={action} />
      <ActionFields action={action} />
      <Section title={t('cause')}>
        <Card style={styles.card}>
          <DetailLine icon="play-circle-outline" text={t(`origins.${action.origin}`)} />
          <DetailLine
            icon="shield-check-outline"
            text={
              approvedAt ? t('approvedAt', { time: formatDateTime(approvedAt) }) : t('noApproval')
            }
          />
        </Card>
      </Section>
      <View style={styles.buttons}>
        <UndoControl target={action} variant="primary" />
        {recordType && <OpenRecordButton collection={recordType} recordId={action.recordId} />}
        <ShowInChatButton agentId={action.agentId} sequence={action.messageSequence} />
      </View>
    </ScrollContent>
  );
}

export function ActionScreen({ actionId }: { actionId: string }): ReactElement {
  const { t } = useTranslation('history');
  return (
    <Screen title={t('detailsTitle')}>
      <QueryContent query={useHistoryAction(actionId)}>
        {(action) => <ActionDetails action={action} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  buttons: { gap: spacing.sm },
});
