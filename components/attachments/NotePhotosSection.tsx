import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { NoteSectionProps } from '@/components/notes/note-sections';
import { mediaColors, radius, spacing } from '@/constants/theme';
import { useNotePhotos } from '@/hooks/attachments/use-note-photos';

import { ImageTile } from './ImageTile';

export function NotePhotosSection(props: NoteSectionProps): ReactElement {
  const { t } = useTranslation('files');
  const { showSources, isPreparing, removePhoto } = useNotePhotos(props);
  const photoIds = props.note?.photoIds ?? [];

  return (
    <View style={styles.section}>
      {photoIds.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.photos}
        >
          {photoIds.map((photoId, index) => (
            <View key={photoId}>
              <ImageTile attachmentId={photoId} style={styles.photo} />
              <Touchable
                label={t('notePhotos.removeNumbered', { number: index + 1 })}
                onPress={() => removePhoto.run(photoId)}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon name="close" size={16} color={mediaColors.foreground} />
                </View>
              </Touchable>
            </View>
          ))}
        </ScrollView>
      )}
      <Button
        variant="text"
        icon="camera-plus-outline"
        label={t('notePhotos.add')}
        isLoading={isPreparing}
        onPress={showSources}
        style={styles.addButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  photos: { gap: spacing.sm },
  photo: { width: 132, height: 132 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: 6, borderRadius: radius.pill, backgroundColor: mediaColors.scrim },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
