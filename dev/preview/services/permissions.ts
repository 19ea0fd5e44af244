import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/device/permissions';

// Set a key such as `preview/permissions/dictation` to `denied` in localStorage to try a denial.
const KEY_PREFIX = 'preview/permissions/';

function readStatus(name: PermissionName): PermissionStatus {
  return localStorage.getItem(KEY_PREFIX + name) === 'denied' ? 'denied' : 'granted';
}

export const previewPermissions: PermissionService = {
  getStatus: async (name) => readStatus(name),
  requestAccess: async (name) => readStatus(name),
  /** Acts as a user who allows everything in the system settings and returns to the app. */
  async openSettings() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEY_PREFIX)) localStorage.removeItem(key);
    }
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
