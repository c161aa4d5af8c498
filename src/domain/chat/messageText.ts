import {find as findLinks} from 'linkifyjs';
import {escapeRegExp} from 'lodash';
import type {Member} from '../../services/api';
import {normalizeSearchText} from '../searchText';
import {getFirstName} from '../text';

export type Mentionable = Pick<Member, 'id' | 'displayName'>;

export type TextSegment =
  | {type: 'text'; text: string}
  | {type: 'link'; text: string; url: string}
  | {type: 'mention'; userId: string};

const MENTION_PATTERN = /<@([0-9a-f-]{36})>/g;
const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of findLinks(text, {defaultProtocol: 'https'})) {
    if (OPENABLE_URL_PATTERN.test(link.href)) {
      segments.push(
        {type: 'text', text: text.slice(offset, link.start)},
        {type: 'link', text: link.value, url: link.href},
      );
      offset = link.end;
    }
  }
  return [...segments, {type: 'text', text: text.slice(offset)}];
}

/** Splits stored text into plain text, links and mentions. */
export function parseMessageText(storedText: string): TextSegment[] {
  return storedText
    .split(MENTION_PATTERN)
    .flatMap((part, index): TextSegment[] =>
      index % 2 ? [{type: 'mention', userId: part}] : splitLinks(part),
    )
    .filter(segment => segment.type !== 'text' || segment.text !== '');
}

/** Replaces each stored mention with "@" and the user's current name. */
export function decodeMentions(storedText: string, getName: (userId: string) => string): string {
  return storedText.replace(MENTION_PATTERN, (_mention, userId) => `@${getName(userId)}`);
}

/**
 * Replaces "@Full Name", and "@First" where only one member has that first name, with the stored form.
 * Of members with the same full name, the first in members is taken.
 */
export function encodeMentions(typedText: string, members: Mentionable[]): string {
  const userIdsByName = new Map<string, string>();
  const getKey = (member: Mentionable) => getFirstName(member.displayName).toLowerCase();
  for (const member of [...members].reverse()) {
    if (members.every(other => other.id === member.id || getKey(other) !== getKey(member))) {
      userIdsByName.set(getKey(member), member.id);
    }
    userIdsByName.set(member.displayName.toLowerCase(), member.id);
  }
  const names = [...userIdsByName.keys()]
    .sort((left, right) => right.length - left.length)
    .map(escapeRegExp);
  const pattern = new RegExp(`(^|[\\s(])@(${names.join('|')})(?=$|[\\s.,!?:;)'’"…])`, 'gi');
  return typedText.replace(pattern, (match, prefix: string, name: string) => {
    const userId = userIdsByName.get(name.toLowerCase());
    return userId ? `${prefix}<@${userId}>` : match;
  });
}

/** Returns what is typed between the "@" that starts the word at cursorIndex and cursorIndex. */
export function findMentionQuery(typedText: string, cursorIndex: number): string | undefined {
  return /(?:^|[\s(])@([^\s@]*)$/.exec(typedText.slice(0, cursorIndex))?.[1];
}

export function filterMentionables<Candidate extends Mentionable>(
  members: Candidate[],
  query: string,
): Candidate[] {
  // The leading space limits a match to the start of a word.
  const wordStart = ` ${normalizeSearchText(query)}`;
  return members.filter(member =>
    ` ${normalizeSearchText(member.displayName)}`.includes(wordStart),
  );
}

/** Replaces the mention query that ends at cursorIndex with displayName. */
export function completeMention(
  typedText: string,
  cursorIndex: number,
  displayName: string,
): string {
  const startIndex = typedText.lastIndexOf('@', cursorIndex - 1);
  return `${typedText.slice(0, startIndex)}@${displayName} ${typedText.slice(cursorIndex).replace(/^ /, '')}`;
}
