import axios from 'axios';
import type { AxiosAdapter } from 'axios';

import type { Connectivity } from '@/shared/ports';

import { ApiError, hasErrorStatus, toApiError } from './apiError';
import type { ApiClient, HttpMethod, TransferOptions } from './apiTypes';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiClientOptions {
  apiUrl: string;
  connectivity: Connectivity;
  /** Replaces the network, as the in-memory API does. */
  httpAdapter?: AxiosAdapter;
  getToken?(): string | null;
  /** Called with the token that the server answered 401 to. */
  onTokenRejected?(token: string): void;
}

interface UntypedRequestOptions extends TransferOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function fillPathTemplate(template: string, parameters: UntypedRequestOptions['path']): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(parameters?.[name] ?? ''),
  );
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    adapter: options.httpAdapter,
    // FastAPI reads a list from a repeated key, without brackets.
    paramsSerializer: { indexes: null },
  });

  function createMethod(method: HttpMethod) {
    return async (template: string, requestOptions: UntypedRequestOptions = {}) => {
      if (!options.connectivity.isOnline()) {
        throw new ApiError(null, 'offline');
      }
      const { path, query, body, ...transferOptions } = requestOptions;
      const token = options.getToken?.();
      try {
        const response = await http.request<unknown>({
          ...transferOptions,
          method,
          url: fillPathTemplate(template, path),
          params: query,
          data: body,
          headers: {
            Authorization: token ? `Bearer ${token}` : undefined,
            // On React Native axios would otherwise label a form as URL-encoded.
            ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
          },
        });
        return response.data;
      } catch (error) {
        const apiError = toApiError(error);
        if (token && hasErrorStatus(apiError, 401)) {
          options.onTokenRejected?.(token);
        }
        throw apiError;
      }
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  } as ApiClient;
}
