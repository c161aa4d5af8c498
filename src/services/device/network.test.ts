import NetInfo from '@react-native-community/netinfo';
import {network} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const url = 'https://gigbag.test/songs';

class FakeXhr {
  status = 0;
  responseText = '';
  open = jest.fn();
  setRequestHeader = jest.fn();
  send = jest.fn();
  onload = () => {};
  onerror = () => {};
  onabort = () => {};
  abort = () => this.onabort();

  respond(status: number, responseText: string) {
    Object.assign(this, {status, responseText});
    this.onload();
  }
}

/** Resolves once the request has been sent. */
async function startRequest(options: RequestInit = {}) {
  const xhr = new FakeXhr();
  const sent = new Promise(resolve => xhr.send.mockImplementation(resolve));
  Object.assign(globalThis, {XMLHttpRequest: jest.fn(() => xhr)});
  const response = network.sendRequest(new Request(url, options));
  await sent;
  return {xhr, response};
}

afterEach(() => jest.useRealTimers());

describe('sendRequest', () => {
  it('sends the method, headers and body of request', async () => {
    const {xhr} = await startRequest({
      method: 'PUT',
      headers: {Authorization: 'Bearer t'},
      body: '{"title":"Café"}',
    });

    expect(xhr.open).toHaveBeenCalledWith('PUT', url);
    expect(xhr.setRequestHeader).toHaveBeenCalledWith('authorization', 'Bearer t');
    expect(xhr.send).toHaveBeenCalledWith('{"title":"Café"}');
  });

  it('sends null for a request without a body', async () => {
    const {xhr} = await startRequest();

    expect(xhr.send).toHaveBeenCalledWith(null);
  });

  it('resolves with the status and body of a refusal', async () => {
    const {xhr, response} = await startRequest();

    xhr.respond(409, 'conflict');

    const result = await response;
    expect([result.status, await result.text()]).toEqual([409, 'conflict']);
  });

  it('resolves while timers are paused', async () => {
    const {xhr, response} = await startRequest();
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

    xhr.respond(200, '{}');

    expect((await response).status).toBe(200);
  });

  it('rejects on a network error', async () => {
    const {xhr, response} = await startRequest();

    xhr.onerror();

    await expect(response).rejects.toThrow('got no response');
  });

  it('rejects when signal aborts', async () => {
    const controller = new AbortController();
    const {response} = await startRequest({signal: controller.signal});

    controller.abort();

    await expect(response).rejects.toThrow('was aborted');
  });
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as hasNetwork %s', (isConnected, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  reportState({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});
