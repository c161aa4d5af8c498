import {memo, useMemo} from 'react';
import {Platform, ScrollView, StyleSheet, View} from 'react-native';
import type {TextStyle} from 'react-native';
import {Text} from '..';
import {isRhythmOnly, parseChart, splitIntoWords} from '../../domain/chords';
import type {ChartLine, ChartOptions, ChartSegment} from '../../domain/chords';
import {fonts} from '../../theme';

const DEFAULT_LYRICS_FONT_SIZE = 16;
const NO_BREAK_SPACE = '\u00a0';

interface ChordSheetProps extends ChartOptions {
  lyrics: string;
  /** The size of the lyrics. Chords, labels and spacing scale with it. */
  fontSize?: number;
  /** Sets heavier, tighter lyrics for reading at a distance. */
  isStage?: boolean;
}

type SheetStyles = ReturnType<typeof buildSheetStyles>;

function buildSheetStyles(fontSize: number, isStage: boolean) {
  const chordSize = Math.round(fontSize * (isStage ? 0.63 : 0.81));
  const labelSize = Math.round(Math.max(11, fontSize * 0.42));
  const createTextStyle = (size: number, lineHeightRatio: number): TextStyle => ({
    fontSize: size,
    lineHeight: Math.round(size * lineHeightRatio),
  });
  return {
    sheet: {gap: fontSize * (isStage ? 0.8 : 1.25)},
    section: {gap: fontSize * 0.3},
    label: createTextStyle(labelSize, 1.45),
    lyrics: {
      ...createTextStyle(fontSize, isStage ? 1.25 : 1.5),
      fontFamily: isStage ? fonts.medium : fonts.regular,
    },
    chord: {...createTextStyle(chordSize, 1.25), paddingRight: chordSize * 0.45},
    comment: createTextStyle(chordSize, 1.5),
    tab: {
      ...createTextStyle(chordSize, 1.3),
      fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    },
  };
}

/** A chart with each chord above its syllable. Lines wrap between words. */
export const ChordSheet = memo(function ChordSheetContent({
  lyrics,
  sourceKey,
  targetKey,
  areChordsHidden,
  fontSize = DEFAULT_LYRICS_FONT_SIZE,
  isStage = false,
}: ChordSheetProps) {
  const sections = useMemo(
    () => parseChart(lyrics, {sourceKey, targetKey, areChordsHidden}),
    [lyrics, sourceKey, targetKey, areChordsHidden],
  );
  const sheetStyles = buildSheetStyles(fontSize, isStage);
  return (
    <View style={sheetStyles.sheet}>
      {sections.map((section, sectionIndex) => (
        <View key={sectionIndex} style={sheetStyles.section}>
          {!!section.label && (
            <Text variant="overline" color="textMuted" role="heading" style={sheetStyles.label}>
              {section.label}
            </Text>
          )}
          {section.lines.map((line, lineIndex) => (
            <SheetLine key={lineIndex} line={line} sheetStyles={sheetStyles} />
          ))}
        </View>
      ))}
    </View>
  );
});

function SheetLine({line, sheetStyles}: {line: ChartLine; sheetStyles: SheetStyles}) {
  switch (line.kind) {
    case 'comment':
      return (
        <Text color="textMuted" style={sheetStyles.comment}>
          {line.text}
        </Text>
      );
    case 'tab':
      return (
        <ScrollView horizontal>
          <Text style={sheetStyles.tab}>{line.rows.join('\n')}</Text>
        </ScrollView>
      );
    case 'lyrics':
      return <LyricsLine segments={line.segments} sheetStyles={sheetStyles} />;
  }
}

const getSymbol = (segment: ChartSegment) => segment.chord ?? segment.annotation;

function LyricsLine({segments, sheetStyles}: {segments: ChartSegment[]; sheetStyles: SheetStyles}) {
  const text = segments.map(segment => segment.text).join('');
  if (!segments.some(getSymbol)) {
    return <Text style={sheetStyles.lyrics}>{text}</Text>;
  }
  if (isRhythmOnly(text)) {
    const symbolText = segments
      .flatMap(segment => [getSymbol(segment), segment.text.trim()])
      .filter(Boolean)
      .join('  ');
    return (
      <Text color="chord" weight="semiBold" style={sheetStyles.comment}>
        {symbolText}
      </Text>
    );
  }
  const chordNames = segments.flatMap(segment => segment.chord ?? []).join(' ');
  return (
    <View accessible aria-label={`${text}. ${chordNames}`} style={styles.line}>
      {splitIntoWords(segments).map((word, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {word.map((segment, segmentIndex) => (
            <View key={segmentIndex} style={styles.segment}>
              {!!getSymbol(segment) && (
                <Text
                  color={segment.chord ? 'chord' : 'textMuted'}
                  weight={segment.chord ? 'semiBold' : 'regular'}
                  style={sheetStyles.chord}>
                  {getSymbol(segment)}
                </Text>
              )}
              {/* A phone gives a trailing space no width, unless it is a no-break space. */}
              <Text style={sheetStyles.lyrics}>
                {segment.text.replace(/\s+$|^$/, NO_BREAK_SPACE)}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end'},
  word: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%'},
  segment: {maxWidth: '100%'},
});
