import type { Account } from '@/services/account/account';

import { buildAuthHeaders } from './client';

/** An authenticated GET request that a native module sends in place of the API client. */
export interface NativeRequest {
  url: string;
  headers: Record<string, string>;
}

export function buildNativeRequest({ api, token }: Account, path: string): NativeRequest {
  return { url: api.getUri({ url: path }), headers: buildAuthHeaders(token) };
}
