import type {Channel, Message} from '../../src/services/api';

/** Returns a message whose id, text, version and time follow from sequence. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    bandId: 'band',
    channelId: 'general',
    authorId: 'other',
    text: `Message ${sequence}`,
    mentionedUserIds: [],
    attachmentIds: [],
    reactions: [],
    replyCount: 0,
    replyAuthorIds: [],
    createdAt: new Date(2027, 2, 1, 12, 0, sequence).toISOString(),
    deleted: false,
    sequence,
    version: sequence,
    ...overrides,
  };
}

export function buildChannel(overrides: Partial<Channel> = {}): Channel {
  return {
    id: 'general',
    bandId: 'band',
    kind: 'channel',
    name: 'general',
    memberIds: [],
    isDefault: true,
    createdAt: '2027-01-01T00:00:00Z',
    muted: false,
    unreadCount: 0,
    lastMessageVersion: 0,
    readMarks: [],
    version: 0,
    ...overrides,
  };
}
