import NetInfo from '@react-native-community/netinfo';
import {sendXhr} from './sendXhr';
import type {Network} from './types';

// NetInfo's reachability test calls a third party's server. Requests to our own server show reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

/**
 * React Native's fetch settles from a timer, and Android runs no timers while the app is in the
 * background. A background sync would wait forever, so this uses the XMLHttpRequest below fetch.
 */
async function sendRequest(request: Request): Promise<Response> {
  const body = await request.text();
  const xhr = new XMLHttpRequest();
  xhr.open(request.method, request.url);
  request.headers.forEach((value: string, name: string) => xhr.setRequestHeader(name, value));
  const response = await sendXhr(xhr, body || null, request);
  return new Response(response.body, {status: response.status});
}

export const network: Network = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  sendRequest,
  openWebSocket: (url, token) =>
    new WebSocket(url, null, {headers: {Authorization: `Bearer ${token}`}}),
};
