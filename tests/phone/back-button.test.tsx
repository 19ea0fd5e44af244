import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';

import { applyChange, press, TestApp } from '@/tests/support/test-app';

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
  ])('%s', async (_name, path, buttonName, overlayText) => {
    await new TestApp().open(path);
    await press(buttonName);
    await screen.findByText(overlayText);

    await pressBackButton();

    expect(screen.queryByText(overlayText)).toBeNull();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  });

  test('drawer', async () => {
    await new TestApp().open();
    await press('Open menu');
    expect(screen.UNSAFE_getByType(Drawer).props.open).toBe(true);

    await pressBackButton();

    expect(screen.UNSAFE_getByType(Drawer).props.open).toBe(false);
  });
});
