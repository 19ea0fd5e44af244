import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { MediaOverlayProvider } from '@/components/attachments/overlays/MediaOverlayProvider';
import { AccountContext } from '@/hooks/use-account';
import { useSession } from '@/hooks/use-session';

/** Provides the account to its screens and to the dialogs and sheets that they open. */
export function AccountProvider({ children }: PropsWithChildren): ReactElement | null {
  const { account } = useSession();
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <MediaOverlayProvider>
          <Portal.Host>{children}</Portal.Host>
        </MediaOverlayProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
