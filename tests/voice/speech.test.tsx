import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { applyChange, press } from '@/tests/support/test-app';

import { createVoiceApp } from './support';

const MESSAGE_ID = 'reply';
const toggleSpeaker = () => press('Read replies aloud', 'switch');

async function openSpeakingChat(context = createVoiceApp()) {
  const { app, agent } = context;
  app.server.addMessage(agent.id, { text: 'An old reply.' });
  await context.openChat();
  await toggleSpeaker();
  let sequence = 0;
  return {
    ...context,
    getQueuedTexts: () => app.services.speech.queue.map(({ text }) => text),
    emitDelta: (text: string) =>
      applyChange(() =>
        app.server.emit('message:delta', {
          agentId: agent.id,
          messageId: MESSAGE_ID,
          sequence: sequence++,
          text,
        }),
      ),
    endTurn: (text: string, stopped = false) =>
      applyChange(() => app.server.endTurn(agent.id, { id: MESSAGE_ID, text, stopped })),
  };
}

type SpeakingChat = Awaited<ReturnType<typeof openSpeakingChat>>;

test('reads each new sentence once, as soon as it has streamed', async () => {
  const { emitDelta, endTurn, getQueuedTexts } = await openSpeakingChat();

  await emitDelta('**All set');
  expect(getQueuedTexts()).toEqual([]);
  await emitDelta('.** See you');
  expect(getQueuedTexts()).toEqual(['All set.']);
  await endTurn('**All set.** See you at 9.');

  expect(getQueuedTexts()).toEqual(['All set.', 'See you at 9.']);
});

test.each<[string, (chat: SpeakingChat) => Promise<void>]>([
  ['the toggle is turned off', toggleSpeaker],
  ['the user goes back', () => press('Back')],
  ['another screen covers the chat', () => applyChange(() => router.push('/settings'))],
  ['the app leaves the foreground', (chat) => chat.setAppState('background')],
  ['the user dictates', () => press('Dictate').then(() => press('Cancel'))],
])('stops for the rest of the reply when %s', async (_name, interruptSpeech) => {
  const chat = await openSpeakingChat();
  await chat.emitDelta('One. Two');
  expect(chat.getQueuedTexts()).toEqual(['One.']);

  await interruptSpeech(chat);
  await chat.endTurn('One. Two. Three.');

  expect(chat.getQueuedTexts()).toEqual([]);
});

test('stops when the reply is stopped', async () => {
  const { emitDelta, endTurn, getQueuedTexts } = await openSpeakingChat();
  await emitDelta('One. Two');

  await endTurn('One. Two', true);

  expect(getQueuedTexts()).toEqual([]);
});

test.each([
  ['daniel', 'daniel'],
  ['voice-of-another-phone', 'ava'],
  [null, 'ava'],
])(
  'with Ava as the default, an agent with ttsVoice=%s speaks as %s',
  async (ttsVoice, expectedVoiceId) => {
    const context = createVoiceApp({ ttsVoice });
    await context.app.open('/settings');
    await press('Default voice');
    await press('Ava', 'radio');
    const { app, endTurn } = await openSpeakingChat(context);

    await endTurn('Hello.');

    expect(app.services.speech.queue).toMatchObject([{ text: 'Hello.', voiceId: expectedVoiceId }]);
  },
);

test('the agent form previews and saves a voice', async () => {
  const { app, agent } = createVoiceApp();
  await app.open(`/agents/${agent.id}/edit`);

  await press('Voice');
  await press('Preview Daniel');
  expect(app.services.speech.queue).toMatchObject([{ voiceId: 'daniel' }]);
  await press('Daniel', 'radio');
  await press('Save');

  expect(app.server.getRequestBodies(`PATCH /agents/${agent.id}`)).toMatchObject([
    { ttsVoice: 'daniel' },
  ]);
});

test('the picker offers the voices of the chosen language', async () => {
  const { app } = createVoiceApp({}, { language: 'es' });
  await app.open('/settings');

  await press('Voz predeterminada');
  await press('Escuchar Mónica');

  expect(screen.queryByRole('radio', { name: 'Ava' })).toBeNull();
  expect(app.services.speech.queue).toMatchObject([{ locale: expect.stringMatching(/^es-/) }]);
});
