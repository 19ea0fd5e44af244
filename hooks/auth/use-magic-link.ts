import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from '@/hooks/use-runtime';
import { redeemMagicProof } from '@/services/api/auth';

/** Redeems the token of a mailed link when the screen opens. `error` is null while it runs. */
export function useMagicLink(token: string): { error: unknown; retry: () => void } {
  const runtime = useRuntime();
  const [error, setError] = useState<unknown>(null);
  const redeemedToken = useRef<string | null>(null);

  const redeemToken = useCallback(() => {
    setError(null);
    redeemMagicProof(runtime, { token }).catch(setError);
  }, [runtime, token]);

  useEffect(() => {
    // A token works once, so a repeated effect must not send it again.
    if (redeemedToken.current === token) return;
    redeemedToken.current = token;
    redeemToken();
  }, [redeemToken, token]);

  return { error, retry: redeemToken };
}
