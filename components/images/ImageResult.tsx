import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AttachmentImage } from '@/components/attachments/AttachmentImage';
import { SummaryCard } from '@/components/chat/cards/SummaryCard';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { darkTheme, radius, spacing, tints } from '@/constants/theme';
import { useAttachment } from '@/hooks/attachments/use-attachment';
import { useFileActions } from '@/hooks/attachments/use-file-actions';
import { useMediaOverlays } from '@/hooks/attachments/use-media-overlays';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { ImageCard } from '@/types/api.generated';

import { ASPECT_RATIOS } from './aspect-ratios';
import { ReusePromptButton } from './ReusePromptButton';

interface ImageResultProps {
  card: ImageCard;
  agentId: string;
  attachmentId: string;
}

export function ImageResult({ card, agentId, attachmentId }: ImageResultProps): ReactElement {
  const { t } = useTranslation(['images', 'common']);
  const { colors } = useAppTheme();
  const attachment = useAttachment(attachmentId);
  const { showImage } = useMediaOverlays();
  const { saveToPhotos, shareFile } = useFileActions();
  const { prompt, aspectRatio } = card;

  if (attachment.status === 'deleted') {
    return (
      <SummaryCard
        icon="image-off-outline"
        tint={tints.slate}
        title={prompt}
        details={[t('card.deleted')]}
      />
    );
  }
  const file = attachment.status === 'stored' ? attachment.file : null;
  const shareImage = (): void | null => file && shareFile.run(file);
  const badges = [
    [t(`aspectRatios.${aspectRatio}`), colors.primaryContainer, colors.onPrimaryContainer],
    [t('common:coins', { count: card.price }), colors.warningContainer, colors.onWarningContainer],
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        label={t('card.open', { prompt })}
        onPress={() => showImage(attachmentId, prompt)}
        onLongPress={shareImage}
      >
        <AttachmentImage
          attachmentId={attachmentId}
          style={{ aspectRatio: ASPECT_RATIOS[aspectRatio].widthToHeight }}
        />
        <View style={[styles.zoomHint, { backgroundColor: colors.backdrop }]}>
          <Icon name="magnify-plus-outline" size={20} color={darkTheme.colors.onSurface} />
        </View>
      </Touchable>
      <Text variant="bodyMedium" numberOfLines={3} style={styles.prompt}>
        {prompt}
      </Text>
      <View style={styles.footer}>
        <View style={styles.badges}>
          {badges.map(([label, backgroundColor, color]) => (
            <View key={label} style={[styles.badge, { backgroundColor }]}>
              <Text variant="labelSmall" style={{ color }}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <ReusePromptButton agentId={agentId} prompt={prompt} />
        <IconButton
          icon="tray-arrow-down"
          size={22}
          label={t('card.save')}
          disabled={!file}
          isLoading={saveToPhotos.isPending}
          onPress={() => file && saveToPhotos.run(file)}
        />
        <IconButton
          icon="share-variant-outline"
          size={22}
          label={t('card.share')}
          disabled={!file}
          isLoading={shareFile.isPending}
          onPress={shareImage}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '88%', maxWidth: 400, overflow: 'hidden' },
  zoomHint: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: 6,
    borderRadius: radius.pill,
  },
  prompt: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
