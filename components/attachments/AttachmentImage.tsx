import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useImageSource } from '@/hooks/attachments/use-attachment';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useConnectionStatus } from '@/hooks/use-connection';

interface AttachmentImageProps {
  attachmentId: string;
  variant?: 'original' | 'preview';
  contentFit?: ImageContentFit;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** An uploaded or queued image. The control around it carries the accessibility label. */
export function AttachmentImage({
  attachmentId,
  variant = 'preview',
  contentFit = 'cover',
  style,
}: AttachmentImageProps): ReactElement {
  const { colors } = useAppTheme();
  const source = useImageSource(attachmentId, variant);
  // A failed image loads again when its source or the connection changes.
  const attemptKey = `${source?.uri} ${useConnectionStatus()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey !== null && failedAttemptKey !== attemptKey) setFailedAttemptKey(null);
  const hasFailed = failedAttemptKey === attemptKey;

  // The preview may be cached while offline, and every device can decode it.
  if (hasFailed && variant === 'original') {
    return <AttachmentImage attachmentId={attachmentId} contentFit={contentFit} style={style} />;
  }
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {hasFailed ? (
        <Icon name="image-off-outline" color={colors.outline} />
      ) : (
        <Image
          testID="attachment-image"
          source={source}
          recyclingKey={attachmentId}
          contentFit={contentFit}
          allowDownscaling={variant === 'preview'}
          transition={200}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
