import axios, { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Services } from '@/services/device';
import { AppError } from '@/utils/app-error';

export type ApiClient = AxiosInstance;

interface Authentication {
  token: string;
  onUnauthorized(): void;
}

const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

function convertError(error: AxiosError): AppError {
  const body = errorResponseSchema.safeParse(error.response?.data);
  if (body.success) return new AppError(body.data);

  const message = `url=${error.config?.url}: ${error.message}`;
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') {
    return new AppError({ code: 'request_timeout', message });
  }
  // A 5xx response with no error body comes from a proxy in front of a stopped server.
  const isUnreachable = !error.response || error.response.status >= 500;
  return new AppError({ code: isUnreachable ? 'server_unreachable' : 'unknown', message });
}

export function buildAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Creates an HTTP client whose failed requests reject with an `AppError`. */
export function createApiClient(services: Services, authentication?: Authentication): ApiClient {
  const client = axios.create({
    baseURL: services.serverUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authentication && buildAuthHeaders(authentication.token),
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    if (error.response?.status === 401) authentication?.onUnauthorized();
    throw convertError(error);
  });
  return client;
}
