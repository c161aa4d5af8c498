import dropRightWhile from 'lodash/dropRightWhile';
import dropWhile from 'lodash/dropWhile';
import {parseDirective, splitLines} from '../chords/syntax';
import {convertChordLines, isRuleLine} from './chordLines';
import {ESCAPED_LINE_PATTERN, LYRICS_DIRECTIVE, NOTE_DIRECTIVE} from './chordProExport';
import {findSongField, splitTagList} from './songProperties';
import {readTextHeader} from './textHeader';
import type {RawSong, SongProperty} from './types';

/** ChordPro's meta-data directives that have no field in a song. */
const OTHER_METADATA_PATTERN =
  /^(?:capo|album|year|composer|lyricist|arranger|copyright|ccli|tuning|flow|book|number)$/;

interface SongSource {
  properties: SongProperty[];
  lines: string[];
  /** Set after the directive with which an export announces its lyrics. */
  isVerbatim: boolean;
}

const isBlank = (line: string) => line.trim() === '';

/** Returns the songs of text, which is ChordPro, OnSong, or chords above lyrics. */
export function readChartText(text: string): RawSong[] {
  return splitSongs(splitLines(text.replace(/\r?\n$/, '')))
    .map(source =>
      source.isVerbatim
        ? {properties: source.properties, lyrics: source.lines.join('\n')}
        : readSong(source),
    )
    .filter(song => song.properties.some(({value}) => value) || /^[^#\n]/m.test(song.lyrics));
}

function splitSongs(lines: string[]): SongSource[] {
  const sources: SongSource[] = [];
  const startSong = () => {
    sources.push({properties: [], lines: [], isVerbatim: false});
    return sources[sources.length - 1];
  };
  let source = startSong();
  let propertyCountAtLastLyricLine = 0;
  for (const line of lines) {
    const directive = parseDirective(line) ?? parseTitleLine(line);
    if (directive?.name === 'new_song') {
      source = startSong();
    } else if (source.isVerbatim) {
      source.lines.push(line.replace(ESCAPED_LINE_PATTERN, '$1'));
    } else if (directive?.name === LYRICS_DIRECTIVE) {
      Object.assign(source, {isVerbatim: true, lines: []});
    } else if (directive?.name === NOTE_DIRECTIVE) {
      source.properties.push({name: 'notes', value: decodeNotes(directive.value)});
    } else if (directive && isMetadata(directive.name)) {
      // Concatenated files have a second title and no new_song directive.
      if (
        directive.name === 'title' &&
        hasTitle(source.properties.slice(0, propertyCountAtLastLyricLine)) &&
        !source.lines.every(isBlank)
      ) {
        // The directives between the last lyrics and this title belong to the new song.
        const leadingProperties = source.properties.splice(propertyCountAtLastLyricLine);
        source = startSong();
        source.properties.push(...leadingProperties);
      }
      source.properties.push(...(directive.name === 'tag' ? [directive] : splitTagList(directive)));
    } else {
      source.lines.push(line);
      if (!isBlank(line)) {
        propertyCountAtLastLyricLine = source.properties.length;
      }
    }
  }
  return sources;
}

/** In plain text, "Title: X" does the work of the title directive. */
function parseTitleLine(line: string): SongProperty | null {
  const match = /^title:(.+)$/i.exec(line);
  return match && {name: 'title', value: match[1]};
}

function decodeNotes(value: string): string {
  return value.replace(/\\([n\\])/g, (_, character) => (character === 'n' ? '\n' : character));
}

function isMetadata(directiveName: string): boolean {
  const isField = directiveName !== 'comment' && findSongField(directiveName) !== undefined;
  return isField || OTHER_METADATA_PATTERN.test(directiveName);
}

function hasTitle(properties: SongProperty[]): boolean {
  return properties.some(property => property.name === 'title');
}

function readSong(source: SongSource): RawSong {
  const lines = removeDoubleSpacing(source.lines.map(normalizeLine));
  const {properties, bodyLines} = readTextHeader(lines, hasTitle(source.properties));
  const lyricLines = splitLines(convertChordLines(bodyLines.join('\n')));
  return {
    properties: [...source.properties, ...properties],
    lyrics: trimBlankLines(removeRules(lyricLines)).join('\n'),
  };
}

/** Text copied from a web page has no-break spaces, zero-width characters and tab sites' markup. */
function normalizeLine(line: string): string {
  return line
    .normalize('NFC')
    .replace(/\[\/?(?:ch|tab)\](?=.)|\[\/(?:ch|tab)\]/g, '')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\u00a0\u2002-\u200a\u202f]/g, ' ')
    .trimEnd();
}

/** Some pastes put a blank line after every line, which parts each chord line from its lyrics. */
function removeDoubleSpacing(lines: string[]): string[] {
  const trimmedLines = trimBlankLines(lines);
  const isDoubleSpaced =
    trimmedLines.length > 6 &&
    trimmedLines.every((line, index) => index % 2 === 0 || isBlank(line));
  return isDoubleSpaced ? trimmedLines.filter((_, index) => index % 2 === 0) : lines;
}

/** A rule parts paragraphs, except in a tab block, where it is a string. */
function removeRules(lines: string[]): string[] {
  let isInTab = false;
  return lines.map(line => {
    const directiveName = parseDirective(line)?.name;
    isInTab = directiveName === 'start_of_tab' || (isInTab && directiveName !== 'end_of_tab');
    return isRuleLine(line) && !isInTab ? '' : line;
  });
}

function trimBlankLines(lines: string[]): string[] {
  return dropRightWhile(dropWhile(lines, isBlank), isBlank);
}
