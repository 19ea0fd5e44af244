import '@expo/metro-runtime';

import { registerApp } from '@/components/providers/register-app';
import { deviceClipboard } from '@/services/device/clipboard';
import { deviceLocale } from '@/services/device/locale';
import { createSocket } from '@/services/realtime/socket';
import { asyncKeyValueStorage } from '@/storage/adapters/key-value-storage';

import { createFakeVendors } from '../fakes/vendors';
import { previewCamera } from './services/camera';
import { requestChoiceInDialog } from './services/dialog-choice';
import { previewDictation } from './services/dictation';
import { previewFilePicker } from './services/file-picker';
import { previewFiles } from './services/files';
import { previewImageProcessor } from './services/image-processing';
import { previewMaps } from './services/maps';
import { previewNetwork } from './services/network';
import { previewNotifications } from './services/notifications';
import { previewPermissions } from './services/permissions';
import { previewSecureStorage } from './services/secure-storage';
import { getPreviewServerUrl } from './services/server-url';
import { previewSpeech } from './services/speech';
import { previewTextSharing } from './services/text-sharing';
import { PreviewTimePicker } from './services/time-picker';
import { previewWebBrowser } from './services/web-browser';

const serverUrl = getPreviewServerUrl();

registerApp({
  serverUrl,
  createSocket,
  ...createFakeVendors(serverUrl, requestChoiceInDialog),
  camera: previewCamera,
  clipboard: deviceClipboard,
  dictation: previewDictation,
  filePicker: previewFilePicker,
  files: previewFiles,
  haptics: { playImpact: () => undefined },
  imageProcessor: previewImageProcessor,
  keyValueStorage: asyncKeyValueStorage,
  locale: deviceLocale,
  maps: previewMaps,
  network: previewNetwork,
  notifications: previewNotifications,
  permissions: previewPermissions,
  secureStorage: previewSecureStorage,
  speech: previewSpeech,
  textSharing: previewTextSharing,
  TimePicker: PreviewTimePicker,
  webBrowser: previewWebBrowser,
});
