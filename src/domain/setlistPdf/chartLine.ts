import sumBy from 'lodash/sumBy';
import {type ChartLine, type ChartSegment, splitIntoWords} from '../chords';
import {
  type Block,
  createLine,
  createLines,
  type Frame,
  getLineHeight,
  stackBlocks,
  type TextRun,
} from './blocks';
import {normalizeText, type TextStyle, wrapText} from './text';

const TAB_SIZE_RATIO = 0.8;
/** A staff has up to seven strings and a row of chords. */
const MAX_STAFF_ROW_COUNT = 8;

/** Lyric text with the symbol above its first character. */
interface Cell {
  symbol: string;
  text: string;
  textWidth: number;
  width: number;
}

/** Returns one block for each printed row of line. A row of chords is in the block of its lyrics. */
export function layOutChartLine(frame: Frame, line: ChartLine, size: number): Block[] {
  switch (line.kind) {
    case 'lyrics':
      return layOutLyrics(frame, line.segments, size);
    case 'comment':
      return createLines(frame, line.text, {font: 'regular', size: size * 0.9, color: 'muted'});
    case 'tab':
      return layOutTab(frame, line.rows, {font: 'monospace', size: size * TAB_SIZE_RATIO});
  }
}

function layOutLyrics(frame: Frame, segments: ChartSegment[], size: number): Block[] {
  const {measureText} = frame;
  const textStyle: TextStyle = {font: 'regular', size};
  const symbolStyle: TextStyle = {font: 'bold', size: size * 0.9, color: 'chord'};
  const symbolGap = size / 2;
  const createCell = (symbol: string, text: string): Cell => {
    const textWidth = measureText(text, textStyle);
    const symbolWidth = symbol ? measureText(symbol, symbolStyle) + symbolGap : 0;
    return {symbol, text, textWidth, width: Math.max(textWidth, symbolWidth)};
  };
  const createCells = (segment: ChartSegment): Cell[] => {
    const symbol = normalizeText(segment.chord ?? segment.annotation ?? '');
    const cell = createCell(symbol, normalizeText(segment.text));
    if (cell.width <= frame.width) {
      return [cell];
    }
    const symbolLines = wrapText(cell.symbol, symbolStyle, frame.width - symbolGap, measureText);
    const textLines = wrapText(cell.text, textStyle, frame.width, measureText);
    return [
      ...symbolLines.slice(0, -1).map(symbolLine => createCell(symbolLine, '')),
      ...textLines.map((text, index) =>
        createCell(
          index === 0 ? symbolLines[symbolLines.length - 1] : '',
          index === textLines.length - 1 ? `${text} ` : text,
        ),
      ),
    ];
  };
  const words = splitIntoWords(segments).map(word => word.flatMap(createCells));
  return wrapWords(words, frame.width).map(row => createLyricRow(row, textStyle, symbolStyle));
}

function wrapWords(words: Cell[][], maxWidth: number): Cell[][] {
  const sumWidths = (cells: Cell[]) => sumBy(cells, cell => cell.width);
  const units = words.flatMap(word =>
    sumWidths(word) > maxWidth ? word.map(cell => [cell]) : [word],
  );
  const rows: Cell[][] = [];
  for (const unit of units) {
    const row = rows.at(-1);
    if (row && sumWidths(row) + sumWidths(unit) <= maxWidth) {
      row.push(...unit);
    } else {
      rows.push([...unit]);
    }
  }
  return rows;
}

function createLyricRow(cells: Cell[], textStyle: TextStyle, symbolStyle: TextStyle): Block {
  const symbolRuns: TextRun[] = [];
  const textRuns: TextRun[] = [];
  let x = 0;
  cells.forEach((cell, index) => {
    if (cell.symbol) {
      symbolRuns.push({text: cell.symbol, style: symbolStyle, x, y: symbolStyle.size});
    }
    // Text that no wide symbol has pushed apart is one run, which keeps the PDF small and searchable.
    if (index > 0 && cells[index - 1].width === cells[index - 1].textWidth) {
      textRuns[textRuns.length - 1].text += cell.text;
    } else {
      textRuns.push({text: cell.text, style: textStyle, x, y: textStyle.size});
    }
    x += cell.width;
  });
  const rows: Block[] = [
    {height: symbolStyle.size * 1.1, runs: symbolRuns, ruleOffsets: []},
    {height: getLineHeight(textStyle), runs: textRuns, ruleOffsets: []},
  ];
  return stackBlocks(rows.filter(row => row.runs.some(run => run.text.trim())));
}

/** Cuts all rows of a staff at the same column, so that its strings stay aligned. */
function layOutTab(frame: Frame, rows: string[], style: TextStyle): Block[] {
  const columnCount = Math.floor(frame.width / frame.measureText('-', style));
  return splitStaves(rows.map(normalizeText)).flatMap(staff => {
    const blocks: Block[] = [];
    for (let start = 0; staff.some(row => row.length > start); start += columnCount) {
      const lines = staff.map(row => createLine(row.slice(start, start + columnCount), style));
      blocks.push(stackBlocks([...lines, createLine('', {...style, size: style.size / 2})]));
    }
    return blocks;
  });
}

function splitStaves(rows: string[]): string[][] {
  const staves: string[][] = [[]];
  for (const row of rows) {
    if (!row.trim() || staves[staves.length - 1].length === MAX_STAFF_ROW_COUNT) {
      staves.push([]);
    }
    if (row.trim()) {
      staves[staves.length - 1].push(row);
    }
  }
  return staves;
}
