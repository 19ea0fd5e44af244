import { screen } from '@testing-library/react-native';

import { buildAgent } from '@/tests/support/builders';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
});

describe('grid', () => {
  test('shows the unread count and last message of an agent', async () => {
    app.server.save('agents', buildAgent({ unreadCount: 2, lastMessageText: 'All **done**' }));

    await app.open();

    expect(await screen.findByLabelText('Otto, 2 unread messages')).toHaveTextContent(/All done/);
  });

  test('loads after Retry once the server can be reached', async () => {
    app.server.setReachable(false);
    await app.open();
    app.server.setReachable(true);

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Guide' })).toBeOnTheScreen();
    expect(screen.queryByText(/Can’t reach the server/)).toBeNull();
  });
});

describe('creating', () => {
  beforeEach(() => app.open('/agents/new'));

  test('opens the chat of the new agent', async () => {
    await enterText('Name', 'Mika');
    await press('Create agent');

    expect(await screen.findByPlaceholderText('Message Mika')).toBeOnTheScreen();
  });

  test.each([
    ['   ', 'Give your agent a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await enterText('Name', name);
    await press('Create agent');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(app.server.getRequestBodies('POST /agents')).toEqual([]);
  });

  test('sends the same id when saving again after a failure', async () => {
    app.server.failRequest('POST /agents', 500, 'internal_error');
    await enterText('Name', 'Mika');

    await press('Create agent');
    await press('Create agent');

    const [firstBody, secondBody] = app.server.getRequestBodies('POST /agents');
    expect(firstBody).toHaveProperty('id');
    expect(secondBody).toEqual(firstBody);
  });

  test('asks before discarding typed text', async () => {
    await enterText('Name', 'Mika');

    await press('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const agent = buildAgent();
  beforeEach(async () => {
    app.server.save('agents', agent);
    await app.open(`/agents/${agent.id}/edit`);
  });

  test('sends only the changed fields', async () => {
    await enterText('Instructions', 'Be brief');
    await press('Save');

    expect(app.server.getRequestBodies(`PATCH /agents/${agent.id}`)).toEqual([
      { instructions: 'Be brief' },
    ]);
  });

  const renameOnAnotherDevice = () =>
    applyChange(() => app.server.update('agents', agent.id, { name: 'Ada' }));

  test('shows a change from another device while nothing is edited', async () => {
    await screen.findByDisplayValue('Otto');

    await renameOnAnotherDevice();

    expect(await screen.findByDisplayValue('Ada')).toBeOnTheScreen();
  });

  test('saves typed text without undoing a change from another device', async () => {
    await enterText('Instructions', 'Be brief');

    await renameOnAnotherDevice();
    await press('Save');

    expect(app.server.get('agents', agent.id)).toMatchObject({
      name: 'Ada',
      instructions: 'Be brief',
    });
  });

  test('archiving takes the agent off the grid', async () => {
    await press('Archive agent');

    expect(await screen.findAllByTestId('agent-card')).toHaveLength(1);
  });

  test('deletes after confirmation', async () => {
    await press('Delete agent');
    await press('Delete');

    expect(await screen.findAllByTestId('agent-card')).toHaveLength(1);
    expect(app.server.list('agents')).toEqual([app.server.guide]);
  });

  test('keeps the agent when deletion is cancelled', async () => {
    await press('Delete agent');
    await press('Cancel');

    expect(app.server.list('agents')).toHaveLength(2);
  });
});

test('explains why an archived agent cannot be restored', async () => {
  app.server.save('agents', buildAgent({ archived: true }));
  app.server.failRequest('PATCH /agents/:id', 403, 'agent_limit_reached');
  await app.open('/agents/archived');

  await press('Restore');

  expect(await screen.findByText(/no room for another agent/)).toBeOnTheScreen();
});
