import { screen, waitFor } from '@testing-library/react-native';

import { buildAgent } from '@/tests/support/builders';
import { enterText, press, TestApp } from '@/tests/support/test-app';

let app: TestApp;
beforeEach(() => {
  app = new TestApp();
});

test('a template sets the kind, icon and instructions, and keeps a typed name', async () => {
  await app.open('/agents/new');
  await enterText('Name', 'Iris');

  await press('Bookkeeper', 'radio');
  await press('Illustrator', 'radio');
  await press('Create agent');

  await waitFor(() =>
    expect(app.server.getRequestBodies('POST /agents')).toMatchObject([
      { name: 'Iris', kind: 'image', icon: '🎨', instructions: expect.stringMatching(/^Flat/) },
    ]),
  );
});

test('typed instructions stay unless the user agrees to replace them', async () => {
  await app.open('/agents/new');
  await enterText('Instructions', 'Be brief');

  await press('Researcher', 'radio');
  await press('Cancel');

  expect(screen.getByDisplayValue('Be brief')).toBeOnTheScreen();
});

test('an empty thread suggests its template’s requests, which fill the composer', async () => {
  const agent = app.server.save('agents', buildAgent({ icon: '🧾' }));
  await app.open(`/agents/${agent.id}`);

  await press('Record the receipt I attach');

  expect(screen.getByDisplayValue('Record the receipt I attach')).toBeOnTheScreen();
  expect(app.server.list('messages')).toEqual([]);
});
