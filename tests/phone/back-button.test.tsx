import { screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { BackHandler } from 'react-native';
import type { Drawer } from 'react-native-drawer-layout';

import { applyChange, press, TestApp } from '@/tests/support/test-app';

// The real drawer shows its content and repeats `onOpen` from animation frames, which need a phone.
jest.mock('react-native-drawer-layout', () => ({
  Drawer: ({ open, renderDrawerContent, children }: ComponentProps<typeof Drawer>) => (
    <>
      {children}
      {open && renderDrawerContent()}
    </>
  ),
}));

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];
const listeners = new Set<BackListener>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

/** Like Android, calls the listeners latest first until one handles the press. */
function pressBackButton(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return applyChange(() => [...listeners].reverse().some((listener) => listener(event)));
}

const describeOnAndroid = process.env.EXPO_OS === 'android' ? describe : describe.skip;

describeOnAndroid('Back closes an overlay and stays on the screen', () => {
  test.each([
    ['sheet', '/settings', 'Language', 'Español'],
    ['dialog', '/settings', 'Sign out', 'Sign out?'],
    ['drawer', '/', 'Open menu', 'Archived agents'],
  ])('%s', async (_name, path, buttonName, overlayText) => {
    await new TestApp().open(path);
    await press(buttonName);
    await screen.findByText(overlayText);

    await pressBackButton();

    expect(screen.queryByText(overlayText)).toBeNull();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  });
});
