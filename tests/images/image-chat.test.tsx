import { screen } from '@testing-library/react-native';

import { buildAttachment } from '@/tests/attachments/support';
import { buildAgent, buildJob } from '@/tests/support/builders';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';
import type { ImageCard, ImageCreate, JobPublic } from '@/types/api.generated';

const PROMPT = 'A red fox';
const CARD: ImageCard = {
  kind: 'image',
  jobId: 'job-1',
  state: 'succeeded',
  prompt: PROMPT,
  aspectRatio: 'square',
  price: 5,
  attachmentId: null,
  errorCode: null,
};

function buildImageJob(agentId: string): JobPublic {
  return buildJob({ agentId, type: 'image', state: 'running', title: PROMPT });
}

function setPrice({ server }: TestApp, coinsPerImage: number, isAvailable = true): void {
  server.onRequest('GET /price', () => ({ region: 'US', coinsPerImage, isAvailable }));
}

async function openImageChat({ coinBalance = 20, isAvailable = true } = {}) {
  const app = new TestApp({ coinBalance });
  const agent = app.server.save('agents', buildAgent({ kind: 'image' }));
  setPrice(app, 5, isAvailable);
  app.server.onRequest('POST /images', () => app.server.save('jobs', buildImageJob(agent.id)));
  await app.open(`/agents/${agent.id}`);
  await screen.findByText(isAvailable ? 'Cost: 5 coins' : /isn’t set up on this server/);
  const listOrders = () => app.server.getRequestBodies('POST /images') as ImageCreate[];
  return { app, agent, listOrders };
}

test('creates an image agent from the form', async () => {
  const app = new TestApp();
  await app.open('/agents/new');

  await enterText('Name', 'Iris');
  await press(/^Image agent/, 'radio');
  expect(screen.getByText(/added to every image description/)).toBeOnTheScreen();
  await press('Create agent');

  expect(await screen.findByLabelText('Image description')).toBeOnTheScreen();
});

test('orders an image at the shown price and clears the prompt', async () => {
  const { agent, listOrders } = await openImageChat();

  await enterText('Image description', PROMPT);
  await press('Portrait', 'radio');
  await press('Generate');

  expect(listOrders()).toMatchObject([
    { agentId: agent.id, prompt: PROMPT, aspectRatio: 'portrait', expectedPrice: 5 },
  ]);
  expect(screen.getByLabelText('Image description')).toHaveDisplayValue('');
});

test('ordering from an old message returns to the latest', async () => {
  const app = new TestApp();
  const agent = app.server.save('agents', buildAgent({ kind: 'image' }));
  app.server.addMessage(agent.id, { role: 'user', text: 'An old prompt' });
  setPrice(app, 5);
  app.server.onRequest('POST /images', () => app.server.save('jobs', buildImageJob(agent.id)));
  await app.open(`/agents/${agent.id}?message=1`);
  await screen.findByText('Cost: 5 coins');

  await enterText('Image description', PROMPT);
  await press('Generate');

  expect(await screen.findByTestId('thread-list')).toBeOnTheScreen();
});

test('offers coins instead of Generate when the balance is low', async () => {
  await openImageChat({ coinBalance: 4 });

  expect(screen.getByRole('button', { name: 'Get coins' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Generate' })).toBeNull();
});

test.each([
  ['Pay 8 coins', [8]],
  ['Cancel', []],
])('asks again when the price has changed: %s', async (answer, expectedPrices) => {
  const { app, listOrders } = await openImageChat();
  await enterText('Image description', PROMPT);
  setPrice(app, 8);

  await press('Generate');
  expect(await screen.findByText('An image now costs 8 coins instead of 5.')).toBeOnTheScreen();
  await press(answer);

  expect(listOrders().map(({ expectedPrice }) => expectedPrice)).toEqual(expectedPrices);
});

test('keeps the prompt and the job id when a request times out', async () => {
  const { app, listOrders } = await openImageChat();
  app.server.failRequest('POST /images', 504, 'request_timeout');
  await enterText('Image description', PROMPT);

  await press('Generate');
  await press('Generate');

  expect(listOrders()).toHaveLength(2);
  expect(listOrders()[1]).toEqual(listOrders()[0]);
});

test('uses a new job id when the same prompt is ordered again', async () => {
  const { listOrders } = await openImageChat();

  for (let index = 0; index < 2; index += 1) {
    await enterText('Image description', PROMPT);
    await press('Generate');
  }

  expect(new Set(listOrders().map(({ id }) => id)).size).toBe(2);
});

test('disables Generate while offline', async () => {
  const { app } = await openImageChat();
  await enterText('Image description', PROMPT);

  await applyChange(() => app.services.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('has no Generate button when the server has no image key', async () => {
  await openImageChat({ isAvailable: false });

  expect(screen.queryByRole('button', { name: 'Generate' })).toBeNull();
});

test('shows a running job after a restart and cancels it', async () => {
  const { app, agent } = await openImageChat();
  const job = buildImageJob(agent.id);
  await applyChange(() => app.server.save('jobs', job));
  app.server.onRequest('POST /jobs/:id/cancel', ({ params }) =>
    app.server.update('jobs', params.id, { state: 'cancelled', endedAt: job.createdAt }),
  );
  await app.launch(`/agents/${agent.id}`);

  await press('Cancel image');
  await press('Stop job');

  expect(app.server.get('jobs', job.id).state).toBe('cancelled');
  expect(screen.queryByText('Making your image…')).toBeNull();
});

async function openFailedImage(): Promise<void> {
  const { app, agent } = await openImageChat();
  const card: ImageCard = { ...CARD, state: 'failed', errorCode: 'image_prompt_refused' };
  await applyChange(() => app.server.addMessage(agent.id, { role: 'agent', cards: [card] }));
}

test('says why an image failed and that the coins are back', async () => {
  await openFailedImage();

  expect(screen.getByText(/doesn’t allow this description/)).toBeOnTheScreen();
  expect(screen.getByText('Your 5 coins are back in your balance.')).toBeOnTheScreen();
});

test('reuses the prompt of a failed image', async () => {
  await openFailedImage();

  await press('Use this description again');

  expect(screen.getByLabelText('Image description')).toHaveDisplayValue(PROMPT);
});

test.each([
  ['Save image', 'saveToPhotos'],
  ['Share image', 'shareFile'],
] as const)('%s passes the downloaded file to the device', async (label, methodName) => {
  const { app, agent } = await openImageChat();
  await applyChange(() => {
    const { id: attachmentId } = app.server.save('attachments', buildAttachment('fox.png'));
    app.server.addMessage(agent.id, { role: 'agent', cards: [{ ...CARD, attachmentId }] });
  });

  await press(label);

  expect(app.services.files[methodName]).toHaveBeenCalledWith(
    expect.objectContaining({ uri: expect.stringContaining('fox.png') }),
  );
});
