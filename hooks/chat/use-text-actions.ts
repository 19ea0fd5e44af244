import { useEffect, useState } from 'react';

import { useAction, type Action } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-runtime';

const CONFIRMATION_DURATION_MS = 1_500;

/** `isCopied` is true for a moment after `text` was copied. */
export function useCopyText(text: string): Action & { isCopied: boolean } {
  const { clipboard, haptics } = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  useEffect(() => {
    if (copiedText === null) return;
    const timer = setTimeout(() => setCopiedText(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copiedText]);

  const action = useAction(async () => {
    await clipboard.copyText(text);
    haptics.playImpact('light');
    setCopiedText(text);
  });
  return { ...action, isCopied: copiedText === text };
}

export function useShareText(text: string): Action {
  const { haptics, textSharing } = useServices();
  return useAction(() => {
    haptics.playImpact('light');
    return textSharing.shareText(text);
  });
}
