import { useMemo } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useRecords } from '@/hooks/use-records';
import { findText } from '@/locales/i18n';
import { approveCall, rejectCall } from '@/services/api/approvals';
import type { ApprovalPublic } from '@/types/api.generated';

/** Returns the approvals that wait for the user, the first to expire first. */
export function usePendingApprovals(): ApprovalPublic[] {
  const approvals = useRecords('approvals');
  return useMemo(
    () =>
      approvals
        .filter(({ state }) => state === 'pending')
        .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt)),
    [approvals],
  );
}

/** Decisions bypass the outbox: one that was queued could take effect long after it was made. */
export function useApprovalDecision(approvalId: string): Record<'approve' | 'reject', Action> {
  const account = useAccount();
  return {
    approve: useAction(() => {
      account.services.haptics.playImpact('medium');
      return approveCall(account, approvalId);
    }),
    reject: useAction(() => rejectCall(account, approvalId)),
  };
}

/** Returns a function from a field name to the text `approvalFields.<name>` of any namespace. */
export function useFieldLabel(): (name: string) => string {
  const language = useLanguage();
  return (name) =>
    findText(language, `approvalFields.${name}`) ??
    name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
}
