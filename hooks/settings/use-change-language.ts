import type { Language } from '@/constants/languages';
import { useAccount } from '@/hooks/use-account';
import { useAction, type Action } from '@/hooks/use-action';
import { updateProfile } from '@/services/api/profile';

/** The language is stored on the account, because agents and notifications follow it too. */
export function useChangeLanguage(): Action<[Language]> {
  const account = useAccount();
  return useAction((language: Language) => updateProfile(account, { language }));
}
