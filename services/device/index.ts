import type { AxiosAdapter } from 'axios';

import { createSocket, type SocketFactory } from '@/services/realtime/socket';
import { asyncKeyValueStorage, type KeyValueStorage } from '@/storage/adapters/key-value-storage';

import { deviceClipboard, type ClipboardService } from './clipboard';
import { deviceHaptics, type HapticsService } from './haptics';
import { deviceLocale, type LocaleService } from './locale';
import { deviceNetwork, type NetworkService } from './network';
import { deviceSecureStorage, type SecureStorage } from './secure-storage';
import { getServerUrl } from './server-url';
import { deviceTextSharing, type TextSharingService } from './text-sharing';

/** Everything outside the app's own code. Each entry point and each test hands in its own. */
export interface Services {
  serverUrl: string;
  /** Replaces the transport of axios. */
  httpAdapter?: AxiosAdapter;
  createSocket: SocketFactory;
  clipboard: ClipboardService;
  haptics: HapticsService;
  keyValueStorage: KeyValueStorage;
  locale: LocaleService;
  network: NetworkService;
  secureStorage: SecureStorage;
  textSharing: TextSharingService;
}

export function createDeviceServices(): Services {
  return {
    serverUrl: getServerUrl(),
    createSocket,
    clipboard: deviceClipboard,
    haptics: deviceHaptics,
    keyValueStorage: asyncKeyValueStorage,
    locale: deviceLocale,
    network: deviceNetwork,
    secureStorage: deviceSecureStorage,
    textSharing: deviceTextSharing,
  };
}
