import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { QueuedAttachments } from '@/components/attachments/QueuedAttachments';
import { Button } from '@/components/common/Button';
import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useErrorText } from '@/hooks/use-error-text';
import { useOutboxEntryActions } from '@/hooks/use-outbox-entry';
import type { OutboxEntry } from '@/services/outbox/outbox';

import { UserBubble } from './Bubble';
import { MessageCaption } from './MessageCaption';

/** A message that the server has not stored: pending, or rejected with a reason. */
export function QueuedMessageRow({ entry }: { entry: OutboxEntry<'message'> }): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { colors } = useAppTheme();
  const getErrorText = useErrorText();
  const { retryEntry, discardEntry } = useOutboxEntryActions(entry.id);

  return (
    <>
      <UserBubble text={entry.payload.text.slice(0, MAX_MESSAGE_LENGTH)} />
      <QueuedAttachments entry={entry} />
      {entry.errorCode === null ? (
        <MessageCaption icon="clock-outline" text={t('pending')} isFromUser />
      ) : (
        <View>
          <Text role="alert" variant="bodySmall" style={[styles.reason, { color: colors.error }]}>
            {t('notSent', { reason: getErrorText(entry.errorCode) })}
          </Text>
          <View style={styles.actions}>
            <Button variant="text" label={t('common:actions.discard')} onPress={discardEntry.run} />
            <Button variant="text" label={t('common:actions.retry')} onPress={retryEntry.run} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'right' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
