import {once} from 'node:events';
import {createServer} from 'node:http';
import type {IncomingMessage, ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {maxBy} from 'lodash';
import {WebSocketServer} from 'ws';
import type {WebSocket} from 'ws';
import type {Band, Changes, Message, MessageChanges, MessagePage} from '../../src/services/api';
import type {ClientFrame, ServerFrame} from '../../src/services/socket/SocketClient';
import {buildChannel, buildMessage} from './chatRecords';

const PAGE_SIZE = 50;
const CHANGES_PAGE_SIZE = 200;

/** An in-process server for one band with one channel, with injectable socket faults. */
export class StandInChatServer {
  readonly messages: Message[] = [];
  /** The id of every message.send frame, repeats included. */
  readonly receivedIds: string[] = [];
  /** The messageId of every read mark. */
  readonly readMessageIds: string[] = [];
  /** Stores a sent message, but sends neither message.new nor the ack. */
  losesAcks = false;
  refusesConnections = false;
  /** A message with this text gets a 400. */
  refusedText: string | undefined;

  private version = 1;
  private readonly httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );
  private readonly socketServer = new WebSocketServer({
    server: this.httpServer,
    verifyClient: () => !this.refusesConnections,
  });

  constructor(private readonly band: Band) {
    this.socketServer.on('connection', socket =>
      socket.on('message', data => this.handleFrame(socket, JSON.parse(String(data)))),
    );
  }

  /** Resolves with the server's URL. */
  async start(): Promise<string> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.dropConnections();
    this.httpServer.close();
    this.httpServer.closeAllConnections();
  }

  dropConnections(): void {
    this.socketServer.clients.forEach(socket => socket.terminate());
  }

  /** Stores a message without publishing it. */
  addMessage(fields: Partial<Message>): Message {
    const message = buildMessage(++this.version, {bandId: this.band.id, ...fields});
    this.messages.push(message);
    return message;
  }

  /** Edits a message without publishing it. */
  editMessage(message: Message, text: string): void {
    Object.assign(message, {text, version: ++this.version});
  }

  publishFrame(frame: ServerFrame): void {
    this.socketServer.clients.forEach(socket => socket.send(JSON.stringify(frame)));
  }

  private handleFrame(socket: WebSocket, frame: ClientFrame): void {
    if (frame.type !== 'message.send') {
      return;
    }
    const {id, text} = frame.payload;
    const sendReply = (reply: ServerFrame) => socket.send(JSON.stringify(reply));
    this.receivedIds.push(id);
    if (text === this.refusedText) {
      sendReply({
        type: 'error',
        payload: {id, status: 400, code: 'validation_failed', message: 'text: is refused'},
      });
      return;
    }
    const stored = this.messages.find(message => message.id === id) ?? this.addMessage({id, text});
    if (!this.losesAcks) {
      this.publishFrame({type: 'message.new', payload: stored});
      sendReply({type: 'ack', payload: stored});
    }
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const {pathname, searchParams} = new URL(request.url ?? '', 'http://localhost');
    const body = Buffer.concat(await request.toArray()).toString();
    const routes: Record<string, (() => unknown) | undefined> = {
      bands: () => ({items: [this.band]}),
      changes: () => this.getChanges(),
      messages: () => this.getPage(Number(searchParams.get('cursor') ?? Infinity)),
      'message-changes': () => this.getMessageChanges(Number(searchParams.get('afterVersion'))),
      'read-mark': () => this.readMessageIds.push(JSON.parse(body).messageId),
    };
    const route = routes[pathname.slice(pathname.lastIndexOf('/') + 1)];
    response.writeHead(route ? 200 : 404, {'Content-Type': 'application/json'});
    response.end(
      JSON.stringify(route?.() ?? {code: 'not_found', message: `no route for ${pathname}`}),
    );
  }

  private getChanges(): Changes {
    const {version, messages} = this;
    const lastMessageVersion = maxBy(messages, 'version')?.version ?? 0;
    const channel = buildChannel({
      bandId: this.band.id,
      version,
      lastMessageVersion,
      lastMessage: messages[messages.length - 1],
    });
    return {
      cursor: `epoch.${version}`,
      version,
      hasMore: false,
      resources: {bands: [this.band]},
      deletions: [],
      lastNotificationVersion: 0,
      channels: [channel],
    };
  }

  private getPage(beforeSequence: number): MessagePage {
    const older = this.messages.filter(message => message.sequence < beforeSequence).reverse();
    const items = older.slice(0, PAGE_SIZE);
    const nextCursor = older.length > PAGE_SIZE ? String(items[PAGE_SIZE - 1].sequence) : undefined;
    return {items, nextCursor, hasNewer: false, version: this.version};
  }

  private getMessageChanges(afterVersion: number): MessageChanges {
    const changed = this.messages
      .filter(message => message.version > afterVersion)
      .sort((left, right) => left.version - right.version);
    const items = changed.slice(0, CHANGES_PAGE_SIZE);
    const hasMore = changed.length > CHANGES_PAGE_SIZE;
    return {items, hasMore, version: hasMore ? items[CHANGES_PAGE_SIZE - 1].version : this.version};
  }
}
