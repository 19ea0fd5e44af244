import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@/services/device/permissions';

export class FakePermissions implements PermissionService {
  readonly statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  /** The permissions for which the system prompt was shown. */
  readonly prompts: PermissionName[] = [];
  promptAnswer: PermissionStatus = 'granted';
  readonly openSettings = jest.fn(async () => undefined);

  async getStatus(name: PermissionName) {
    return this.statuses[name] ?? 'undetermined';
  }

  async requestAccess(name: PermissionName) {
    if (!this.statuses[name]) this.prompts.push(name);
    return (this.statuses[name] ??= this.promptAnswer);
  }
}
