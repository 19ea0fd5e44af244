import { splitSpokenSentences } from '@/utils/spoken-text';

test.each([
  ['## Plan\n\n- **Call** _Ana_\n- [x] Pay `rent`\n\n---', ['Plan', 'Call Ana', 'Pay rent']],
  ['> Quoted ~~text~~. Next!', ['Quoted text.', 'Next!']],
  ['Read [the guide](https://example.com/a_b).', ['Read the guide.']],
  ['See https://www.example.com/a?b=1. Then go.', ['See example.com.', 'Then go.']],
  ['Run:\n\n```sh\nls -la\n```\n\nDone 🎉', ['Run:', 'Done']],
  ['| Item | Cost |\n| --- | --- |\n| Tea | 3.50 |', ['Item, Cost', 'Tea, 3.50']],
  [
    'Dr. Lee is in at 9 a.m. today. Bring $4.50.',
    ['Dr. Lee is in at 9 a.m. today.', 'Bring $4.50.'],
  ],
  ["It's R&D. **An unfinished span. More", ["It's R&D.", 'An unfinished span.', 'More']],
  ['Listo. ¿Algo más?', ['Listo.', '¿Algo más?']],
  ['好的。明天见！', ['好的。', '明天见！']],
])('%j is read as plain sentences', (markdown, expectedSentences) => {
  expect(splitSpokenSentences(markdown)).toEqual(expectedSentences);
});

test('an endless sentence is split below the utterance limit of Android', () => {
  const text = 'word '.repeat(2000).trim();

  const utterances = splitSpokenSentences(text);

  expect(utterances.join(' ')).toBe(text);
  expect(Math.max(...utterances.map(({ length }) => length))).toBeLessThan(4000);
});

test('a finished sentence stays the same however the rest of the reply streams in', () => {
  const reply = [
    '# Today',
    '**Two things. Both urgent.** See [the list](https://example.com/x). Ready?',
    '1. Call Ana.\n2. Pay the rent\n10. Rest',
    '| Item | Cost |\n| --- | --- |\n| Tea | 3.50 |',
    '```\ncode. More code\n```',
    'That is all.',
  ].join('\n\n');
  const expectedSentences = splitSpokenSentences(reply);

  for (let length = 1; length < reply.length; length += 1) {
    const finishedSentences = splitSpokenSentences(reply.slice(0, length)).slice(0, -1);
    expect(finishedSentences).toEqual(expectedSentences.slice(0, finishedSentences.length));
  }
});
