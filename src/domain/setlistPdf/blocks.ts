import sumBy from 'lodash/sumBy';
import {type MeasureText, type TextStyle, wrapText} from './text';

const LINE_HEIGHT_RATIO = 1.3;

export interface TextRun {
  text: string;
  style: TextStyle;
  x: number;
  /** The distance of the baseline from the top of the block. */
  y: number;
  /** Names the run in the report of unsupported text. */
  sourceName?: string;
}

/** A full-width strip of content that a page break never splits. */
export interface Block {
  height: number;
  runs: TextRun[];
  /** The distances of horizontal rules from the top of the block. */
  ruleOffsets: number[];
}

/** The area of a page that blocks fill. */
export interface Frame {
  width: number;
  height: number;
  measureText: MeasureText;
}

export function getLineHeight(style: TextStyle): number {
  return style.size * LINE_HEIGHT_RATIO;
}

export function createSpace(height: number): Block {
  return {height, runs: [], ruleOffsets: []};
}

export function createRule(margin: number): Block {
  return {height: 2 * margin, runs: [], ruleOffsets: [margin]};
}

export function createLine(text: string, style: TextStyle, x = 0): Block {
  return {height: getLineHeight(style), runs: [{text, style, x, y: style.size}], ruleOffsets: []};
}

/** Returns one block for each line of text, wrapped between x and x + width. */
export function createLines(
  frame: Frame,
  text: string,
  style: TextStyle,
  x = 0,
  width = frame.width - x,
): Block[] {
  return wrapText(text, style, width, frame.measureText).map(line => createLine(line, style, x));
}

export function sumHeights(blocks: Block[]): number {
  return sumBy(blocks, block => block.height);
}

/** Returns one block with blocks below each other. */
export function stackBlocks(blocks: Block[]): Block {
  const stack = createSpace(0);
  for (const {height, runs, ruleOffsets} of blocks) {
    stack.runs.push(...runs.map(run => ({...run, y: run.y + stack.height})));
    stack.ruleOffsets.push(...ruleOffsets.map(offset => offset + stack.height));
    stack.height += height;
  }
  return stack;
}

/** Returns blocks with heading joined to the first, so that no page ends with heading. */
export function attachHeading(heading: Block[], blocks: Block[]): Block[] {
  return [stackBlocks([...heading, ...blocks.slice(0, 1)]), ...blocks.slice(1)];
}

/** Returns block with sourceName set on each run that has none. */
export function assignSource(block: Block, sourceName: string): Block {
  return {...block, runs: block.runs.map(run => ({sourceName, ...run}))};
}

/**
 * Distributes groups over pages, and returns one block per page. A group that fits on a page is never split,
 * except to keep the first page from holding only firstHeader. A longer group never starts in the lower half.
 */
export function paginateGroups(
  frame: Frame,
  groups: Block[][],
  firstHeader: Block,
  laterHeader: Block,
): Block[] {
  const pages = [[firstHeader]];
  const getPage = () => pages[pages.length - 1];
  const breakUnlessFitting = (height: number) => {
    if (getPage().length > 1 && sumHeights(getPage()) + height > frame.height) {
      pages.push([laterHeader]);
    }
  };
  for (const group of groups) {
    const fitsOnPage = laterHeader.height + sumHeights(group) <= frame.height;
    if (fitsOnPage || sumHeights(getPage()) > frame.height / 2) {
      breakUnlessFitting(sumHeights(group));
    }
    for (const block of group) {
      breakUnlessFitting(block.height);
      getPage().push(block);
    }
  }
  return pages.map(stackBlocks);
}
