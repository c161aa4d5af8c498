import {isChord} from './chord';

/** A ChordPro directive. name is lowercase and in its long form. */
export interface Directive {
  name: string;
  value: string;
}

const LONG_DIRECTIVE_NAMES = new Map([
  ['t', 'title'],
  ['st', 'subtitle'],
  ['su', 'subtitle'],
  ['a', 'artist'],
  ['k', 'key'],
  ['ns', 'new_song'],
  ['c', 'comment'],
  ['ci', 'comment'],
  ['cb', 'comment'],
  ['gc', 'comment'],
  ['comment_italic', 'comment'],
  ['comment_box', 'comment'],
  ['comment_bold', 'comment'],
  ['highlight', 'comment'],
  ['soc', 'start_of_chorus'],
  ['eoc', 'end_of_chorus'],
  ['sov', 'start_of_verse'],
  ['eov', 'end_of_verse'],
  ['sob', 'start_of_bridge'],
  ['eob', 'end_of_bridge'],
  ['sot', 'start_of_tab'],
  ['eot', 'end_of_tab'],
  ['sog', 'start_of_grid'],
  ['eog', 'end_of_grid'],
]);

const SECTION_NAME_PATTERN = new RegExp(
  '^(?:\\d+(?:st|nd|rd|th|\\.)? )?(?:(?:pre|post|final|last|guitar|bass|drum|piano|sax)[ -]?)?' +
    '(?:intro|verse|chorus|refrain|bridge|solo|instrumental|interlude|break|breakdown|outro|' +
    'ending|coda|tag|turnaround|vamp|hook|riff|middle 8|strophe|couplet|estribillo|verso|refrão|' +
    'припев|куплет)(?: ?\\d+[a-z]?| [ivx]+| [a-d])?(?: ?\\(?(?:x ?\\d+|\\d+ ?x)\\)?)?$',
  'i',
);
const TAB_STRING_NAME_PATTERN = /^\s*(?:[A-Ha-h][#b]?\s?[|:[-]|\|)/;
const MAX_LABEL_LENGTH = 40;

export function splitLines(text: string): string[] {
  return text.split(/\r\n?|[\n\u2028\u2029]/);
}

/** Returns the directive that fills line. `{meta: key G}` is read as `{key: G}`. */
export function parseDirective(line: string): Directive | null {
  const match = /^\{\s*([a-z][\w-]*)(?:[:\s](.*))?\}$/i.exec(line.trim());
  if (!match) {
    return null;
  }
  const name = match[1].toLowerCase();
  const value = (match[2] ?? '').trim();
  // In "{title : X}" the space is the separator that matched, so the colon is still in value.
  const hasSpacedColon = /^\{\s*[\w-]+\s+:/.test(line.trim());
  const argument = hasSpacedColon ? value.slice(1).trim() : value;
  const meta = name === 'meta' ? /^(\w+)[:\s]\s*(.*)$/.exec(argument) : null;
  return meta
    ? {name: meta[1].toLowerCase(), value: meta[2]}
    : {name: LONG_DIRECTIVE_NAMES.get(name) ?? name, value: argument};
}

/** Reports whether text is a usual name of a song's part, such as "Verse 2" or "Pre-Chorus". */
export function isSectionName(text: string): boolean {
  return text.length <= MAX_LABEL_LENGTH && SECTION_NAME_PATTERN.test(text);
}

/**
 * Splits line into a leading section label and the text after it. The forms are "[Any label]" on
 * its own, and a section name that is bare, in brackets or parentheses, or followed by a colon.
 */
export function parseSectionLabel(line: string): {label: string; remainder: string} | null {
  const text = line.trim();
  const bracketed = /^\[([^[\]*][^[\]]*)\]:?(.*)$/.exec(text);
  if (bracketed) {
    const label = bracketed[1].trim().replace(/:$/, '');
    const remainder = bracketed[2].trim();
    const isLabel = remainder === '' ? !isChord(label) : isSectionName(label);
    return isLabel ? {label, remainder} : null;
  }
  const [name, ...remainderParts] = text.replace(/^\((.*)\)$/, '$1').split(':');
  const label = name.trim();
  return isSectionName(label) ? {label, remainder: remainderParts.join(':').trim()} : null;
}

/** Reports whether line is one string of a tablature, such as "e|--0--2--|". */
export function isTabLine(line: string): boolean {
  const dashCount = line.split('-').length - 1;
  return (
    TAB_STRING_NAME_PATTERN.test(line) && line.includes('--') && dashCount * 4 >= line.trim().length
  );
}

/** Reports whether line is a ChordPro source comment, which no chart shows. */
export function isSourceComment(line: string): boolean {
  return line.startsWith('#');
}
