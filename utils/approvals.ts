import type { ApprovalField, ApprovalPublic } from '@/types/api.generated';

export type ApprovalStatus =
  ApprovalPublic['state'] | NonNullable<ApprovalPublic['outcome']> | 'running';

/** Combines the decision and the outcome. A job reports its own outcome, so it stays `approved`. */
export function getApprovalStatus({ state, outcome, jobId }: ApprovalPublic): ApprovalStatus {
  return state === 'approved' && jobId === null ? (outcome ?? 'running') : state;
}

/** A list has one item on each line. */
export function formatFieldValue({ value }: ApprovalField): string {
  return Array.isArray(value) ? value.join('\n') : value;
}

/** Returns the new values of the fields whose text in `texts` differs from the shown one. */
export function getFieldEdits(
  fields: ApprovalField[],
  texts: Record<string, string>,
): Record<string, ApprovalField['value']> {
  const edits: Record<string, ApprovalField['value']> = {};
  for (const field of fields) {
    const text = texts[field.name];
    if (text === undefined || text === formatFieldValue(field)) continue;
    edits[field.name] = Array.isArray(field.value)
      ? text.split('\n').flatMap((line) => line.trim() || [])
      : text;
  }
  return edits;
}
