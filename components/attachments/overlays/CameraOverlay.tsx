import { format } from 'date-fns';
import { Image } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { mediaColors, radius, spacing } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-runtime';
import type { ViewfinderHandle } from '@/services/device/camera';
import type { LocalFile } from '@/services/device/file-picker';

import { MediaFrame } from './MediaFrame';

const SHUTTER_SIZE = 72;

export function CameraOverlay({
  onClose,
}: {
  onClose: (photo: LocalFile | null) => void;
}): ReactElement {
  const { t } = useTranslation('files');
  const { Viewfinder } = useServices().camera;
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [photo, setPhoto] = useState<LocalFile | null>(null);

  const takePhoto = useAction(async () => {
    const file = await viewfinder.current?.takePhoto();
    const fileName = `${t('camera.photoName')} ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`;
    if (file) setPhoto({ ...file, fileName });
  });
  const canTakePhoto = status === 'ready' && !takePhoto.isPending;

  const settings = (
    <>
      <IconButton
        role="switch"
        aria-checked={isFlashOn}
        icon={isFlashOn ? 'flash' : 'flash-off'}
        label={t('camera.flash')}
        color={mediaColors.foreground}
        onPress={() => setIsFlashOn(!isFlashOn)}
      />
      <IconButton
        icon="camera-flip-outline"
        label={t('camera.flip')}
        color={mediaColors.foreground}
        onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
    </>
  );

  return (
    <MediaFrame
      title={t('attach.sources.camera')}
      actions={!photo && settings}
      backgroundColor={mediaColors.background}
      onClose={() => onClose(null)}
    >
      <View style={styles.viewport}>
        <Viewfinder
          ref={viewfinder}
          facing={facing}
          isFlashOn={isFlashOn}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
        {status === 'failed' && (
          <Text role="alert" variant="bodyLarge" style={styles.failure}>
            {t('camera.failed')}
          </Text>
        )}
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            contentFit="contain"
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        )}
      </View>
      <View style={styles.controls}>
        {photo ? (
          <>
            <Button
              variant="neutral"
              label={t('camera.retake')}
              onPress={() => setPhoto(null)}
              style={styles.choice}
            />
            <Button
              label={t('camera.usePhoto')}
              onPress={() => onClose(photo)}
              style={styles.choice}
            />
          </>
        ) : (
          <Touchable
            label={t('camera.takePhoto')}
            disabled={!canTakePhoto}
            onPress={takePhoto.run}
            style={[styles.shutter, !canTakePhoto && styles.disabled]}
          >
            <View style={styles.shutterCenter} />
          </Touchable>
        )}
      </View>
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center' },
  failure: { padding: spacing.xl, color: mediaColors.foreground, textAlign: 'center' },
  photo: { backgroundColor: mediaColors.background },
  controls: {
    minHeight: SHUTTER_SIZE + 2 * spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  choice: { flex: 1 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: mediaColors.foreground,
    borderRadius: radius.pill,
  },
  shutterCenter: { flex: 1, borderRadius: radius.pill, backgroundColor: mediaColors.foreground },
  disabled: { opacity: 0.45 },
});
