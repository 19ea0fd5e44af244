import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { UploadFailures } from '@/components/attachments/UploadFailures';
import { spacing } from '@/constants/theme';

import type { ComposerPartProps } from './composer-parts';
import { DraftFilePill } from './DraftFilePill';

export function DraftAttachments({ draft, updateDraft }: ComposerPartProps): ReactElement | null {
  const pillList = useRef<ScrollView>(null);
  if (draft.attachmentIds.length === 0) return null;

  function removeFromDraft(removedId: string): void {
    updateDraft(({ attachmentIds }) => ({
      attachmentIds: attachmentIds.filter((id) => id !== removedId),
    }));
  }

  return (
    <>
      <ScrollView style={styles.failures} keyboardShouldPersistTaps="handled">
        <UploadFailures attachmentIds={draft.attachmentIds} bannerStyle={styles.banner} />
      </ScrollView>
      <ScrollView
        ref={pillList}
        horizontal
        onContentSizeChange={() => pillList.current?.scrollToEnd()}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}
      >
        {draft.attachmentIds.map((id) => (
          <DraftFilePill key={id} attachmentId={id} onRemove={() => removeFromDraft(id)} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // Several failures must not push the text field off a small screen.
  failures: { maxHeight: 160 },
  banner: { margin: spacing.sm, marginBottom: 0 },
  pills: { gap: spacing.sm, padding: spacing.sm, paddingBottom: 0 },
});
