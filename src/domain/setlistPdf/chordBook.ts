import type {Song} from '../../services/api/api.generated';
import {type ChartSection, parseChart} from '../chords';
import type {SongRow} from '../setlists';
import {joinDetails} from '../text';
import {
  assignSource,
  attachHeading,
  type Block,
  createLines,
  createRule,
  createSpace,
  type Frame,
  paginateGroups,
  stackBlocks,
} from './blocks';
import {layOutChartLine} from './chartLine';
import type {TextStyle} from './text';
import type {PdfLabels} from './types';

const LYRIC_SIZE = 13;
/** Used for a chart only where it saves a page turn. */
const COMPACT_LYRIC_SIZE = 11;
const DETAIL_STYLE: TextStyle = {font: 'regular', size: 11, color: 'muted'};

/** Returns the pages of the chart of song, in the key of row. The chart starts on a page of its own. */
export function layOutChart(frame: Frame, row: SongRow, song: Song, labels: PdfLabels): Block[] {
  const title = `${row.songNumber}. ${song.title}`;
  const details = [
    row.key && labels.formatKey(row.key),
    song.tempo && labels.formatTempo(song.tempo),
    song.artist,
  ];
  const firstHeader = stackBlocks([
    ...createLines(frame, title, {font: 'bold', size: 20}),
    ...createLines(frame, joinDetails(...details), {font: 'regular', size: 12}),
    ...(row.item.note ? createLines(frame, row.item.note, DETAIL_STYLE) : []),
    createRule(5),
  ]);
  const laterHeader = stackBlocks([
    ...createLines(frame, labels.formatContinuedTitle(title), DETAIL_STYLE),
    createRule(5),
  ]);
  const sections = parseChart(song.lyrics, {sourceKey: song.key, targetKey: row.key});
  const paginateChart = (size: number) => {
    const groups = sections.map(section => layOutSection(frame, section, size));
    return paginateGroups(frame, groups, firstHeader, laterHeader);
  };
  const pages = paginateChart(LYRIC_SIZE);
  const compactPages = pages.length > 1 ? paginateChart(COMPACT_LYRIC_SIZE) : pages;
  return (compactPages.length < pages.length ? compactPages : pages).map(page =>
    assignSource(page, song.title),
  );
}

function layOutSection(frame: Frame, {label, lines}: ChartSection, size: number): Block[] {
  const labelStyle: TextStyle = {font: 'bold', size: size * 0.75, color: 'muted'};
  const labelLines = label ? createLines(frame, label.toUpperCase(), labelStyle) : [];
  return attachHeading(
    [createSpace(size * 0.7), ...labelLines],
    lines.flatMap(line => layOutChartLine(frame, line, size)),
  );
}
