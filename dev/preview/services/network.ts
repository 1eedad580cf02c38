import type { Connectivity } from '@/shared/ports';

function interceptRequests(connectivity: Connectivity): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: Document | XMLHttpRequestBodyInit | null): void {
      if (connectivity.isOnline()) {
        super.send(body);
      } else {
        setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      }
    }
  };
}

function interceptSockets(connectivity: Connectivity): void {
  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      const unsubscribe = connectivity.subscribe(() => this.closeIfOffline());
      this.addEventListener('close', unsubscribe);
      this.closeIfOffline();
    }

    private closeIfOffline(): void {
      if (!connectivity.isOnline()) {
        this.close();
      }
    }
  };
}

/** Fails the app's requests and sockets while offline. The page itself can still reload. */
export function emulateNetwork(connectivity: Connectivity): void {
  interceptRequests(connectivity);
  interceptSockets(connectivity);
}
