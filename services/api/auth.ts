import type { AppRuntime } from '@/services/app-runtime';
import type { RequestBody } from '@/types/api';
import type { AuthResponse } from '@/types/api.generated';

type PasswordCredentials = RequestBody<'/auth/login', 'post'>;
export type MagicProof = { token: string } | { email: string; code: string };

export async function signUp(runtime: AppRuntime, credentials: PasswordCredentials): Promise<void> {
  const body: RequestBody<'/auth/signup', 'post'> = {
    ...credentials,
    ...runtime.services.locale.getSettings(),
  };
  const { data } = await runtime.anonymousApi.post<AuthResponse>('/auth/signup', body);
  await runtime.session.signIn(data);
}

export async function logIn(runtime: AppRuntime, credentials: PasswordCredentials): Promise<void> {
  const { data } = await runtime.anonymousApi.post<AuthResponse>('/auth/login', credentials);
  await runtime.session.signIn(data);
}

/** With `isPasswordReset`, the app asks for a new password once the code or link is redeemed. */
export async function requestMagicMail(
  runtime: AppRuntime,
  email: string,
  isPasswordReset: boolean,
): Promise<void> {
  const { language } = runtime.services.locale.getSettings();
  const body: RequestBody<'/auth/magic', 'post'> = { email, language };
  await runtime.anonymousApi.post('/auth/magic', body);
  runtime.session.store.setState({ shouldSetPassword: isPasswordReset });
}

export async function redeemMagicProof(runtime: AppRuntime, proof: MagicProof): Promise<void> {
  const body: RequestBody<'/auth/magic/verify', 'post'> = {
    ...proof,
    ...runtime.services.locale.getSettings(),
  };
  const { data } = await runtime.anonymousApi.post<AuthResponse>('/auth/magic/verify', body);
  const shouldSetPassword =
    data.shouldSetPassword || runtime.session.store.getState().shouldSetPassword;
  await runtime.session.signIn({ ...data, shouldSetPassword });
}
