import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/constants/theme';
import type { AttachmentState } from '@/hooks/attachments/use-attachment';
import { useAttachmentTexts } from '@/hooks/attachments/use-attachment-texts';
import { useAppTheme } from '@/hooks/use-app-theme';

import { FileThumbnail } from './FileThumbnail';
import { TransferProgress } from './TransferProgress';

interface FileSummaryProps {
  state: AttachmentState;
  /** An extra line of detail. */
  caption?: string;
  /** Labels version 1 too, for a list that holds later ones. */
  showsFirstVersion?: boolean;
  trailing?: ReactNode;
}

/** A file's thumbnail, name and state, in one row. */
export function FileSummary({
  state,
  caption,
  showsFirstVersion,
  trailing,
}: FileSummaryProps): ReactElement {
  const { colors } = useAppTheme();
  const { name, detail } = useAttachmentTexts(state, showsFirstVersion);
  const color = state.status === 'failed' ? colors.error : colors.onSurfaceVariant;

  return (
    <View style={styles.row}>
      <FileThumbnail file={state.file} />
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text style={[styles.detail, { color }]}>{detail}</Text>
        {caption !== undefined && <Text style={[styles.detail, { color }]}>{caption}</Text>}
        {state.status === 'uploading' && <TransferProgress progress={state.progress} />}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  name: { fontSize: 15, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
});
