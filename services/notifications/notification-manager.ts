import type { Href } from 'expo-router';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { i18n } from '@/locales/i18n';
import type { Account } from '@/services/account/account';
import { defineAccountScoped } from '@/services/account/account-scoped';
import type {
  NotificationAction,
  NotificationPermission,
  NotificationService,
} from '@/services/device/notifications';
import { getLocalRecords, selectQueuedEdits } from '@/services/sync/record-edits';
import type { RecordState } from '@/stores/record-store';
import { logUnexpectedError } from '@/utils/app-error';

import { DeviceRegistrar } from './device-registration';
import { LocalReminders } from './local-reminders';
import { getNotificationHref, parseNotificationData } from './notification-data';
import { applyReminderAction } from './reminder-actions';

interface NotificationState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** The screen that a tapped notification asks for, until the router has opened it. */
  requestedHref: Href | null;
  currentPath: string;
}

/** Connects one account to the phone's notifications. */
class NotificationManager {
  readonly store = createStore<NotificationState>(() => ({
    permission: null,
    requestedHref: null,
    currentPath: '/',
  }));
  readonly localReminders: LocalReminders;
  private readonly registrar: DeviceRegistrar;
  private readonly notifications: NotificationService;
  private configuration: { language: string; completion: Promise<void> } | null = null;
  private hasRequestedPermission = false;

  constructor(private readonly account: Account) {
    this.localReminders = new LocalReminders(account);
    this.registrar = new DeviceRegistrar(account);
    this.notifications = account.services.notifications;
  }

  /** Returns the function that stops it. */
  start(): () => void {
    const { records, outbox, connection } = this.account;
    const requestUpdate = (): void => void this.updateDevice().catch(logUnexpectedError);
    const appStateSubscription = AppState.addEventListener('change', requestUpdate);
    const cleanups = [
      () => appStateSubscription.remove(),
      outbox.store.subscribe(({ entries }, previous) => {
        const [edits, previousEdits] = [entries, previous.entries].map((list) =>
          selectQueuedEdits(list, 'reminders'),
        );
        if (!shallow(edits, previousEdits)) requestUpdate();
      }),
      records.subscribe((state, previous) => {
        if (!shallow(selectDependencies(state), selectDependencies(previous))) requestUpdate();
      }),
      connection.subscribe((state, previous) => {
        if (!shallow(state, previous)) requestUpdate();
      }),
      this.notifications.subscribe({
        shouldPresentPush: (data) => this.shouldPresentPush(data),
        onResponse: (action, data) => this.handleResponse(action, data),
        onPushTokenChange: () => {
          this.registrar.invalidateToken();
          requestUpdate();
        },
      }),
    ];
    requestUpdate();
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }

  /** Shows the system's prompt, or its settings once the prompt has been refused. */
  async enableNotifications(): Promise<void> {
    if (this.store.getState().permission === 'denied')
      return this.notifications.openSystemSettings();
    this.hasRequestedPermission = true;
    await this.notifications.requestPermission();
    this.updateDevice().catch(logUnexpectedError);
  }

  private async updateDevice(): Promise<void> {
    await this.configureLabels();
    const systemPermission = await this.notifications.getPermission();
    // Android reports that it can ask again even where it shows no further prompt.
    const isRefused = systemPermission === 'undetermined' && this.hasRequestedPermission;
    const permission = isRefused ? 'denied' : systemPermission;
    this.store.setState({ permission });
    if (permission === 'granted')
      await this.registrar.register(await this.localReminders.updateCopies());
    else if (permission === 'undetermined' && this.hasBackgroundWork())
      await this.enableNotifications();
  }

  private configureLabels(): Promise<void> {
    if (this.configuration?.language !== i18n.language) {
      const labels = i18n.t('notifications:labels', { returnObjects: true });
      const completion = this.notifications.configure(labels).catch(logUnexpectedError);
      this.configuration = { language: i18n.language, completion };
    }
    return this.configuration.completion;
  }

  /** The prompt waits until the user has something to be notified about. */
  private hasBackgroundWork(): boolean {
    const { jobs, routines } = this.account.records.getState().collections;
    return [jobs, routines, getLocalRecords(this.account, 'reminders')].some(
      (collection) => Object.keys(collection).length > 0,
    );
  }

  private async shouldPresentPush(payload: unknown): Promise<boolean> {
    const data = parseNotificationData(payload, this.account.userId);
    if (data?.occurrenceId) return this.localReminders.shouldPresentPush(data.occurrenceId);
    return data !== null && getNotificationHref(data) !== this.store.getState().currentPath;
  }

  private handleResponse(action: NotificationAction, payload: unknown): void {
    const data = parseNotificationData(payload, this.account.userId);
    if (!data) return;
    this.store.setState({ requestedHref: getNotificationHref(data) });
    if (action !== 'open' && data.occurrenceId) {
      applyReminderAction(this.account, action, data.occurrenceId).catch(logUnexpectedError);
    }
  }
}

function selectDependencies({ updates, cursor, user }: RecordState): unknown[] {
  // Progress reports of one job repeat its id, so they do not count as changes.
  const jobIds = updates.jobs.changedIds.join();
  return [updates.reminders, updates.routines, jobIds, cursor === null, user.language];
}

export const getNotificationManager = defineAccountScoped(
  (account) => new NotificationManager(account),
);

export function startNotifications(account: Account): () => void {
  return getNotificationManager(account).start();
}

/** The server removes the device together with the session. */
export function clearNotifications(account: Account): Promise<void> {
  return getNotificationManager(account).localReminders.clear();
}
