import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Unsubscribe } from '@/shared/ports';
import type { LiveSocket } from '@/shared/sync/engine/liveUpdates';
import type { Transport } from '@/shared/sync/runtime/transport';

import type { InMemoryApi } from './inMemoryApi';
import { HttpError, type ApiRequest } from './routeTypes';

/** Runs in place of the API. Throwing anything but an `HttpError` is a network failure. */
export type RequestInterceptor = (request: ApiRequest, send: () => unknown) => unknown;

function toApiRequest(config: InternalAxiosRequestConfig): ApiRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

function createAdapter(api: InMemoryApi, intercept: RequestInterceptor): AxiosAdapter {
  return async config => {
    const request = toApiRequest(config);
    const response = { statusText: '', headers: {}, config };
    try {
      const body = await intercept(request, () => api.handleRequest(request));
      return { ...response, status: body === undefined ? 204 : 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error instanceof AxiosError ? error : AxiosError.from(error as Error, 'ERR_NETWORK');
      }
      const { status, code, message, mutationId } = error;
      const data = { code, message, mutationId };
      throw new AxiosError(message, undefined, config, undefined, { ...response, status, data });
    }
  };
}

/** Relays every notice, whichever user it concerns. */
function openSocket(api: InMemoryApi): LiveSocket {
  let unsubscribe: Unsubscribe | undefined;
  const deliver = (notice: object): void =>
    socket.onmessage?.({ data: JSON.stringify(notice) } as WebSocketMessageEvent);
  const socket: LiveSocket = {
    onopen: null,
    onmessage: null,
    onclose: null,
    send() {
      unsubscribe = api.notices.subscribe(deliver);
      deliver({ type: 'ready' });
    },
    close: () => unsubscribe?.(),
  };
  void Promise.resolve().then(() => socket.onopen?.());
  return socket;
}

export function createInMemoryTransport(
  api: InMemoryApi,
  intercept: RequestInterceptor = (_request, send) => send(),
): Transport {
  return { httpAdapter: createAdapter(api, intercept), openSocket: () => openSocket(api) };
}
