import axios from 'axios';

import { createInMemoryTransport, type InMemoryApi } from '../../../dev/inMemoryApi';

/** Routes the app's own HTTP client and WebSocket to `api`. */
export function connectNetwork(api: InMemoryApi): void {
  const transport = createInMemoryTransport(api);
  axios.defaults.adapter = transport.httpAdapter;
  Object.assign(globalThis, { WebSocket: jest.fn(transport.openSocket) });
}
