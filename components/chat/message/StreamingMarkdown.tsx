import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { findLastBlockOffset } from '@/utils/markdown-blocks';

import { MarkdownText } from './MarkdownText';

/** Renders a `text` that only grows. Finished blocks keep their props, so they are parsed once. */
export function StreamingMarkdown({ text }: { text: string }): ReactElement {
  const [offsets, setOffsets] = useState([0]);
  const tailOffset = offsets.at(-1) ?? 0;
  const finishedLength = findLastBlockOffset(text.slice(tailOffset));
  if (finishedLength > 0) setOffsets([...offsets, tailOffset + finishedLength]);

  return (
    <View style={styles.blocks}>
      {offsets.map((offset, index) => (
        <MarkdownText key={offset} text={text.slice(offset, offsets[index + 1])} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ blocks: { gap: spacing.sm } });
