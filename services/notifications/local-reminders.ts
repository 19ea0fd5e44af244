import { millisecondsInWeek } from 'date-fns/constants';

import { i18n } from '@/locales/i18n';
import type { Account } from '@/services/account/account';
import type { LocalNotification, NotificationService } from '@/services/device/notifications';
import { getLocalRecords, selectQueuedEdits } from '@/services/sync/record-edits';
import { readHeldOccurrences, writeHeldOccurrences } from '@/storage/repositories/held-occurrences';
import type { ReminderPublic } from '@/types/api.generated';
import { buildOccurrenceId, isUpcoming, parseOccurrenceId } from '@/utils/reminders';
import { createSerialQueue } from '@/utils/serial-queue';

import type { NotificationData } from './notification-data';

// iOS keeps 64 scheduled notifications, and not necessarily the soonest.
const MAX_SCHEDULED_COUNT = 60;
const MAX_HELD_COUNT = 200;

/** Keeps a local copy of the next reminders, so that they ring with no network, and ring once. */
export class LocalReminders {
  private readonly notifications: NotificationService;
  private readonly runSerially = createSerialQueue();
  /** The occurrences that were presented because the server fired them. */
  private readonly presentedIds = new Set<string>();
  private isCleared = false;

  constructor(private readonly account: Account) {
    this.notifications = account.services.notifications;
  }

  /** Matches the copies to the reminders, and returns the occurrences that ring or rang locally. */
  updateCopies(): Promise<string[]> {
    return this.runSerially(async () => {
      if (this.isCleared) return [];
      // Copied, because sync can mutate the collection during the awaits below.
      const reminders = { ...getLocalRecords(this.account, 'reminders') };
      const expectedCopies = this.buildCopies(Object.values(reminders));
      const expectedIds = expectedCopies.map(({ id }) => id);
      const pendingCopies = await this.notifications.listScheduled();

      const cancelledIds: string[] = [];
      for (const copy of pendingCopies.filter(({ id }) => !expectedIds.includes(id))) {
        const outcome = this.classifyExtraCopy(copy.id, reminders);
        if (outcome === 'present') await this.presentCopy(copy);
        if (outcome === 'cancel') cancelledIds.push(copy.id);
      }
      for (const id of cancelledIds) await this.notifications.cancelScheduled(id);
      for (const copy of expectedCopies) {
        const pendingCopy = pendingCopies.find(({ id }) => id === copy.id);
        if (pendingCopy?.title === copy.title && pendingCopy.body === copy.body) continue;
        await this.notifications.scheduleReminder(copy, parseOccurrenceId(copy.id).fireTime);
      }
      return this.updateHeldIds(expectedIds, cancelledIds);
    });
  }

  /** Rings a copy that is still pending in place of its push, which the server sent silent. */
  shouldPresentPush(occurrenceId: string): Promise<boolean> {
    return this.runSerially(async () => {
      const pendingCopy = (await this.notifications.listScheduled()).find(
        ({ id }) => id === occurrenceId,
      );
      if (pendingCopy) await this.presentCopy(pendingCopy);
      const heldIds = await readHeldOccurrences(this.account.services.keyValueStorage);
      const hasRung = this.presentedIds.has(occurrenceId) || heldIds.includes(occurrenceId);
      this.presentedIds.add(occurrenceId);
      return !hasRung;
    });
  }

  clear(): Promise<void> {
    this.isCleared = true;
    return this.runSerially(async () => {
      await this.notifications.reset();
      await writeHeldOccurrences(this.account.services.keyValueStorage, []);
    });
  }

  private buildCopies(reminders: ReminderPublic[]): LocalNotification[] {
    const title = i18n.t('notifications:reminderTitle');
    return reminders
      .filter((reminder) => isUpcoming(reminder) && Date.parse(reminder.fireAt) > Date.now())
      .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
      .slice(0, MAX_SCHEDULED_COUNT)
      .map(({ id, text, fireAt }) => {
        const occurrenceId = buildOccurrenceId(id, fireAt);
        const data: NotificationData = {
          kind: 'reminder',
          userId: this.account.userId,
          occurrenceId,
        };
        return { id: occurrenceId, title, body: text, data };
      })
      .filter(({ id }) => !this.presentedIds.has(id));
  }

  /** Decides on a pending copy that is not one of the next reminders. */
  private classifyExtraCopy(
    occurrenceId: string,
    reminders: Record<string, ReminderPublic>,
  ): 'keep' | 'present' | 'cancel' {
    const { reminderId, fireTime } = parseOccurrenceId(occurrenceId);
    const reminder = reminders[reminderId];
    if (!reminder) {
      // Until a snapshot has been read, the reminder may only be missing from the cache.
      const { cursor } = this.account.records.getState();
      const hasQueuedEdit = selectQueuedEdits(this.account.outbox.entries, 'reminders').some(
        ({ recordId }) => recordId === reminderId,
      );
      return cursor === null && !hasQueuedEdit ? 'keep' : 'cancel';
    }
    const { state, fireAt, lastFiredAt } = reminder;
    const hasFired = lastFiredAt && buildOccurrenceId(reminderId, lastFiredAt) === occurrenceId;
    if (hasFired) return state === 'fired' || state === 'scheduled' ? 'present' : 'cancel';
    // Android can deliver a copy minutes after its time.
    const isCurrent =
      isUpcoming(reminder) && buildOccurrenceId(reminderId, fireAt) === occurrenceId;
    return isCurrent && fireTime <= Date.now() ? 'keep' : 'cancel';
  }

  private async presentCopy(copy: LocalNotification): Promise<void> {
    await this.notifications.cancelScheduled(copy.id);
    await this.notifications.scheduleReminder(copy, null);
    this.presentedIds.add(copy.id);
  }

  private async updateHeldIds(scheduledIds: string[], cancelledIds: string[]): Promise<string[]> {
    const storage = this.account.services.keyValueStorage;
    const previousIds = await readHeldOccurrences(storage);
    const heldIds = [...new Set([...scheduledIds, ...previousIds])]
      .filter((id) => !cancelledIds.includes(id))
      .filter((id) => parseOccurrenceId(id).fireTime > Date.now() - millisecondsInWeek)
      .slice(0, MAX_HELD_COUNT);
    if (heldIds.join() !== previousIds.join()) await writeHeldOccurrences(storage, heldIds);
    return heldIds;
  }
}
