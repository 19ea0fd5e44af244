import type { Account } from '@/services/account/account';
import type { ApprovalEdits, ApprovalPublic } from '@/types/api.generated';

async function sendDecision(account: Account, path: string, body?: ApprovalEdits): Promise<void> {
  const { data } = await account.api.post<ApprovalPublic>(path, body);
  account.records.getState().applyChanges({ approvals: [data] });
}

export function approveCall(
  account: Account,
  approvalId: string,
  edits: ApprovalEdits['edits'] = {},
): Promise<void> {
  return sendDecision(account, `/approvals/${approvalId}/approve`, { edits });
}

export function rejectCall(account: Account, approvalId: string): Promise<void> {
  return sendDecision(account, `/approvals/${approvalId}/reject`);
}
