import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { radius } from '@/constants/theme';
import { useAttachment, type AttachmentState } from '@/hooks/attachments/use-attachment';
import { useAppTheme } from '@/hooks/use-app-theme';
import { isImage } from '@/utils/files';

import { FileActionBar } from './FileActionBar';
import { FileSummary } from './FileSummary';
import { ImageTile } from './ImageTile';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

function getSingleImageStyle({ status, file }: AttachmentState): ViewStyle {
  const ratio = status === 'stored' && file.width && file.height ? file.width / file.height : 1;
  return { width: 220, aspectRatio: Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, ratio)) };
}

function AttachmentItem({ id, isSingle }: { id: string; isSingle: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const state = useAttachment(id);

  if (state.file && isImage(state.file)) {
    return (
      <ImageTile
        attachmentId={id}
        style={isSingle ? getSingleImageStyle(state) : styles.gridImage}
      />
    );
  }
  return (
    <View testID="file-card" style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      <FileSummary state={state} />
      {state.status === 'stored' && <FileActionBar attachment={state.file} />}
    </View>
  );
}

interface AttachmentListProps {
  attachmentIds: readonly string[];
  isFromUser: boolean;
}

/** The images and file cards of one message, on its author's side of the thread. */
export function AttachmentList({
  attachmentIds,
  isFromUser,
}: AttachmentListProps): ReactElement | null {
  if (attachmentIds.length === 0) return null;
  return (
    <View style={[styles.list, isFromUser && styles.userList]}>
      {attachmentIds.map((id) => (
        <AttachmentItem key={id} id={id} isSingle={attachmentIds.length === 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: '88%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
  userList: { alignSelf: 'flex-end', justifyContent: 'flex-end' },
  card: { width: '100%', borderRadius: radius.card, overflow: 'hidden' },
  gridImage: { width: 120, height: 120 },
});
