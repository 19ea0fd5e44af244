import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { applyChange, enterText, press, type TestApp } from '@/tests/support/test-app';

import { createVoiceApp } from './support';

const queryMicrophone = () => screen.queryByRole('button', { name: 'Dictate' });

/** Returns the function that releases the button. */
async function holdMicrophone() {
  const button = await screen.findByRole('button', { name: 'Dictate' });
  await applyChange(() => fireEvent(button, 'longPress'));
  return () => applyChange(() => fireEvent(button, 'pressOut'));
}

function recognizePhrase(app: TestApp, phrase: string, isFinal = false) {
  return applyChange(() => app.services.dictation.listener?.onResult(phrase, isFinal));
}

async function startDictation() {
  const context = createVoiceApp();
  await context.openChat();
  await press('Dictate');
  await recognizePhrase(context.app, 'Buy milk');
  return context;
}

test('acceptance check 11: a denied microphone hides the button and Settings shows a hint', async () => {
  const { app, openChat } = createVoiceApp();
  app.services.permissions.statuses.dictation = 'denied';
  await openChat();
  await applyChange(() => router.push('/settings'));

  expect(await screen.findByText(/allow the microphone and speech recognition/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  expect(queryMicrophone()).toBeNull();
});

test('the hint opens the system settings and disappears once access is allowed', async () => {
  const { app, setAppState } = createVoiceApp();
  app.services.permissions.statuses.dictation = 'denied';
  await app.open('/settings');

  await press('Dictation is off');
  app.services.permissions.statuses.dictation = 'granted';
  await setAppState('active');

  expect(app.services.permissions.openSettings).toHaveBeenCalled();
  await waitFor(() => expect(screen.queryByText('Dictation is off')).not.toBeOnTheScreen());
});

test('access is requested at first use, and a refusal hides the button', async () => {
  const { app, openChat } = createVoiceApp();
  app.services.permissions.promptAnswer = 'denied';
  await openChat();
  expect(app.services.permissions.prompts).toEqual([]);

  await press('Dictate');

  expect(app.services.permissions.prompts).toEqual(['dictation']);
  expect(app.services.dictation.listener).toBeNull();
  await waitFor(() => expect(queryMicrophone()).not.toBeOnTheScreen());
});

test('holding shows a live transcript, and releasing adds it to the draft unsent', async () => {
  const { app, openChat } = createVoiceApp();
  app.services.permissions.statuses.dictation = 'granted';
  await openChat();
  await enterText('Message', 'Note:');

  const releaseMicrophone = await holdMicrophone();
  await recognizePhrase(app, 'Buy milk.', true);
  await recognizePhrase(app, ' And');
  await recognizePhrase(app, ' And eggs');
  expect(screen.getByText('Buy milk. And eggs')).toBeOnTheScreen();
  await releaseMicrophone();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Note: Buy milk. And eggs');
  expect(app.server.socketRequests).toEqual([]);
});

test.each([
  ['Done', 'Buy milk'],
  ['Cancel', ''],
])('after a tap, %s ends the recording and leaves "%s"', async (buttonName, expectedDraft) => {
  const { app } = await startDictation();

  await press(buttonName);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(expectedDraft);
  expect(app.services.dictation.listener).toBeNull();
});

test('words heard before a failure are kept', async () => {
  const { app } = await startDictation();

  await applyChange(() => app.services.dictation.endRecognition('dictation_offline'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Buy milk');
});

test('a failure with no words shows its reason', async () => {
  const { app, openChat } = createVoiceApp();
  await openChat();
  await press('Dictate');

  await applyChange(() => app.services.dictation.endRecognition('dictation_offline'));

  expect(await screen.findByText('Dictation needs a connection on this phone.')).toBeOnTheScreen();
});

test('leaving the app ends the recording and keeps its words', async () => {
  const { app, setAppState } = await startDictation();

  await setAppState('background');

  expect(app.services.dictation.listener).toBeNull();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Buy milk');
});

test('dictation follows the chosen language', async () => {
  const { app, openChat } = createVoiceApp({}, { language: 'zh' });
  await openChat();

  await press('语音输入');
  await recognizePhrase(app, '你好。', true);
  await recognizePhrase(app, ' 明天见');

  expect(app.services.dictation.locale).toBe('zh-CN');
  expect(screen.getByText('你好。明天见')).toBeOnTheScreen();
});
