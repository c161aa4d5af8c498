import {escapeRegExp} from 'lodash';

const LEADING_CONTEXT_LENGTH = 40;

export interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** Marks the words of query in text, and cuts the start of text when the first of them is far in. */
export function buildSearchExcerpt(text: string, query: string): ExcerptPart[] {
  const pattern = new RegExp(`(${query.split(/\s+/).map(escapeRegExp).join('|')})`, 'i');
  const parts = text.split(pattern).map((part, index) => ({text: part, isMatch: index % 2 === 1}));
  const leadingCharacters = [...parts[0].text];
  if (parts.length > 1 && leadingCharacters.length > LEADING_CONTEXT_LENGTH) {
    const context = leadingCharacters.slice(-LEADING_CONTEXT_LENGTH).join('');
    // The cut may fall inside a word, which is then left out.
    parts[0].text = `…${context.replace(/^\S*\s/, '')}`;
  }
  return parts.filter(part => part.text !== '');
}
