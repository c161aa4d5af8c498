import NetInfo from '@react-native-community/netinfo';
import type {Network} from './types';

// NetInfo's reachability test calls a third party's server. Requests to our own server show reachability.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: Network = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  openWebSocket: (url, token) =>
    new WebSocket(url, null, {headers: {Authorization: `Bearer ${token}`}}),
};
