import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { useSnackbar } from '@/hooks/use-overlays';
import { defineAccountScoped } from '@/services/account/account-scoped';
import { redeemTicket, requestConsent } from '@/services/api/integrations';
import type { IntegrationPublic } from '@/types/api.generated';
import { AppError } from '@/utils/app-error';

type ConsentResult = { ticket?: string; error?: string };

// Android delivers the deep link to both the auth session and the router, and a ticket works once.
const getRedeemedTickets = defineAccountScoped(() => new Set<string>());

/** Completes a consent. One in the route's parameters, as after a cold start, is completed at once. */
export function useConsentResult(): Action<[ConsentResult]> {
  const { t } = useTranslation('integrations');
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const { ticket, error } = useLocalSearchParams<ConsentResult>();

  const completion = useAction(async (result: ConsentResult) => {
    if (result.error) throw new AppError({ code: result.error, message: 'The consent failed' });
    const redeemedTickets = getRedeemedTickets(account);
    if (!result.ticket || redeemedTickets.has(result.ticket)) return;
    redeemedTickets.add(result.ticket);
    const { label } = await redeemTicket(account, result.ticket);
    showSnackbar(t('connectedNotice', { label }));
  });

  const completeConsent = useEffectEvent(completion.run);
  useEffect(() => {
    if (ticket || error) completeConsent({ ticket, error });
  }, [ticket, error]);

  return completion;
}

/** Opens the provider's consent page or its token form. */
export function useConnect({ provider, credentialFields }: IntegrationPublic): Action {
  const account = useAccount();
  const completion = useConsentResult();
  const consent = useAction(async () => {
    if (credentialFields.length > 0) return router.navigate(`/integrations/${provider}/connect`);
    const returnedUrl = await requestConsent(account, provider);
    if (returnedUrl) completion.run(Object.fromEntries(new URL(returnedUrl).searchParams));
  });
  return { run: consent.run, isPending: consent.isPending || completion.isPending };
}
