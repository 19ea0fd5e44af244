import type { AxiosAdapter } from 'axios';

import { createSocket, type SocketFactory } from '@/services/realtime/socket';
import { asyncKeyValueStorage, type KeyValueStorage } from '@/storage/adapters/key-value-storage';

import { deviceLocale, type LocaleService } from './locale';
import { deviceNetwork, type NetworkService } from './network';
import { deviceSecureStorage, type SecureStorage } from './secure-storage';
import { getServerUrl } from './server-url';

/** Everything outside the app's own code. Each entry point and each test hands in its own. */
export interface Services {
  serverUrl: string;
  /** Replaces the transport of axios. */
  httpAdapter?: AxiosAdapter;
  createSocket: SocketFactory;
  keyValueStorage: KeyValueStorage;
  locale: LocaleService;
  network: NetworkService;
  secureStorage: SecureStorage;
}

export function createDeviceServices(): Services {
  return {
    serverUrl: getServerUrl(),
    createSocket,
    keyValueStorage: asyncKeyValueStorage,
    locale: deviceLocale,
    network: deviceNetwork,
    secureStorage: deviceSecureStorage,
  };
}
