/** Length limits count Unicode code points, as on the server. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitWords(displayName)[0];
}

/** Returns the first characters of the first and the last word of name. */
export function getInitials(name: string): string {
  const words = splitWords(name);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns "G · 112 BPM" from the details that are present. */
export function joinDetails(...details: (string | 0 | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
