import { MarkedLexer } from 'react-native-marked';

import { findLastBlockOffset } from '@/utils/markdown-blocks';

/** Streams `markdown` one character at a time and returns the parts that it is split into. */
function splitWhileStreaming(markdown: string): string[] {
  const parts = [];
  let tail = '';
  for (const character of markdown) {
    tail += character;
    const offset = findLastBlockOffset(tail);
    if (offset > 0) parts.push(tail.slice(0, offset));
    tail = tail.slice(offset);
  }
  return [...parts, tail];
}

function parseBlocks(markdown: string) {
  return MarkedLexer(markdown)
    .filter(({ type }) => type !== 'space')
    .map(({ type, raw }) => ({ type, source: raw.trim() }));
}

test.each([
  ['a numbered list with blank lines', '1. One\n\n2. Two\n\n   More\n\n3. Three'],
  ['a nested list', '- One\n  - Two\n\n    Three\n- Four'],
  ['a code block with blank lines', '```python\nx = 1\n\n# Comment\n\ny = 2\n```'],
  ['a table directly under a paragraph', 'Prices:\n| A | B |\n| - | - |\n| 1 | 2 |\n| 3 | 4 |'],
  ['an underlined heading', 'Title\n====='],
  ['a line that starts like a heading', 'Tagged\n#travel today'],
  ['a quote of two paragraphs', '> One\n>\n> Two'],
  ['equal paragraphs', 'Yes\n\nYes\n\nYes'],
  ['Windows line endings', 'One\r\n\r\n- Two\r\n- Three\r\n\r\nFour'],
])('streaming keeps the blocks of %s', (_name, content) => {
  const markdown = `Before\n\n${content}\n\nAfter\n`;

  const parts = splitWhileStreaming(markdown);

  expect(parts.flatMap(parseBlocks)).toEqual(parseBlocks(markdown));
  expect(parts.at(-1)).toBe('After\n');
});
