import {extractChords, isChord} from '../chords';
import {
  isSectionName,
  isSourceComment,
  isTabLine,
  parseDirective,
  parseSectionLabel,
  splitLines,
} from '../chords/syntax';

interface ChordLineToken {
  /** The token as ChordPro writes it. */
  markup: string;
  column: number;
  kind: 'chord' | 'remark' | 'rhythm';
}

const TAB_WIDTH = 8;
/** A remark in parentheses or asterisks, a bar line, or a run of other characters. */
const TOKEN_PATTERN = /(?:\([^()]*\)|\*[^*]+\*)(?=\s|$)|:?\|+:?|[^\s|]+/g;
const RHYTHM_PATTERN = /^(?:[|:/\\.%*~>,()–—-]+|[x×]\d{0,2}|\d{1,2}[x×])$/i;
const RULE_PATTERN = /^\s*[-=_*~]{3,}\s*$/;
const WIDE_CHARACTER_PATTERN = /[\u3000-\u9fff\uac00-\ud7a3\uff01-\uff60]/;

/** Reports whether line is only a horizontal rule, such as "-----". */
export function isRuleLine(line: string): boolean {
  return RULE_PATTERN.test(line);
}

export function isChordLine(line: string): boolean {
  return parseChordLine(line) !== null;
}

/**
 * Returns text with each line of bare chords moved into the lyric line below it, in brackets.
 * Text that is already ChordPro stays as it is.
 */
export function convertChordLines(text: string): string {
  const lines = splitLines(text);
  // Among bracketed chords, a line that is only "A" or "Am" is more likely sung.
  const minChordCount = extractChords(lines.join('\n')).length > 0 ? 2 : 1;
  const convertedLines: string[] = [];
  let isInLiteralBlock = false;
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    const directiveName = parseDirective(line)?.name ?? '';
    if (/^(?:start|end)_of_/.test(directiveName)) {
      isInLiteralBlock = /^start_of_(?:tab|grid)$/.test(directiveName);
    }
    const heading = parseSectionLabel(line) ?? parseUnmarkedLabel(line);
    const tokens = isInLiteralBlock ? null : parseChordLine(heading ? heading.remainder : line);
    if (!tokens || tokens.filter(token => token.kind === 'chord').length < minChordCount) {
      convertedLines.push(line);
    } else if (heading) {
      convertedLines.push(`[${heading.label}]`, joinTokens(tokens));
    } else if (!line.includes('|') && isLyricLine(lines[index + 1] ?? '')) {
      index += 1;
      convertedLines.push(insertTokens(tokens, lines[index]));
    } else {
      convertedLines.push(joinTokens(tokens));
    }
  }
  return convertedLines.join('\n');
}

/** Splits a line such as "Intro G C", whose label has neither brackets nor a colon. */
function parseUnmarkedLabel(line: string): {label: string; remainder: string} | null {
  const [, label = '', remainder] = /^\s*(\S+(?: \d)?)\s+(\S.*)$/.exec(line) ?? [];
  return isSectionName(label) && isChordLine(remainder) ? {label, remainder} : null;
}

/** Returns the tokens of line when it holds a chord and no word. */
function parseChordLine(line: string): ChordLineToken[] | null {
  if (isTabLine(line)) {
    return null;
  }
  // OnSong marks a chord line with a leading full stop or backtick.
  const text = expandTabs(line.replace(/^[.`](?=\s*[A-H])/, ' '));
  const tokens: ChordLineToken[] = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const token = parseToken(match[0]);
    if (!token) {
      return null;
    }
    tokens.push({...token, column: match.index});
  }
  return tokens.some(token => token.kind === 'chord') ? tokens : null;
}

function parseToken(text: string): Omit<ChordLineToken, 'column'> | null {
  if (isChord(text)) {
    return {kind: 'chord', markup: `[${text}]`};
  }
  if (RHYTHM_PATTERN.test(text)) {
    return {kind: 'rhythm', markup: text};
  }
  // A run such as "G-C-D", "Am," or "(G C D)".
  const parts = text.split(/[\s,–-]+|\.{2,}|\/{2,}|^\(|\)$/).filter(Boolean);
  if (parts.length > 0 && parts.every(isChord)) {
    return {kind: 'chord', markup: parts.map(part => `[${part}]`).join('')};
  }
  const remark = text.replace(/^\*(.+)\*$/, '($1)');
  return /^\([^[\]]*\)$/.test(remark) ? {kind: 'remark', markup: `[*${remark}]`} : null;
}

function isLyricLine(line: string): boolean {
  return !(
    line.trim() === '' ||
    isChordLine(line) ||
    isTabLine(line) ||
    isRuleLine(line) ||
    isSourceComment(line) ||
    parseDirective(line) ||
    parseSectionLabel(line) ||
    parseUnmarkedLabel(line) ||
    extractChords(line).length > 0
  );
}

function joinTokens(tokens: ChordLineToken[]): string {
  return tokens.map(token => token.markup).join(' ');
}

function insertTokens(tokens: ChordLineToken[], lyricLine: string): string {
  // Of the rhythm marks, only a repeat count still means something inside a lyric line.
  const pendingTokens = tokens
    .filter(token => token.kind !== 'rhythm' || /\d/.test(token.markup))
    .map(token => (token.kind === 'rhythm' ? {...token, markup: `[*${token.markup}]`} : token));
  let merged = '';
  let column = 0;
  for (const character of expandTabs(lyricLine).trimEnd()) {
    column += WIDE_CHARACTER_PATTERN.test(character) ? 2 : 1;
    // A chord above a space belongs to the next syllable.
    while (character !== ' ' && pendingTokens.length > 0 && pendingTokens[0].column < column) {
      merged += pendingTokens.shift()?.markup;
    }
    merged += character;
  }
  return `${merged} ${joinTokens(pendingTokens)}`.trim();
}

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((left, right) => left + ' '.repeat(TAB_WIDTH - (left.length % TAB_WIDTH)) + right);
}
