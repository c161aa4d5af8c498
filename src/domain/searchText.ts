import {deburr} from 'lodash';

/** Returns text as lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return (
    deburr(text.toLowerCase().normalize('NFD'))
      .replace(/['’‘`´]/g, '')
      .replace(/ς/g, 'σ')
      // Chinese and Japanese have no spaces, so each character counts as a word.
      .replace(/[\u3041-\u30ff\u3400-\u9fff]/g, ' $& ')
      .replace(/[\s!-/:-@[-`{-~¡¿«»\u2010-\u2027\u3001\u3002]+/g, ' ')
      .trim()
  );
}

/**
 * Returns a test of whether a text has every word of query, ignoring case, accents and punctuation.
 * A query without any word is matched literally.
 */
export function createTextMatcher(query: string): (text: string) => boolean {
  const phrase = normalizeSearchText(query);
  if (phrase === '') {
    return text => text.includes(query.trim());
  }
  const words = phrase.split(' ');
  return text => {
    const searchText = normalizeSearchText(text);
    return words.every(word => searchText.includes(word));
  };
}
