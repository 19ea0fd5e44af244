import type { AxiosAdapter } from 'axios';

import { createSocket, type SocketFactory } from '@/services/realtime/socket';
import { asyncKeyValueStorage, type KeyValueStorage } from '@/storage/adapters/key-value-storage';

import { unavailableAds, type InterstitialAds, type RewardedAds } from './ads';
import { unavailableBilling, type Billing } from './billing';
import { deviceCamera, type CameraService } from './camera';
import { deviceClipboard, type ClipboardService } from './clipboard';
import { deviceDictation, type DictationService } from './dictation';
import { deviceFilePicker, type FilePicker } from './file-picker';
import { deviceFiles, type FileService } from './files';
import { deviceHaptics, type HapticsService } from './haptics';
import { deviceImageProcessor, type ImageProcessor } from './image-processing';
import { deviceLocale, type LocaleService } from './locale';
import { deviceMaps, type MapService } from './maps';
import { deviceNetwork, type NetworkService } from './network';
import { deviceNotifications, type NotificationService } from './notifications';
import { devicePermissions, type PermissionService } from './permissions';
import { deviceSecureStorage, type SecureStorage } from './secure-storage';
import { getServerUrl } from './server-url';
import { deviceSpeech, type SpeechService } from './speech';
import { deviceTextSharing, type TextSharingService } from './text-sharing';
import { DeviceTimePicker, type TimePickerComponent } from './time-picker';
import { deviceWebBrowser, type WebBrowserService } from './web-browser';

/** Everything outside the app's own code. Each entry point and each test hands in its own. */
export interface Services {
  serverUrl: string;
  /** Replaces the transport of axios. */
  httpAdapter?: AxiosAdapter;
  createSocket: SocketFactory;
  billing: Billing;
  camera: CameraService;
  clipboard: ClipboardService;
  dictation: DictationService;
  filePicker: FilePicker;
  files: FileService;
  haptics: HapticsService;
  imageProcessor: ImageProcessor;
  interstitialAds: InterstitialAds;
  keyValueStorage: KeyValueStorage;
  locale: LocaleService;
  maps: MapService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  rewardedAds: RewardedAds;
  secureStorage: SecureStorage;
  speech: SpeechService;
  textSharing: TextSharingService;
  TimePicker: TimePickerComponent;
  webBrowser: WebBrowserService;
}

export function createDeviceServices(): Services {
  return {
    serverUrl: getServerUrl(),
    createSocket,
    billing: unavailableBilling,
    camera: deviceCamera,
    clipboard: deviceClipboard,
    dictation: deviceDictation,
    filePicker: deviceFilePicker,
    files: deviceFiles,
    haptics: deviceHaptics,
    imageProcessor: deviceImageProcessor,
    interstitialAds: unavailableAds,
    keyValueStorage: asyncKeyValueStorage,
    locale: deviceLocale,
    maps: deviceMaps,
    network: deviceNetwork,
    notifications: deviceNotifications,
    permissions: devicePermissions,
    rewardedAds: unavailableAds,
    secureStorage: deviceSecureStorage,
    speech: deviceSpeech,
    textSharing: deviceTextSharing,
    TimePicker: DeviceTimePicker,
    webBrowser: deviceWebBrowser,
  };
}
