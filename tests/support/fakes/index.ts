import type { Services } from '@/services/device';
import type { FakeServer } from '@/tests/support/fake-server';

import { fakeCamera, FakeFilePicker, FakeFiles, FakeImageProcessor } from './files';
import { FakeLocale } from './locale';
import { FakeMaps } from './maps';
import { FakeNetwork } from './network';
import { FakeNotifications } from './notifications';
import { FakePermissions } from './permissions';
import { FakeStorage } from './storage';
import { FakeTimePicker } from './time-picker';
import { createFakeVendors } from './vendors';
import { FakeDictation, FakeSpeech } from './voice';
import { FakeWebBrowser } from './web-browser';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns one phone's services. Taking its network offline also makes `server` unreachable. */
export function createFakeServices(server: FakeServer) {
  const network = new FakeNetwork();
  network.subscribe((isOnline) => server.setReachable(isOnline));
  return {
    serverUrl: 'https://server.test',
    httpAdapter: server.httpAdapter,
    createSocket: server.createSocket,
    ...createFakeVendors(),
    camera: fakeCamera,
    clipboard: { copyText: jest.fn(async (_text: string) => undefined) },
    dictation: new FakeDictation(),
    filePicker: new FakeFilePicker(),
    files: new FakeFiles(),
    haptics: { playImpact: jest.fn() },
    imageProcessor: new FakeImageProcessor(),
    keyValueStorage: new FakeStorage(),
    locale: new FakeLocale(),
    maps: new FakeMaps(),
    network,
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(),
    secureStorage: new FakeStorage(),
    speech: new FakeSpeech(),
    textSharing: { shareText: jest.fn(async (_text: string) => undefined) },
    TimePicker: FakeTimePicker,
    webBrowser: new FakeWebBrowser(),
  } satisfies Services;
}
