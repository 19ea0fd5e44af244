import { createStore, type StoreApi } from 'zustand';

export interface Draft {
  text: string;
  attachmentIds: string[];
}

export interface DraftState {
  /** Unsent composer content by agent id. */
  drafts: Record<string, Draft>;
  updateDraft(agentId: string, getChanges: (draft: Draft) => Partial<Draft>): void;
}

export const EMPTY_DRAFT: Draft = { text: '', attachmentIds: [] };

export function createDraftStore(): StoreApi<DraftState> {
  return createStore<DraftState>((set) => ({
    drafts: {},
    updateDraft: (agentId, getChanges) =>
      set(({ drafts }) => {
        const draft = drafts[agentId] ?? EMPTY_DRAFT;
        return { drafts: { ...drafts, [agentId]: { ...draft, ...getChanges(draft) } } };
      }),
  }));
}
