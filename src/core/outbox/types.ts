import type {
  CreateKittyEntryRequest,
  CreatePracticeLogRequest,
  SendMessageFrame,
} from '../../services/api';

/** The payload of each kind of queued write. These shapes are part of the stored format. */
export interface OutboxPayloads {
  kittyEntry: CreateKittyEntryRequest;
  /** Replaces a queued entry, which an earlier attempt may have stored. */
  kittyEntryDeletion: {id: string; description: string};
  message: Omit<SendMessageFrame, 'bandId'>;
  /** isEdited is set once the values may differ from those that an earlier attempt stored. */
  practiceLog: CreatePracticeLogRequest & {isEdited?: boolean};
  /** Replaces a queued log, which an earlier attempt may have stored. */
  practiceLogDeletion: {id: string};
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
