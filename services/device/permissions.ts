import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import * as MediaLibrary from 'expo-media-library';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

/** `dictation` covers both the microphone and speech recognition. */
export type PermissionName = 'camera' | 'dictation' | 'photos' | 'photoSaving';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system has a final answer. */
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

type PermissionCall = () => Promise<{ status: PermissionStatus }>;

const PERMISSION_CALLS: Record<PermissionName, Record<'get' | 'request', PermissionCall>> = {
  camera: {
    get: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  dictation: {
    get: () => ExpoSpeechRecognitionModule.getPermissionsAsync(),
    request: () => ExpoSpeechRecognitionModule.requestPermissionsAsync(),
  },
  photos: {
    get: () => ImagePicker.getMediaLibraryPermissionsAsync(),
    request: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
  },
  // Write-only access, with none of Android's media read permissions.
  photoSaving: {
    get: () => MediaLibrary.getPermissionsAsync(true, []),
    request: () => MediaLibrary.requestPermissionsAsync(true, []),
  },
};

export const devicePermissions: PermissionService = {
  getStatus: async (name) => (await PERMISSION_CALLS[name].get()).status,
  requestAccess: async (name) => (await PERMISSION_CALLS[name].request()).status,
  openSettings,
};
