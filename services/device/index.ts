import type { AxiosAdapter } from 'axios';

import { createSocket, type SocketFactory } from '@/services/realtime/socket';
import { asyncKeyValueStorage, type KeyValueStorage } from '@/storage/adapters/key-value-storage';

import { deviceCamera, type CameraService } from './camera';
import { deviceClipboard, type ClipboardService } from './clipboard';
import { deviceFilePicker, type FilePicker } from './file-picker';
import { deviceFiles, type FileService } from './files';
import { deviceHaptics, type HapticsService } from './haptics';
import { deviceImageProcessor, type ImageProcessor } from './image-processing';
import { deviceLocale, type LocaleService } from './locale';
import { deviceNetwork, type NetworkService } from './network';
import { devicePermissions, type PermissionService } from './permissions';
import { deviceSecureStorage, type SecureStorage } from './secure-storage';
import { getServerUrl } from './server-url';
import { deviceTextSharing, type TextSharingService } from './text-sharing';

/** Everything outside the app's own code. Each entry point and each test hands in its own. */
export interface Services {
  serverUrl: string;
  /** Replaces the transport of axios. */
  httpAdapter?: AxiosAdapter;
  createSocket: SocketFactory;
  camera: CameraService;
  clipboard: ClipboardService;
  filePicker: FilePicker;
  files: FileService;
  haptics: HapticsService;
  imageProcessor: ImageProcessor;
  keyValueStorage: KeyValueStorage;
  locale: LocaleService;
  network: NetworkService;
  permissions: PermissionService;
  secureStorage: SecureStorage;
  textSharing: TextSharingService;
}

export function createDeviceServices(): Services {
  return {
    serverUrl: getServerUrl(),
    createSocket,
    camera: deviceCamera,
    clipboard: deviceClipboard,
    filePicker: deviceFilePicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    imageProcessor: deviceImageProcessor,
    keyValueStorage: asyncKeyValueStorage,
    locale: deviceLocale,
    network: deviceNetwork,
    permissions: devicePermissions,
    secureStorage: deviceSecureStorage,
    textSharing: deviceTextSharing,
  };
}
