import {type BreakRow, findOpenedSet, type SongRow} from '../setlists';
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
  sumHeights,
  type TextRun,
} from './blocks';
import type {TextStyle} from './text';
import type {PdfLabels, SetlistDocument} from './types';

/** Readable from standing height, largest first. */
export const STAGE_TITLE_SIZES = [34, 31, 28, 25, 22];
export const CONTENTS_TITLE_SIZES = [13];

const DETAIL_SIZE_RATIO = 0.5;
const MIN_DETAIL_SIZE = 10;

/**
 * Returns the pages of the numbered list. It takes the first of titleSizes at which each set fits on one page,
 * else the last.
 */
export function layOutSongList(
  frame: Frame,
  document: SetlistDocument,
  titleSizes: number[],
): Block[] {
  const header = createHeader(frame, document);
  const candidates = titleSizes.map(titleSize => createGroups(frame, document, titleSize));
  const fitsOnPage = (group: Block[]) => header.height + sumHeights(group) <= frame.height;
  const groups = candidates.find(candidate => candidate.every(fitsOnPage)) ?? candidates.at(-1);
  return paginateGroups(frame, groups ?? [], header, header);
}

function createHeader(frame: Frame, {bandName, setlistName, dateText}: SetlistDocument): Block {
  const bandLines = createLines(frame, bandName, {font: 'bold', size: 20});
  const setlistLines = createLines(frame, `${setlistName} · ${dateText}`, {
    font: 'regular',
    size: 13,
  });
  return stackBlocks([
    assignSource(stackBlocks(bandLines), bandName),
    assignSource(stackBlocks(setlistLines), setlistName),
    createRule(7),
  ]);
}

/** Returns one group for each set, with the breaks that follow it. */
function createGroups(frame: Frame, document: SetlistDocument, titleSize: number): Block[][] {
  const {outline, labels} = document;
  const groups: Block[][] = [[]];
  for (const row of outline.rows) {
    const block =
      row.type === 'song'
        ? createSongBlock(frame, row, labels, titleSize)
        : createBreakBlock(frame, row, labels, titleSize);
    const openedSet = findOpenedSet(outline, row);
    if (openedSet) {
      const heading = createLines(frame, labels.formatSet(openedSet), getDetailStyle(titleSize));
      groups.push(attachHeading([...heading, createSpace(titleSize / 8)], [block]));
    } else {
      groups[groups.length - 1].push(block);
    }
  }
  return groups;
}

function getDetailStyle(titleSize: number): TextStyle {
  const size = Math.max(titleSize * DETAIL_SIZE_RATIO, MIN_DETAIL_SIZE);
  return {font: 'regular', size, color: 'muted'};
}

function createSongBlock(frame: Frame, row: SongRow, labels: PdfLabels, titleSize: number): Block {
  const {width, measureText} = frame;
  const detailStyle = getDetailStyle(titleSize);
  const titleStyle: TextStyle = row.song
    ? {font: 'bold', size: titleSize}
    : {font: 'regular', size: titleSize, color: 'muted'};
  const keyStyle: TextStyle = {font: 'bold', size: titleSize * 0.85};
  const numberStyle: TextStyle = {...detailStyle, size: titleSize * 0.75};
  const gap = titleSize * 0.4;
  const titleX = measureText('000', numberStyle) + gap;
  const tempoX = width - measureText(labels.formatTempo(300), detailStyle);
  const keyX = tempoX - gap - measureText('G#m', keyStyle);
  const createRun = (text: string, style: TextStyle, getX: (textWidth: number) => number) => ({
    text,
    style,
    x: getX(measureText(text, style)),
    y: titleSize,
  });

  const title = row.song?.title ?? labels.removedSong;
  const tempo = row.song?.tempo ? labels.formatTempo(row.song.tempo) : '';
  const block = stackBlocks([
    ...createLines(frame, title, titleStyle, titleX, keyX - gap - titleX),
    ...(row.item.note ? createLines(frame, row.item.note, detailStyle, titleX) : []),
    createSpace(titleSize / 8),
  ]);
  const runs: TextRun[] = [
    createRun(String(row.songNumber), numberStyle, textWidth => titleX - gap - textWidth),
    ...block.runs,
    createRun(row.key ?? '', keyStyle, () => keyX),
    createRun(tempo, detailStyle, textWidth => width - textWidth),
  ];
  return assignSource({...block, runs}, title);
}

function createBreakBlock(frame: Frame, row: BreakRow, labels: PdfLabels, titleSize: number) {
  const label = labels.formatBreak(row);
  const detailStyle = getDetailStyle(titleSize);
  const block = stackBlocks([
    createRule(4),
    ...createLines(frame, label, {font: 'bold', size: detailStyle.size * 1.2}),
    ...(row.item.note ? createLines(frame, row.item.note, detailStyle) : []),
    createRule(5),
    createSpace(4),
  ]);
  return assignSource(block, label);
}
