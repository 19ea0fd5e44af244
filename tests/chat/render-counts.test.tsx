import * as bubbleModule from '@/components/chat/message/Bubble';
import * as threadListModule from '@/components/chat/ThreadList';
import { applyChange, enterText, TestApp } from '@/tests/support/test-app';

const renderBubble = jest.spyOn(bubbleModule, 'Bubble');
const renderList = jest.spyOn(threadListModule, 'ThreadList');
let app: TestApp;

function emitDelta(sequence: number): Promise<void> {
  const delta = { agentId: app.server.guide.id, messageId: 'reply', sequence, text: 'word ' };
  return applyChange(() => app.server.emit('message:delta', delta));
}

beforeEach(async () => {
  app = new TestApp();
  for (const text of ['One', 'Two', 'Three']) app.server.addMessage(app.server.guide.id, { text });
  await app.open(`/agents/${app.server.guide.id}`);
  await emitDelta(0);
  expect(renderList).toHaveBeenCalled();
  renderBubble.mockClear();
  renderList.mockClear();
});

test('a delta renders one bubble and not the list', async () => {
  await emitDelta(1);

  expect(renderBubble).toHaveBeenCalledTimes(1);
  expect(renderList).not.toHaveBeenCalled();
});

test('a keystroke renders no bubble and not the list', async () => {
  await enterText('Message', 'a');

  expect(renderBubble).not.toHaveBeenCalled();
  expect(renderList).not.toHaveBeenCalled();
});
