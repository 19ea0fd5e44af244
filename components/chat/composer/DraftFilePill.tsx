import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { FileThumbnail } from '@/components/attachments/FileThumbnail';
import { TransferProgress } from '@/components/attachments/TransferProgress';
import { IconButton } from '@/components/common/IconButton';
import { spacing } from '@/constants/theme';
import { useAttachment } from '@/hooks/attachments/use-attachment';
import { useAttachmentTexts } from '@/hooks/attachments/use-attachment-texts';
import { useDiscardAttachment } from '@/hooks/attachments/use-uploads';
import { useAppTheme } from '@/hooks/use-app-theme';

interface DraftFilePillProps {
  attachmentId: string;
  onRemove: () => void;
}

export function DraftFilePill({ attachmentId, onRemove }: DraftFilePillProps): ReactElement {
  const { t } = useTranslation('files');
  const { colors } = useAppTheme();
  const state = useAttachment(attachmentId);
  const { name, detail } = useAttachmentTexts(state);
  const discardAttachment = useDiscardAttachment(attachmentId);
  const [backgroundColor, borderColor, color] =
    state.status === 'failed' || state.status === 'deleted'
      ? [colors.errorContainer, colors.error, colors.onErrorContainer]
      : [colors.attachment, colors.attachmentBorder, colors.onAttachment];

  return (
    <View style={[styles.pill, { backgroundColor, borderColor }]}>
      <FileThumbnail file={state.file} size={36} />
      <View style={styles.texts}>
        <Text variant="labelLarge" numberOfLines={1} ellipsizeMode="middle" style={{ color }}>
          {name}
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={[styles.detail, { color }]}>
          {detail}
        </Text>
        {state.status === 'uploading' && <TransferProgress progress={state.progress} />}
      </View>
      <IconButton
        icon="close"
        size={18}
        label={t('actions.removeItem', { name })}
        color={color}
        onPress={() => {
          onRemove();
          discardAttachment.run();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    borderWidth: 1,
    borderRadius: 20,
  },
  texts: { maxWidth: 150, marginLeft: spacing.sm },
  detail: { letterSpacing: 0 },
});
