import { LiveUpdates } from '../engine/liveUpdates';

function startLiveUpdates() {
  const sockets: Record<string, jest.Mock>[] = [];
  const options = {
    apiUrl: 'https://api.newel.test',
    openSocket: jest.fn((_url: string) => {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1) as never;
    }),
    getToken: () => 'secret',
    onNotice: jest.fn(),
    onTokenRejected: jest.fn(),
  };
  const liveUpdates = new LiveUpdates(options);
  liveUpdates.setEnabled(true);
  return { ...options, liveUpdates, socket: sockets[0]! };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('LiveUpdates', () => {
  it('sends the token as a message and not in the URL', () => {
    const { openSocket, socket } = startLiveUpdates();

    socket.onopen!();

    expect(openSocket).toHaveBeenCalledWith('wss://api.newel.test/live');
    expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
  });

  it('reconnects after the socket closes', () => {
    const { openSocket, socket } = startLiveUpdates();

    socket.onclose!({ code: 1006 });
    jest.advanceTimersByTime(1000);

    expect(openSocket).toHaveBeenCalledTimes(2);
  });

  it('cancels a reconnection when it is disabled', () => {
    const { openSocket, socket, liveUpdates } = startLiveUpdates();
    socket.onclose!({ code: 1006 });

    liveUpdates.setEnabled(false);
    jest.runAllTimers();

    expect(openSocket).toHaveBeenCalledTimes(1);
  });

  it('reports the token when the server closes with 4401', () => {
    const { onTokenRejected, socket } = startLiveUpdates();

    socket.onclose!({ code: 4401 });

    expect(onTokenRejected).toHaveBeenCalledWith('secret');
  });

  it('ignores a notice of an unknown type', () => {
    const { onNotice, socket } = startLiveUpdates();

    socket.onmessage!({ data: '{"type":"unknown"}' });

    expect(onNotice).not.toHaveBeenCalled();
  });
});
