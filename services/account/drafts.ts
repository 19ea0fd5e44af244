import type { StoreApi } from 'zustand';

import { createDraftRepository } from '@/storage/repositories/drafts';
import { createDraftStore, EMPTY_DRAFT, type DraftState } from '@/stores/draft-store';
import { logUnexpectedError } from '@/utils/app-error';
import { createSerialQueue } from '@/utils/serial-queue';

import type { Account } from './account';
import { defineAccountScoped } from './account-scoped';

// Far above what can be sent. A larger paste would use up the storage that the outbox needs.
const MAX_STORED_TEXT_LENGTH = 100_000;

interface Drafts {
  /** Every change is written to device storage. */
  store: StoreApi<DraftState>;
  /** Loads the thread's stored draft, unless the store already has one. */
  restoreDraft(agentId: string): void;
}

function createDrafts({ services, userId, records }: Account): Drafts {
  const repository = createDraftRepository(services.keyValueStorage, userId);
  const store = createDraftStore();
  const runSerially = createSerialQueue();
  const unwrittenAgentIds = new Set<string>();

  /** Keystrokes that arrive during a write share the next one. */
  function scheduleWrite(agentId: string): void {
    if (unwrittenAgentIds.has(agentId)) return;
    unwrittenAgentIds.add(agentId);
    runSerially(() => {
      unwrittenAgentIds.delete(agentId);
      const draft = store.getState().drafts[agentId] ?? EMPTY_DRAFT;
      const text = draft.text.slice(0, MAX_STORED_TEXT_LENGTH);
      return repository.write(agentId, { ...draft, text });
    }).catch(logUnexpectedError);
  }

  store.subscribe(({ drafts }, previous) =>
    Object.keys(drafts)
      .filter((agentId) => drafts[agentId] !== previous.drafts[agentId])
      .forEach(scheduleWrite),
  );
  records.subscribe(({ updates: { agents } }, previous) => {
    if (agents === previous.updates.agents) return;
    for (const agentId of agents.changedIds) {
      if (!agents.recordsById[agentId]) store.getState().updateDraft(agentId, () => EMPTY_DRAFT);
    }
  });

  return {
    store,
    restoreDraft(agentId) {
      runSerially(async () => {
        const storedDraft = await repository.read(agentId);
        const { drafts, updateDraft } = store.getState();
        if (storedDraft && !drafts[agentId]) updateDraft(agentId, () => storedDraft);
      }).catch(logUnexpectedError);
    },
  };
}

export const getDrafts = defineAccountScoped(createDrafts);
