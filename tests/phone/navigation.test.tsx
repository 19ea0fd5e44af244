import { screen } from '@testing-library/react-native';

import * as noteHooks from '@/hooks/notes/use-notes';
import { enterText, press, TestApp } from '@/tests/support/test-app';

jest.mock('@/hooks/notes/use-notes', () => ({ useNotes: jest.fn() }));

const useNotes = jest.mocked(noteHooks.useNotes);
let app: TestApp;

beforeEach(() => {
  useNotes.mockReturnValue([]);
  app = new TestApp();
});

describe('a deep link from a cold start', () => {
  test('has the agent grid beneath it', async () => {
    await app.open('/notes');

    await press('Back');

    expect(await screen.findByText('Create your first agent')).toBeOnTheScreen();
  });

  test('opens after signing in', async () => {
    jest
      .spyOn(jest.requireMock('expo-linking'), 'useLinkingURL')
      .mockReturnValue('deskmates://notes');
    await app.launch('/notes');

    await enterText('Email', 'ada@example.com');
    await enterText('Password', 'correct horse');
    await press('Sign in');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });
});

describe('a screen that fails to render', () => {
  let logError: jest.SpyInstance;

  beforeEach(async () => {
    logError = jest.spyOn(console, 'error').mockImplementation();
    useNotes.mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    await app.open('/notes');
    await screen.findByText('Something went wrong');
  });

  afterEach(() => logError.mockRestore());

  test('can be tried again', async () => {
    useNotes.mockReturnValue([]);

    await press('Try again');

    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('can be left', async () => {
    await press('Back');

    expect(await screen.findByText('Create your first agent')).toBeOnTheScreen();
  });
});
