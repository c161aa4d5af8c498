import upperFirst from 'lodash/upperFirst';
import {getChordKey, isChord, transposeChord} from './chord';
import {
  type Directive,
  isSectionName,
  isSourceComment,
  isTabLine,
  parseDirective,
  parseSectionLabel,
  splitLines,
} from './syntax';

/** Lyric text, with the chord or the annotation that stands above its first character. */
export interface ChartSegment {
  chord?: string;
  annotation?: string;
  text: string;
}

export type ChartLine =
  | {kind: 'lyrics'; segments: ChartSegment[]}
  | {kind: 'comment'; text: string}
  | {kind: 'tab'; rows: string[]};

/** A labelled part of a song, or a paragraph without a label. */
export interface ChartSection {
  label?: string;
  lines: ChartLine[];
}

export interface ChartOptions {
  /** The key that lyrics is written in. Without it, the first chord is taken as the tonic. */
  sourceKey?: string | null;
  /** The key to show. Without it, chords stay as written. */
  targetKey?: string | null;
  /** Leaves out chords, annotations, tabs and the lines that hold nothing else. */
  areChordsHidden?: boolean;
}

const BRACKET_PATTERN = /\[([^[\]]*)\]/;
const SECTION_START_PREFIX = 'start_of_';
const RHYTHM_ONLY_PATTERN = /^[\s\d|/.:%()x×–-]*$/;

/** Returns the sections of lyrics, which is ChordPro text. */
export function parseChart(lyrics: string, options: ChartOptions = {}): ChartSection[] {
  const {targetKey, areChordsHidden} = options;
  const sections = readSections(lyrics);
  if (areChordsHidden) {
    return sections.map(removeChords).filter(hasContent);
  }
  const sourceKey = targetKey && (options.sourceKey ?? inferKey(lyrics));
  if (!sourceKey || !targetKey) {
    return sections;
  }
  for (const segment of listSegments(sections)) {
    if (segment.chord) {
      segment.chord = transposeChord(segment.chord, sourceKey, targetKey);
    }
  }
  return sections;
}

/** Returns the chord symbols of lyrics as written, in order. */
export function extractChords(lyrics: string): string[] {
  return listSegments(readSections(lyrics)).flatMap(segment => segment.chord ?? []);
}

/** Returns the key of the first chord: a reference for transposing, never a value to store. */
export function inferKey(lyrics: string): string | null {
  return extractChords(lyrics).map(getChordKey).find(Boolean) ?? null;
}

/** Reports whether text holds only bar lines, beat marks and repeat counts, and so nothing to sing. */
export function isRhythmOnly(text: string): boolean {
  return RHYTHM_ONLY_PATTERN.test(text);
}

function listSegments(sections: ChartSection[]): ChartSegment[] {
  return sections.flatMap(section =>
    section.lines.flatMap(line => (line.kind === 'lyrics' ? line.segments : [])),
  );
}

function hasContent(section: ChartSection): boolean {
  return section.label !== undefined || section.lines.length > 0;
}

function removeChords(section: ChartSection): ChartSection {
  const lines = section.lines.flatMap((line): ChartLine[] => {
    if (line.kind !== 'lyrics') {
      return line.kind === 'comment' ? [line] : [];
    }
    const text = line.segments
      .map(segment => segment.text)
      .join('')
      .replace(/\s+/g, ' ')
      .trim();
    const hasChords = line.segments.some(segment => segment.chord);
    return text === '' || (hasChords && isRhythmOnly(text))
      ? []
      : [{kind: 'lyrics', segments: [{text}]}];
  });
  return {...section, lines};
}

function parseSegments(line: string): ChartSegment[] {
  // Splitting on a capturing pattern alternates text and bracket contents.
  const [leadingText, ...parts] = line.trim().split(BRACKET_PATTERN);
  const segments: ChartSegment[] = leadingText ? [{text: leadingText}] : [];
  for (let index = 0; index < parts.length; index += 2) {
    const token = parts[index].trim();
    const text = parts[index + 1];
    segments.push(
      isChord(token) ? {chord: token, text} : {annotation: token.replace(/^\*/, ''), text},
    );
  }
  return segments;
}

/** A grid's chords are written without brackets. */
function bracketGridChords(line: string): string {
  return line.replace(/[^\s|~]+/g, token => (isChord(token) ? `[${token}]` : token));
}

function readSections(lyrics: string): ChartSection[] {
  const reader = new ChartReader();
  splitLines(lyrics).forEach(line => reader.readLine(line));
  return reader.sections.filter(hasContent);
}

class ChartReader {
  readonly sections: ChartSection[] = [{lines: []}];
  /** The name in the open start_of_ directive, such as "tab". */
  private environment: string | null = null;

  private get section(): ChartSection {
    return this.sections[this.sections.length - 1];
  }

  readLine(line: string): void {
    const directive = parseDirective(line);
    if (directive) {
      this.readDirective(directive);
    } else if (this.environment === 'tab' || isTabLine(line)) {
      this.addTabRow(line.trimEnd());
    } else if (line.trim() === '') {
      this.startSection();
    } else if (!isSourceComment(line)) {
      this.readText(this.environment === 'grid' ? bracketGridChords(line) : line);
    }
  }

  private readText(line: string): void {
    const heading = parseSectionLabel(line);
    if (heading) {
      this.startSection(heading.label);
    }
    const text = heading ? heading.remainder : line;
    if (text) {
      this.section.lines.push({kind: 'lyrics', segments: parseSegments(text)});
    }
  }

  private readDirective({name, value}: Directive): void {
    const label = /^label=["'](.*)["']$/.exec(value)?.[1] ?? value;
    if (name.startsWith(SECTION_START_PREFIX)) {
      this.startEnvironment(name.slice(SECTION_START_PREFIX.length), label);
    } else if (name.startsWith('end_of_')) {
      this.environment = null;
      this.startSection();
    } else if (name === 'chorus') {
      this.sections.push({label: label || upperFirst(name), lines: []}, {lines: []});
    } else if (name === 'comment' && value) {
      this.readComment(value);
    }
  }

  private readComment(text: string): void {
    const name = text.replace(/:$/, '');
    if (isSectionName(name)) {
      this.startSection(name);
    } else if (BRACKET_PATTERN.test(text)) {
      this.readText(text);
    } else {
      this.section.lines.push({kind: 'comment', text});
    }
  }

  private startEnvironment(environment: string, label: string): void {
    this.environment = environment;
    // The argument of a grid is usually its shape, such as "4x4".
    if (label && !(environment === 'grid' && /^(?:\d|shape=)/.test(label))) {
      this.startSection(label);
      return;
    }
    this.startSection();
    if (isSectionName(environment)) {
      this.section.label ??= upperFirst(environment);
    }
  }

  /** A label that has no lines yet stays open unless another label follows. */
  private startSection(label?: string): void {
    const {label: openLabel, lines} = this.section;
    const isImpliedByEnvironment = openLabel?.toLowerCase() === this.environment;
    if (lines.length > 0 || (label && openLabel && !isImpliedByEnvironment)) {
      this.sections.push({lines: []});
    }
    if (label) {
      this.section.label = label;
    }
  }

  private addTabRow(row: string): void {
    const lastLine = this.section.lines.at(-1);
    if (lastLine?.kind === 'tab') {
      lastLine.rows.push(row);
    } else {
      this.section.lines.push({kind: 'tab', rows: [row]});
    }
  }
}
