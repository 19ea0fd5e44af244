import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import type { ElementType } from 'react';
import { MarkedTokenizer } from 'react-native-marked';

import { Composer } from '@/components/chat/composer/Composer';
import { StreamingRow } from '@/components/chat/message/StreamingRow';
import { applyChange, enterText, TestApp } from '@/tests/support/test-app';

let app: TestApp;
let nextSequence: number;

function emitDelta(text: string): Promise<void> {
  const delta = { agentId: app.server.guide.id, messageId: 'reply', sequence: nextSequence, text };
  nextSequence += 1;
  return applyChange(() => app.server.emit('message:delta', delta));
}

/** Counts the elements of the whole app that `change` gives new props, in and outside `component`. */
async function countRenderedElements(component: ElementType, change: () => Promise<void>) {
  const listElements = (root = screen.UNSAFE_root): { props: object }[] => root.findAll(() => true);
  const previousProps = new Set(listElements().map(({ props }) => props));
  await change();
  const countRendered = (root = screen.UNSAFE_root) =>
    listElements(root).filter(({ props }) => !previousProps.has(props)).length;
  const insideCount = countRendered(screen.UNSAFE_root.findByType(component));
  return { insideCount, outsideCount: countRendered() - insideCount };
}

// The home screen stays mounted beneath the thread, as it does for a user.
beforeEach(async () => {
  app = new TestApp();
  nextSequence = 0;
  for (const text of ['One', 'Two', 'Three']) app.server.addMessage(app.server.guide.id, { text });
  await app.open();
  await applyChange(() => router.push(`/agents/${app.server.guide.id}`));
  await screen.findByText('One');
  await emitDelta('First ');
  // FlashList renders once more in the animation frame after its first layout.
  await applyChange(() => new Promise(requestAnimationFrame));
});

afterEach(() => jest.restoreAllMocks());

test('a delta renders only the streaming row', async () => {
  const counts = await countRenderedElements(StreamingRow, () => emitDelta('word'));

  expect(counts.insideCount).toBeGreaterThan(0);
  expect(counts.outsideCount).toBe(0);
});

test('a keystroke renders only the composer', async () => {
  const counts = await countRenderedElements(Composer, () => enterText('Message', 'a'));

  expect(counts.insideCount).toBeGreaterThan(0);
  expect(counts.outsideCount).toBe(0);
});

test('a delta of a long reply parses only the last Markdown block', async () => {
  await emitDelta('paragraph.\n\n## Heading\n\n- One\n- Two\n\n```\ncode\n```\n\nA '.repeat(30));
  await emitDelta('last');
  // The lexer calls this rule first for each block, with all the text that remains.
  const tokenizeSpace = jest.spyOn(MarkedTokenizer.prototype, 'space');

  await emitDelta(' word');

  expect(new Set(tokenizeSpace.mock.calls.flat())).toEqual(new Set(['A last word']));
  expect(screen.getAllByText('Heading')).toHaveLength(30);
  expect(screen.getByText('A last word')).toBeOnTheScreen();
});
