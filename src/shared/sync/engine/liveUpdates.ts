import { z } from 'zod';

import { parseJson } from '@/shared/infrastructure/parseJson';

import { computeBackoffDelay } from './backoff';

const TOKEN_REJECTED_CLOSE_CODE = 4401;

const noticeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('home'), homeId: z.string(), revision: z.number() }),
  z.object({ type: z.literal('homes') }),
  z.object({ type: z.literal('mailbox') }),
]);

export type LiveNotice = z.infer<typeof noticeSchema>;

export type LiveSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface LiveUpdatesOptions {
  apiUrl: string;
  openSocket(url: string): LiveSocket;
  getToken(): string | null;
  onNotice(notice: LiveNotice): void;
  onTokenRejected(token: string): void;
}

/** The socket on which the server says what changed. It reconnects with backoff while enabled. */
export class LiveUpdates {
  private socket: LiveSocket | null = null;
  private isEnabled = false;
  private failureCount = 0;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LiveUpdatesOptions) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    this.disconnect();
    if (isEnabled) {
      this.connect();
    }
  }

  private connect(): void {
    const token = this.options.getToken();
    if (token === null) {
      return;
    }
    const socket = this.options.openSocket(`${this.options.apiUrl.replace(/^http/, 'ws')}/live`);
    // The token is the first message, never part of the URL, which proxies log.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => this.handleClose(code, token);
    this.socket = socket;
  }

  private disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.failureCount = 0;
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  /** Ignores a notice type that a newer server has added. */
  private handleMessage(text: string): void {
    const notice = noticeSchema.safeParse(parseJson(text));
    if (notice.success) {
      this.failureCount = 0;
      this.options.onNotice(notice.data);
    }
  }

  private handleClose(code: number | undefined, token: string): void {
    this.socket = null;
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), computeBackoffDelay(this.failureCount));
    if (code === TOKEN_REJECTED_CLOSE_CODE) {
      this.options.onTokenRejected(token);
    }
  }
}
