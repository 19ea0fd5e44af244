import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildAgent } from '@/tests/support/builders';
import { applyChange, press, TestApp } from '@/tests/support/test-app';

const agent = buildAgent({ name: 'Otto', activeTurnId: 'turn-1' });
const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility);
let app: TestApp;

beforeEach(async () => {
  announceText.mockClear();
  app = new TestApp();
  app.server.save('agents', agent);
  app.server.addMessage(agent.id, { text: 'An earlier reply' });
  await app.open(`/agents/${agent.id}`);
});

test('a completed reply is announced once, without its Markdown', async () => {
  await applyChange(() => app.server.endTurn(agent.id, { text: 'It is **done**.' }));

  expect(announceText.mock.calls).toEqual([['Otto replied. It is done.']]);
});

test('a failed reply is announced with its reason', async () => {
  const error = { code: 'model_key_missing', message: '' };

  await applyChange(() => app.server.endTurn(agent.id, { text: '', error }));

  expect(announceText.mock.calls).toEqual([['No model key configured']]);
});

test('a reply in a thread that has lost the focus is not announced', async () => {
  await applyChange(() => router.navigate('/notes'));

  await applyChange(() => app.server.endTurn(agent.id, { text: 'It is done.' }));

  expect(announceText).not.toHaveBeenCalled();
});

test('a snackbar is announced only where there are no live regions', async () => {
  await press('Edit agent');
  await press('Archive agent');

  expect(announceText.mock.calls).toEqual(Platform.OS === 'ios' ? [['Archived Otto']] : []);
});
