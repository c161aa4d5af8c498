import {uniqBy} from 'lodash';

const toKey = (instrument: string) => instrument.toLowerCase();

/** Splits a list as people type it, and drops blank and repeated entries. */
export function parseInstruments(text: string): string[] {
  const entries = text.split(/[,;，、\n]/).map(entry => entry.trim().replace(/\s+/g, ' '));
  return uniqBy(entries.filter(Boolean), toKey);
}

export function hasInstrument(text: string, instrument: string): boolean {
  return parseInstruments(text).map(toKey).includes(toKey(instrument));
}

/** Returns text with instrument appended, or without it when text lists it. */
export function toggleInstrument(text: string, instrument: string): string {
  const others = parseInstruments(text).filter(entry => toKey(entry) !== toKey(instrument));
  return (hasInstrument(text, instrument) ? others : [...others, instrument]).join(', ');
}
