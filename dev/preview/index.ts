import '@expo/metro-runtime';

import { registerApp } from '@/components/providers/register-app';
import { deviceClipboard } from '@/services/device/clipboard';
import { deviceLocale } from '@/services/device/locale';
import { createSocket } from '@/services/realtime/socket';
import { asyncKeyValueStorage } from '@/storage/adapters/key-value-storage';

import { previewNetwork } from './services/network';
import { previewSecureStorage } from './services/secure-storage';
import { getPreviewServerUrl } from './services/server-url';
import { previewTextSharing } from './services/text-sharing';

registerApp({
  serverUrl: getPreviewServerUrl(),
  createSocket,
  clipboard: deviceClipboard,
  haptics: { playImpact: () => undefined },
  keyValueStorage: asyncKeyValueStorage,
  locale: deviceLocale,
  network: previewNetwork,
  secureStorage: previewSecureStorage,
  textSharing: previewTextSharing,
});
