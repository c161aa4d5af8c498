import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Device} from '../services/device/types';
import type {SocketClient} from '../services/socket/SocketClient';
import type {createRootReducer} from './rootReducer';
import type {TaskRunner} from './TaskRunner';

/** What an entry point passes in. */
export interface AppOptions {
  device: Device;
  /** The server that sign-in uses until the user enters another. Empty when the build has none. */
  defaultServerUrl: string;
  allowsInsecureHttp: boolean;
}

export interface ThunkExtra extends AppOptions {
  socket: SocketClient;
  tasks: TaskRunner;
  /** Resolves when the current state is written to the device. */
  flushStorage(): Promise<void>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;
