import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';

import { DeleteButton } from '@/components/activity/DeleteButton';
import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { RejectedEditBanner } from '@/components/activity/RejectedEditBanner';
import { Banner } from '@/components/common/Banner';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { ThemedTextInput } from '@/components/common/ThemedTextInput';
import { MIN_TARGET_SIZE, spacing } from '@/constants/theme';
import { useNoteEditor } from '@/hooks/notes/use-note-editor';
import { useAppTheme } from '@/hooks/use-app-theme';

import { NOTE_SECTIONS } from './note-sections';
import { NoteCaption } from './NoteCaption';

const MAX_TITLE_LENGTH = 500;
const MAX_BODY_LENGTH = 200_000;

export function NoteEditorScreen({ existingNoteId }: { existingNoteId?: string }): ReactElement {
  const { t } = useTranslation(['notes', 'common']);
  const { colors } = useAppTheme();
  const editor = useNoteEditor(existingNoteId);
  const { noteId, note, saveState } = editor;
  const bodyInput = useRef<TextInput>(null);
  if (editor.isDeleted) return <MissingRecordScreen />;

  const headerActions = note && (
    <>
      <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
        {t(`saveStates.${saveState}`)}
      </Text>
      <DeleteButton
        collection="notes"
        recordId={noteId}
        name={note.title || t('untitled')}
        size={24}
        onConfirm={editor.closeWithoutSaving}
      />
    </>
  );

  return (
    <Screen title={t(existingNoteId ? 'editorTitle' : 'create')} actions={headerActions}>
      <ScrollContent style={styles.content}>
        {saveState === 'failed' && (
          <Banner
            tone="error"
            icon="alert-circle-outline"
            text={t('saveFailed')}
            action={{ label: t('common:actions.retry'), onPress: editor.saveTexts }}
          />
        )}
        <RejectedEditBanner recordId={noteId} />
        <View>
          <ThemedTextInput
            aria-label={t('titleLabel')}
            placeholder={t('titleLabel')}
            value={editor.title}
            onChangeText={editor.setTitle}
            maxLength={MAX_TITLE_LENGTH}
            autoFocus={!existingNoteId}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyInput.current?.focus()}
            style={styles.title}
          />
          {note && <NoteCaption note={note} />}
        </View>
        {NOTE_SECTIONS.map((NoteSection, index) => (
          <NoteSection key={index} noteId={noteId} note={note} saveChanges={editor.saveChanges} />
        ))}
        <ThemedTextInput
          ref={bodyInput}
          aria-label={t('bodyLabel')}
          placeholder={t('bodyPlaceholder')}
          value={editor.body}
          onChangeText={editor.setBody}
          maxLength={MAX_BODY_LENGTH}
          multiline
          scrollEnabled={false}
          style={styles.body}
        />
        {editor.body.length >= MAX_BODY_LENGTH && (
          <Banner tone="warning" icon="alert-outline" text={t('bodyFull')} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  title: { minHeight: MIN_TARGET_SIZE, padding: 0, fontSize: 24, fontWeight: '700' },
  body: {
    flexGrow: 1,
    minHeight: 200,
    padding: 0,
    fontSize: 16,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
