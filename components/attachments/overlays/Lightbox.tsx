import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AttachmentImage } from '@/components/attachments/AttachmentImage';
import { IconButton } from '@/components/common/IconButton';
import { mediaColors } from '@/constants/theme';
import { useAttachment } from '@/hooks/attachments/use-attachment';
import { useAttachmentTexts } from '@/hooks/attachments/use-attachment-texts';
import { useExportPdf, useFileActions } from '@/hooks/attachments/use-file-actions';
import type { AttachmentPublic } from '@/types/api.generated';

import { MediaFrame } from './MediaFrame';
import { ZoomableView } from './ZoomableView';

// A larger bitmap can exceed what Android's canvas draws.
const MAX_DECODED_PIXEL_COUNT = 16_000_000;

function ImageActions({ image }: { image: AttachmentPublic }): ReactElement {
  const { t } = useTranslation('files');
  const { saveToPhotos, shareFile } = useFileActions();
  const exportPdf = useExportPdf();
  return (
    <>
      <IconButton
        icon="file-pdf-box"
        label={t('actions.exportPdf')}
        color={mediaColors.foreground}
        isLoading={exportPdf.isPending}
        onPress={() => exportPdf.run({ recordType: 'attachments', id: image.id })}
      />
      <IconButton
        icon="tray-arrow-down"
        label={t('viewer.save')}
        color={mediaColors.foreground}
        isLoading={saveToPhotos.isPending}
        onPress={() => saveToPhotos.run(image)}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('actions.share')}
        color={mediaColors.foreground}
        isLoading={shareFile.isPending}
        onPress={() => shareFile.run(image)}
      />
    </>
  );
}

interface LightboxProps {
  attachmentId: string;
  caption?: string;
  onClose: () => void;
}

export function Lightbox({ attachmentId, caption, onClose }: LightboxProps): ReactElement {
  const state = useAttachment(attachmentId);
  const { name } = useAttachmentTexts(state);
  const image = state.status === 'stored' ? state.file : null;
  const pixelCount = (image?.width ?? 0) * (image?.height ?? 0);

  return (
    <MediaFrame
      title={caption ?? name}
      actions={image && <ImageActions image={image} />}
      backgroundColor={mediaColors.backdrop}
      onClose={onClose}
    >
      <ZoomableView>
        <AttachmentImage
          attachmentId={attachmentId}
          variant={pixelCount > MAX_DECODED_PIXEL_COUNT ? 'preview' : 'original'}
          contentFit="contain"
          style={styles.image}
        />
      </ZoomableView>
    </MediaFrame>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, backgroundColor: 'transparent' } });
