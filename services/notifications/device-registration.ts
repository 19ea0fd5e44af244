import type { Account } from '@/services/account/account';
import type { DeviceRegistration } from '@/types/api.generated';
import { createSerialQueue } from '@/utils/serial-queue';

/** Tells the server this phone's push token and which reminders ring locally. */
export class DeviceRegistrar {
  private readonly runSerially = createSerialQueue();
  private pushToken: string | null = null;
  private reportedJson = '';

  constructor(private readonly account: Account) {}

  /** Sends nothing while disconnected, or if the server already has these values. */
  register(occurrenceIds: string[]): Promise<void> {
    return this.runSerially(async () => {
      const { api, connection, services } = this.account;
      if (connection.getState().socketStatus !== 'connected') return;
      this.pushToken ??= await services.notifications.getPushToken();
      if (this.pushToken === null) return;
      const registration: DeviceRegistration = { pushToken: this.pushToken, occurrenceIds };
      if (JSON.stringify(registration) === this.reportedJson) return;
      await api.put('/devices/current', registration);
      this.reportedJson = JSON.stringify(registration);
    });
  }

  invalidateToken(): void {
    this.pushToken = null;
  }
}
