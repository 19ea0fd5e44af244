import type { SecureStorage } from '@/services/device/secure-storage';

/** A browser has no keychain, so the preview keeps these values unencrypted. */
export const previewSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure/${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
};
