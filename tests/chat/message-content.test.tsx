import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press, TestApp } from '@/tests/support/test-app';
import type { MessagePublic } from '@/types/api.generated';

async function openThreadWith(...messages: Partial<MessagePublic>[]): Promise<void> {
  const app = new TestApp();
  const agentId = app.server.guide.id;
  messages.forEach((message) => app.server.addMessage(agentId, message));
  await app.open(`/agents/${agentId}`);
}

describe('tool chip', () => {
  const toolCall = {
    name: 'create_reminder',
    arguments: '{"text":"Call"}',
    status: 'succeeded',
    result: 'ok',
  } as const;

  test('fault case 1: shows the weekday, date, time and zone of a reminder while collapsed', async () => {
    await openThreadWith({
      role: 'tool',
      toolCall,
      cards: [
        {
          kind: 'reminder',
          reminderId: 'id',
          text: 'Call',
          fireAt: '2020-01-09T03:30:00Z',
          timezone: 'Asia/Kolkata',
        },
      ],
    });

    expect(await screen.findByRole('button', { name: 'Created reminder' })).toBeCollapsed();
    expect(screen.getByText('Thu, Jan 9, 2020, 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Kolkata (GMT+5:30)')).toBeOnTheScreen();
  });

  test('fault case 7: shows a failed call with its reason, whatever the reply claims', async () => {
    await openThreadWith(
      {
        role: 'tool',
        toolCall: { ...toolCall, status: 'failed' },
        error: { code: 'time_in_past', message: 'fire_at is in the past' },
      },
      { text: 'Reminder set' },
    );

    expect(await screen.findByText('Failed: Create reminder')).toBeOnTheScreen();
    expect(screen.getByText('That time has already passed.')).toBeOnTheScreen();
    expect(screen.queryByText('Created reminder')).toBeNull();
  });

  test('expands to the arguments', async () => {
    await openThreadWith({ role: 'tool', toolCall });

    await press('Created reminder');

    expect(screen.getByText(/"text": "Call"/)).toBeOnTheScreen();
  });
});

describe('Markdown', () => {
  test('shows the description of an image instead of loading it', async () => {
    await openThreadWith({ text: '![A chart](https://images.test/chart.png)' });

    expect(await screen.findByText('A chart')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByProps({ uri: 'https://images.test/chart.png' })).toEqual([]);
  });

  test('opens a web link on a tap', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openThreadWith({ text: '[Prices](https://shop.test/prices)' });

    await press('Prices', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://shop.test/prices');
  });

  test('renders a link with an unknown scheme as plain text', async () => {
    await openThreadWith({ text: '[Tap here](deskmates://magic?token=other)' });

    expect(await screen.findByText('Tap here')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });
});
