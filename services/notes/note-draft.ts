import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { Account } from '@/services/account/account';
import {
  createRecord,
  getLocalRecord,
  selectQueuedEdits,
  updateRecord,
} from '@/services/sync/record-edits';
import type { NoteUpdate } from '@/types/api.generated';
import { logUnexpectedError } from '@/utils/app-error';
import { createSerialQueue } from '@/utils/serial-queue';

const AUTOSAVE_DELAY_MS = 1_000;
const TEXT_FIELDS = ['title', 'body'] as const;

export type NoteTextField = (typeof TEXT_FIELDS)[number];
type BodyOrigin = Pick<NoteUpdate, 'baseRevision' | 'editorId'>;

interface NoteDraftState {
  /** Typed text that is not in the outbox yet. */
  unsavedTexts: Partial<Record<NoteTextField, string>>;
  isCreated: boolean;
  hasSaveFailed: boolean;
}

/** The text being typed into one note. It moves to the outbox within `AUTOSAVE_DELAY_MS`. */
export class NoteDraft {
  readonly noteId: string;
  readonly store = createStore<NoteDraftState>(() => ({
    unsavedTexts: {},
    isCreated: false,
    hasSaveFailed: false,
  }));
  private readonly runSerially = createSerialQueue();
  private bodyOrigin: BodyOrigin = {};
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Without `existingNoteId`, the first change creates a note. */
  constructor(
    private readonly account: Account,
    existingNoteId: string | undefined,
  ) {
    this.noteId = existingNoteId ?? randomUUID();
    this.store.setState({ isCreated: existingNoteId !== undefined });
  }

  setText(field: NoteTextField, text: string): void {
    const { unsavedTexts } = this.store.getState();
    if (field === 'body' && unsavedTexts.body === undefined) this.bodyOrigin = this.getBodyOrigin();
    this.store.setState({ unsavedTexts: { ...unsavedTexts, [field]: text } });
    this.timer ??= setTimeout(() => void this.saveTexts(), AUTOSAVE_DELAY_MS);
  }

  /** Never rejects: a failure sets `hasSaveFailed` and keeps the text. */
  async saveTexts(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    try {
      for (const field of TEXT_FIELDS) await this.saveText(field);
      this.store.setState({ hasSaveFailed: false });
    } catch (error) {
      logUnexpectedError(error);
      this.store.setState({ hasSaveFailed: true });
    }
  }

  discardTexts(): void {
    this.store.setState({ unsavedTexts: {} });
  }

  saveChanges(changes: NoteUpdate): Promise<void> {
    return this.runSerially(async () => {
      if (this.store.getState().isCreated) {
        await updateRecord(this.account, 'notes', this.noteId, changes);
      } else {
        const { title = '', body = '', photoIds = [] } = changes;
        await createRecord(this.account, 'notes', this.noteId, { title, body, photoIds });
        this.store.setState({ isCreated: true });
      }
    });
  }

  // Each field is its own edit, so that it replaces the queued edit of that field.
  private async saveText(field: NoteTextField): Promise<void> {
    const text = this.store.getState().unsavedTexts[field];
    if (text === undefined) return;
    await this.saveChanges({ [field]: text, ...(field === 'body' && this.bodyOrigin) });
    const { [field]: latestText, ...unsavedTexts } = this.store.getState().unsavedTexts;
    if (latestText === text) this.store.setState({ unsavedTexts });
  }

  /** The body on screen comes from a queued edit if there is one, and otherwise from the server. */
  private getBodyOrigin(): BodyOrigin {
    const queuedFields: NoteUpdate | undefined = selectQueuedEdits(
      this.account.outbox.entries,
      'notes',
    ).find(({ recordId, fields }) => recordId === this.noteId && 'baseRevision' in fields)?.fields;
    const note = getLocalRecord(this.account, 'notes', this.noteId);
    return {
      baseRevision: queuedFields?.baseRevision ?? note?.revision ?? 0,
      editorId: queuedFields?.editorId ?? randomUUID(),
    };
  }
}
