import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { Touchable } from '@/components/common/Touchable';
import { mediaColors, radius, spacing } from '@/constants/theme';
import { useAttachment } from '@/hooks/attachments/use-attachment';
import { useAttachmentTexts } from '@/hooks/attachments/use-attachment-texts';
import { useMediaOverlays } from '@/hooks/attachments/use-media-overlays';
import { useAppTheme } from '@/hooks/use-app-theme';

import { AttachmentImage } from './AttachmentImage';

interface ImageTileProps {
  attachmentId: string;
  /** Must give the tile its size. */
  style: StyleProp<ViewStyle>;
}

/** An image that opens the viewer, with its state on top until the server has it. */
export function ImageTile({ attachmentId, style }: ImageTileProps): ReactElement {
  const { t } = useTranslation('files');
  const { colors } = useAppTheme();
  const { showImage } = useMediaOverlays();
  const state = useAttachment(attachmentId);
  const { name, detail } = useAttachmentTexts(state);

  return (
    <Touchable
      label={t('actions.viewItem', { name })}
      accessibilityHint={detail}
      disabled={!state.file}
      onPress={() => showImage(attachmentId)}
      style={[styles.tile, { borderColor: colors.cardBorder }, style]}
    >
      <AttachmentImage attachmentId={attachmentId} style={StyleSheet.absoluteFill} />
      {state.status !== 'stored' && (
        <View style={styles.status}>
          <Text variant="labelSmall" style={styles.statusText}>
            {detail}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  status: { padding: spacing.xs, backgroundColor: mediaColors.scrim },
  statusText: { color: mediaColors.foreground, textAlign: 'center' },
});
