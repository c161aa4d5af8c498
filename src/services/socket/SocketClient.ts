import {calculateBackoffMs} from '../../domain/backoff';
import {ApiError, createNoResponseError} from '../api';
import type {ClientEvents, ServerEvents} from '../api';
import type {Network} from '../device/types';

export const ACK_TIMEOUT_MS = 10_000;
/** A server that all its clients reconnect to can need half of this, and a second attempt would add to its load. */
const CONNECT_TIMEOUT_MS = 30_000;

type Frame<Events> = {
  [Type in keyof Events]-?: {type: Type; payload: NonNullable<Events[Type]>};
}[keyof Events];

export type ClientFrame = Frame<ClientEvents>;
export type ServerFrame = Frame<ServerEvents>;
type Ack = NonNullable<ServerEvents['ack']>;

export interface SocketListener {
  onOpen(): void;
  /** wasOpen is false when a connection attempt failed. */
  onClose(wasOpen: boolean): void;
  onFrame(frame: ServerFrame): void;
}

interface PendingRequest {
  resolve(ack: Ack): void;
  reject(error: ApiError): void;
}

/** Keeps one WebSocket open between start and stop, and reconnects with backoff. */
export class SocketClient {
  private target: {url: string; token: string} | null = null;
  private socket: WebSocket | null = null;
  private isOpen = false;
  private failureCount = 0;
  /** Runs the connect timeout while connecting, and the backoff delay while closed. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly pendingRequests = new Map<string, PendingRequest>();

  constructor(
    private readonly openWebSocket: Network['openWebSocket'],
    private readonly listener: SocketListener,
  ) {}

  /** Connects at once, replacing any current connection. */
  start(serverUrl: string, token: string): void {
    this.stop();
    this.target = {url: `${serverUrl.replace(/^http/, 'ws')}/ws`, token};
    this.connect();
  }

  stop(): void {
    this.target = null;
    this.failureCount = 0;
    if (this.releaseSocket()) {
      this.listener.onClose(true);
    }
  }

  /** Sends frame if the socket is open, and drops it otherwise. */
  send(frame: ClientFrame): void {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify(frame));
    }
  }

  /** Sends frame and resolves with the ack that has its id. Rejects with an ApiError. */
  async request(frame: ClientFrame & {payload: {id: string}}): Promise<Ack> {
    if (!this.isOpen) {
      throw createNoResponseError('unreachable', 'socket is not open');
    }
    // A missing ack is the only sign of a connection that died without closing.
    const ackTimer = setTimeout(() => this.reconnectLater(), ACK_TIMEOUT_MS);
    try {
      return await new Promise<Ack>((resolve, reject) => {
        this.pendingRequests.set(frame.payload.id, {resolve, reject});
        this.send(frame);
      });
    } finally {
      clearTimeout(ackTimer);
      this.pendingRequests.delete(frame.payload.id);
    }
  }

  private connect(): void {
    if (!this.target) {
      return;
    }
    const socket = this.openWebSocket(this.target.url, this.target.token);
    this.socket = socket;
    this.timer = setTimeout(() => this.reconnectLater(), CONNECT_TIMEOUT_MS);
    socket.onopen = () => {
      clearTimeout(this.timer);
      this.isOpen = true;
      this.failureCount = 0;
      this.listener.onOpen();
    };
    socket.onmessage = event => this.handleFrame(JSON.parse(event.data));
    socket.onerror = () => {}; // A close event follows every error event.
    socket.onclose = () => this.reconnectLater();
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'ack') {
      this.pendingRequests.get(frame.payload.id)?.resolve(frame.payload);
    } else if (frame.type === 'error') {
      const {id = '', status} = frame.payload;
      this.pendingRequests.get(id)?.reject(new ApiError(status, frame.payload));
    } else {
      this.listener.onFrame(frame);
    }
  }

  private reconnectLater(): void {
    const wasOpen = this.releaseSocket();
    this.timer = setTimeout(() => this.connect(), calculateBackoffMs(this.failureCount++));
    this.listener.onClose(wasOpen);
  }

  /** Closes the socket, rejects its pending requests, and returns whether it was open. */
  private releaseSocket(): boolean {
    const {socket, isOpen: wasOpen} = this;
    clearTimeout(this.timer);
    this.socket = null;
    this.isOpen = false;
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    this.pendingRequests.forEach(request =>
      request.reject(createNoResponseError('unreachable', 'socket closed before the ack')),
    );
    return wasOpen;
  }
}
