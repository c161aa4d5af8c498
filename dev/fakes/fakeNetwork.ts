import NodeWebSocket from 'ws';
import type {Network} from '../../src/services/device/types';
import {createEmitter} from './createEmitter';

/** Opens real sockets from Node. Only the reported status is fake. */
export function createFakeNetwork(): Network & {setHasNetwork(hasNetwork: boolean): void} {
  const emitter = createEmitter<boolean>();
  let currentHasNetwork = true;
  return {
    subscribe(listener) {
      listener(currentHasNetwork);
      return emitter.subscribe(listener);
    },
    setHasNetwork(hasNetwork) {
      currentHasNetwork = hasNetwork;
      emitter.emit(hasNetwork);
    },
    sendRequest: request => fetch(request),
    openWebSocket: (url, token) =>
      new NodeWebSocket(url, {headers: {Authorization: `Bearer ${token}`}}) as unknown as WebSocket,
  };
}
