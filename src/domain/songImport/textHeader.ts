import compact from 'lodash/compact';
import dropWhile from 'lodash/dropWhile';
import findLastIndex from 'lodash/findLastIndex';
import takeWhile from 'lodash/takeWhile';
import {extractChords} from '../chords';
import {isSourceComment, isTabLine, parseDirective, parseSectionLabel} from '../chords/syntax';
import {isChordLine, isRuleLine} from './chordLines';
import {findSongField, splitTagList} from './songProperties';
import type {SongProperty} from './types';

export interface TextHeader {
  properties: SongProperty[];
  bodyLines: string[];
}

/** OnSong's tags and tab sites' labels that have no field in a song. */
const OTHER_PROPERTY_PATTERN =
  /^(?:capo|tuning|difficulty|album|year|composer|lyricist|words|music|copyright|ccli|book|number|flow|midi|midi-index|restrictions|transposed key|time signature|strumming|tabbed by)$/i;
const SHORTHAND_PATTERN =
  /^(capo) (.*\d.*)$|^(key) (?:of |- )?([A-H]\S?m?(?: m\w+)?)$|^(tempo|bpm) (?:- )?(\d.*)$/i;

/**
 * Splits OnSong or plain text into its header and its body. The header is "Name: value" lines and,
 * unless hasTitle, a title line with an optional artist line.
 */
export function readTextHeader(lines: string[], hasTitle: boolean): TextHeader {
  const properties: SongProperty[] = [];
  const nameLines: string[] = [];
  const comments: string[] = [];
  const nameLineCount = hasTitle ? 0 : countNameLines(lines);
  let index = 0;
  for (; index < lines.length; index += 1) {
    const line = lines[index].trim();
    const lineProperties = parsePropertyLine(line);
    if (lineProperties) {
      properties.push(...lineProperties);
    } else if (isBlankOrRule(line)) {
      continue;
    } else if (isSourceComment(line) && !/^#\d/.test(line)) {
      comments.push(line);
    } else if (nameLines.length < nameLineCount) {
      nameLines.push(line);
    } else if (/^by \S/i.test(line) && nameLines.length === 1 && isBlankOrRule(lines[index + 1])) {
      nameLines.push(line);
    } else {
      break;
    }
  }
  const hasTitleProperty = properties.some(({name}) => findSongField(name) === 'title');
  return {
    properties: [...properties, ...interpretNameLines(nameLines, hasTitleProperty)],
    bodyLines: [...comments, ...lines.slice(index)],
  };
}

function isBlankOrRule(line = ''): boolean {
  return line.trim() === '' || isRuleLine(line);
}

/** Returns how many of the leading lines name the song instead of being part of it. */
function countNameLines(lines: string[]): number {
  const contentLines = lines.filter(line => !isRuleLine(line) && !/^#(?!\d)/.test(line));
  const paragraph = takeWhile(
    dropWhile(contentLines, line => isBlankOrRule(line)),
    line => line.trim() !== '',
  );
  const lastPropertyIndex = findLastIndex(paragraph, line => parsePropertyLine(line) !== null);
  const leadingLines = takeWhile(paragraph, line => parsePropertyLine(line) === null);
  // Above a property, even "Breakdown" or "A" is a title.
  if (lastPropertyIndex >= 0 && leadingLines.length <= 2) {
    return paragraph.slice(0, lastPropertyIndex).filter(line => !parsePropertyLine(line)).length;
  }
  // A blank line may part the title from the artist.
  const [title, artist, property = ''] = contentLines.filter(line => line.trim() !== '');
  if (
    parsePropertyLine(property) &&
    [title, artist].every(line => isPlainLine(line) && !parsePropertyLine(line))
  ) {
    return 2;
  }
  const plainLineCount = takeWhile(leadingLines, isPlainLine).length;
  const isAboveProperty = lastPropertyIndex >= 0 && plainLineCount === leadingLines.length;
  return plainLineCount <= 2 || isAboveProperty ? plainLineCount : 0;
}

function isPlainLine(line: string): boolean {
  return !(
    isChordLine(line) ||
    isTabLine(line) ||
    parseDirective(line) ||
    parseSectionLabel(line) ||
    extractChords(line).length > 0
  );
}

function interpretNameLines(nameLines: string[], hasTitle: boolean): SongProperty[] {
  if (hasTitle || nameLines.length === 0) {
    return nameLines.map(value => ({name: 'notes', value}));
  }
  // A tab site heads its pages "Title Chords by Artist".
  const [, siteTitle, siteArtist] = /^(.+) (?:chords|tabs?) by (.+)$/i.exec(nameLines[0]) ?? [];
  const [title, artist = '', ...notes] = siteTitle
    ? [siteTitle, siteArtist, ...nameLines.slice(1)]
    : nameLines;
  return [
    {name: 'title', value: title},
    {name: 'artist', value: artist.replace(/^by:? /i, '')},
    ...notes.map(value => ({name: 'notes', value})),
  ];
}

/** Reads "Key: G", and several properties on a line, such as "Key: G | Capo 2". */
function parsePropertyLine(line: string): SongProperty[] | null {
  const text = line.trim();
  const parts = text
    .split(/[|,;·•\t]| {2}/)
    .map(part => part.trim())
    .filter(Boolean);
  const properties = compact(parts.map(parseProperty));
  if (
    parts.length > 1 &&
    properties.length === parts.length &&
    properties.every(({value}) => value)
  ) {
    return properties;
  }
  const property = parseProperty(text);
  return property && splitTagList(property);
}

function parseProperty(text: string): SongProperty | null {
  const labelled = /^([^:]{1,20}):(.*)$/.exec(text);
  if (labelled) {
    const name = labelled[1].trim();
    const field = findSongField(name);
    const isProperty = field ? field !== 'lyrics' : OTHER_PROPERTY_PATTERN.test(name);
    // "Tag:" opens a section.
    return isProperty && !parseSectionLabel(text) ? {name, value: labelled[2].trim()} : null;
  }
  if (/^\d+ ?bpm$/i.test(text)) {
    return {name: 'tempo', value: text};
  }
  if (/^(?:standard tuning|no capo)$/i.test(text)) {
    return {name: 'notes', value: text};
  }
  const [name, value] = compact(SHORTHAND_PATTERN.exec(text)?.slice(1));
  return name ? {name, value} : null;
}
