import type {
  CreateKittyEntryRequest,
  CreatePracticeLogRequest,
  SendMessageFrame,
} from '../../services/api';

/** The payload of each kind of queued write. These shapes are part of the stored format. */
export interface OutboxPayloads {
  kittyEntry: CreateKittyEntryRequest;
  message: Omit<SendMessageFrame, 'bandId'>;
  practiceLog: CreatePracticeLogRequest;
}

export type OutboxKind = keyof OutboxPayloads;

export type NewOutboxItem<Kind extends OutboxKind = OutboxKind> = {
  [Each in Kind]: {kind: Each; bandId: string; payload: OutboxPayloads[Each]};
}[Kind];

export type OutboxItem<Kind extends OutboxKind = OutboxKind> = NewOutboxItem<Kind> & {
  /** The position in the queue. */
  sequence: number;
  queuedAt: string;
  sendState: 'pending' | 'failed';
  errorCode?: string;
};
