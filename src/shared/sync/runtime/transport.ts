import type { AxiosAdapter } from 'axios';

import type { LiveSocket } from '../engine/liveUpdates';

/** How the app reaches the API. The in-memory API provides its own. */
export interface Transport {
  /** Undefined selects the platform's default. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string): LiveSocket;
}

export const networkTransport: Transport = { openSocket: url => new WebSocket(url) };
