import { fireEvent, screen } from '@testing-library/react-native';

import { buildAgent, buildRecordFields } from '@/tests/support/builders';
import { FakeApiError } from '@/tests/support/fake-server';
import { applyChange, enterText, press, TestApp } from '@/tests/support/test-app';
import type { ApprovalPublic } from '@/types/api.generated';

const agent = buildAgent();
const approval: ApprovalPublic = {
  ...buildRecordFields(),
  agentId: agent.id,
  jobId: null,
  toolName: 'send_letter',
  fields: [
    { name: 'price', value: '2 coins', editable: false },
    { name: 'letter_recipients', value: ['grace@example.com'], editable: true },
    { name: 'request', value: 'Pay **now**', editable: true },
  ],
  state: 'pending',
  outcome: null,
  errorCode: null,
  expiresAt: '2020-01-15T10:00:00Z',
  decidedAt: null,
};
const approveRoute = `POST /approvals/${approval.id}/approve`;
let app: TestApp;

function updateApproval(changes: Partial<ApprovalPublic>): ApprovalPublic {
  return app.server.update('approvals', approval.id, changes);
}

beforeEach(() => {
  app = new TestApp();
  app.server.save('agents', agent);
  app.server.save('approvals', approval);
  app.server.addMessage(agent.id, {
    role: 'tool',
    toolCall: { name: 'send_letter', arguments: '{}', status: 'approval_pending', result: '' },
    cards: [{ kind: 'approval', approvalId: approval.id }],
  });
  app.server.onRequest('POST /approvals/:id/approve', () => updateApproval({ state: 'approved' }));
  app.server.onRequest('POST /approvals/:id/reject', () => updateApproval({ state: 'rejected' }));
});

describe('approval card', () => {
  beforeEach(() => app.open(`/agents/${agent.id}`));

  test('shows each value as plain text under its label', async () => {
    for (const text of ['Cost', 'Letter recipients', 'grace@example.com', 'Pay **now**'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('expands to the end of a long text', async () => {
    const value = `${'word '.repeat(4_000)}last line`;
    await applyChange(() =>
      updateApproval({ fields: [{ name: 'request', value, editable: false }] }),
    );

    await press('Show the full text');

    expect(screen.getByText(/last line$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('fault 17: a double tap on Approve sends one request', async () => {
    const button = await screen.findByRole('button', { name: 'Approve' });

    await applyChange(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(app.server.getRequestBodies(approveRoute)).toEqual([{ edits: {} }]);
    expect(screen.getByText('Approved, in progress')).toBeOnTheScreen();
  });

  test('Reject replaces the buttons with the decision', async () => {
    await press('Reject');

    expect(screen.getByText('Rejected')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  test.each<[Partial<ApprovalPublic>, string]>([
    [{ state: 'approved', outcome: 'succeeded' }, 'Approved and done'],
    [{ state: 'approved', outcome: 'unknown' }, 'Approved, may have been sent'],
    [{ state: 'approved', outcome: 'failed', errorCode: 'tool_failed' }, 'This step didn’t work.'],
    [{ state: 'approved', jobId: 'job' }, 'Approved'],
    [{ state: 'expired' }, 'Expired, not done'],
  ])('follows the later change %j', async (changes, expectedText) => {
    await applyChange(() => updateApproval(changes));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('cannot be decided offline', async () => {
    await applyChange(() => app.services.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('Edit approves with only the changed fields', async () => {
    await press('Edit');
    await enterText('Letter recipients', 'alan@example.com\n\n joan@example.com ');

    await press('Approve this version');

    expect(app.server.getRequestBodies(approveRoute)).toEqual([
      { edits: { letter_recipients: ['alan@example.com', 'joan@example.com'] } },
    ]);
    expect(screen.queryByText('Approve this version')).toBeNull();
  });

  test('a refused edit keeps the typed text', async () => {
    app.server.onRequest('POST /approvals/:id/approve', () => {
      throw new FakeApiError(422, 'invalid_tool_arguments');
    });
    await press('Edit');
    await enterText('Letter recipients', 'nobody');

    await press('Approve this version');

    expect(screen.getByText(/nothing was done\. Check addresses/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Letter recipients')).toHaveDisplayValue('nobody');
  });
});

test('"Needs you" lists an approval until it is decided', async () => {
  await app.open('/activity');
  expect(await screen.findByText('Needs you')).toBeOnTheScreen();

  await press('send letter');
  await press('Approve');
  await press('Back');

  expect(screen.queryByText('Needs you')).toBeNull();
});

test('the Activity badge counts a pending approval', async () => {
  await app.open('/');

  expect(await screen.findByRole('button', { name: 'Activity' })).toHaveTextContent(/1/);
});

test('turning confirmation off states the risk and is saved', async () => {
  await app.open(`/agents/${agent.id}/edit`);

  await press('Ask before sending', 'switch');
  expect(screen.getByText(/could trick it/)).toBeOnTheScreen();
  await press('Save');

  expect(app.server.get('agents', agent.id).requiresConfirmation).toBe(false);
});
