import { MarkedLexer } from 'react-native-marked';

// A letter or any non-ASCII character. No block marker contains one.
const CONTENT_CHARACTER = /[a-z\u0080-\uffff]/i;

/**
 * Returns the offset of the last top-level block of `markdown`, or 0 if it has only one. The last
 * line is ignored until it has content, because it can still join the block above it: `2` after a
 * list becomes the item `2. Two`.
 */
export function findLastBlockOffset(markdown: string): number {
  const lastLineOffset = markdown.lastIndexOf('\n') + 1;
  const hasContent = CONTENT_CHARACTER.test(markdown.slice(lastLineOffset));
  const source = hasContent ? markdown : markdown.slice(0, lastLineOffset);
  const [, ...laterBlocks] = MarkedLexer(source).filter(({ type }) => type !== 'space');
  const lastBlock = laterBlocks.at(-1);
  return lastBlock ? Math.max(0, source.lastIndexOf(lastBlock.raw.trimEnd())) : 0;
}
