import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import type {Store} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import type {Persistor} from 'redux-persist';
import {api} from '../services/api';
import {SocketClient} from '../services/socket/SocketClient';
import {
  foregroundChanged,
  frameReceived,
  networkChanged,
  socketClosed,
  socketOpened,
  storageErrorChanged,
} from './connection/connectionSlice';
import {addListeners} from './listeners';
import {connectNotifications} from './notifications/connectNotifications';
import {createRootReducer} from './rootReducer';
import {serverUrlChanged} from './session/sessionSlice';
import {restoreSession} from './session/sessionThunks';
import {syncInBackground} from './sync/backgroundSyncThunk';
import {syncAllBands} from './sync/syncThunks';
import {TaskRunner} from './TaskRunner';
import type {AppDispatch, AppOptions, RootState, ThunkExtra} from './types';

const SYNC_INTERVAL_MS = 60_000;

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {dispatch: AppDispatch};

/** The app without its screens: store, persistence, socket, sync and outbox. */
export interface Core {
  store: AppStore;
  /** Resolves when the stored state and the session are loaded. */
  ready: Promise<void>;
  flushStorage(): Promise<void>;
  /** Ends all background activity. */
  stop(): void;
}

export function createCore(options: AppOptions): Core {
  const {device} = options;
  const extra: ThunkExtra = {
    ...options,
    tasks: new TaskRunner(),
    socket: new SocketClient(device.network.openWebSocket, {
      onOpen: () => store.dispatch(socketOpened()),
      onClose: wasOpen => store.dispatch(socketClosed({wasOpen})),
      onFrame: frame => store.dispatch(frameReceived(frame)),
    }),
    flushStorage: async () => {
      await persistor.flush();
    },
  };
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({extra});
  addListeners(listenerMiddleware.startListening);

  const store: AppStore = configureStore({
    reducer: createRootReducer({
      cache: device.cacheStorage,
      onWriteError: () => store.dispatch(storageErrorChanged(true)),
    }),
    middleware: getDefaultMiddleware =>
      // Both checks walk the whole cache on every action.
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
    // Batching waits for an animation frame, and only serves RTK Query's cache, which is unused.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({autoBatch: false}),
  });

  let persistor: Persistor;
  const rehydrated = new Promise<void>(resolve => {
    persistor = persistStore(store, null, resolve);
  });

  store.dispatch(foregroundChanged(device.appLifecycle.isInForeground()));
  const unsubscribeFromNetwork = device.network.subscribe(hasNetwork =>
    store.dispatch(networkChanged(hasNetwork)),
  );
  const unsubscribeFromLifecycle = device.appLifecycle.subscribe(isInForeground =>
    store.dispatch(foregroundChanged(isInForeground)),
  );
  const syncTimer = setInterval(() => store.dispatch(syncAllBands()), SYNC_INTERVAL_MS);

  const ready = rehydrated.then(() => {
    store.dispatch(
      serverUrlChanged(store.getState().session.serverUrl || options.defaultServerUrl),
    );
    return store.dispatch(restoreSession());
  });
  const disconnectNotifications = connectNotifications(device, store.dispatch, ready);
  device.backgroundSync.register(() => ready.then(() => store.dispatch(syncInBackground())));

  return {
    store,
    ready,
    flushStorage: extra.flushStorage,
    stop() {
      clearInterval(syncTimer);
      unsubscribeFromNetwork();
      unsubscribeFromLifecycle();
      disconnectNotifications();
      listenerMiddleware.clearListeners();
      extra.tasks.stop();
      extra.socket.stop();
    },
  };
}
