import type {Insets} from 'react-native';
import {sizes} from '../../src/theme/tokens';
import {findProp} from './findProp';

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]:not(:empty)';
const TOLERANCE_PX = 2;
/** Text up to this length is a label, which must show in full. Longer text may end in an ellipsis. */
const MAX_LABEL_LENGTH = 12;
const SHORT_WORD_PATTERN = /(?<!\S)[A-Za-z\d£+−:,.]{2,13}(?!\S)/g;
const ICON_GLYPH_PATTERN = /\p{Private_Use}/gu;

function findVisible(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    element =>
      element.checkVisibility({visibilityProperty: true, opacityProperty: true}) &&
      element.getBoundingClientRect().bottom > 0,
  );
}

function getText(element: Element): string {
  return (element.textContent ?? '').replace(ICON_GLYPH_PATTERN, '').trim();
}

function getLabel(element: Element): string {
  return element.getAttribute('aria-label') ?? getText(element);
}

function getTargetSize(control: HTMLElement): {width: number; height: number} {
  const hitSlop = findProp<number | Insets>(control, 'hitSlop') ?? 0;
  const getInset = (side: keyof Insets) =>
    typeof hitSlop === 'number' ? hitSlop : (hitSlop[side] ?? 0);
  return {
    width: control.offsetWidth + getInset('left') + getInset('right'),
    height: control.offsetHeight + getInset('top') + getInset('bottom'),
  };
}

function findControlDefect(control: HTMLElement): string | undefined {
  if (!control.matches('[role], button, input, textarea')) {
    return 'control has no role';
  }
  if (!getLabel(control) && control.role !== 'none' && control.role !== 'presentation') {
    return 'control has no label';
  }
  const {width, height} = getTargetSize(control);
  // WCAG 2.5.5 exempts a link inside a sentence.
  const isInline = getComputedStyle(control).display === 'inline';
  return !isInline && Math.min(width, height) < sizes.touchTarget
    ? `target is ${width}x${height}`
    : undefined;
}

/** A ScrollView hides its overflow while a row is dragged, so its method identifies it then. */
function isVerticalScroller(element: HTMLElement): boolean {
  return getComputedStyle(element).overflowY === 'auto' || 'getScrollResponder' in element;
}

/** Compares text with each ancestor up to the first one that scrolls or overlaps by design. */
function isOutsideAncestor(text: HTMLElement): boolean {
  const box = text.getBoundingClientRect();
  for (let child = text; child.parentElement; child = child.parentElement) {
    const {display, overflowX} = getComputedStyle(child.parentElement);
    const {position, margin} = getComputedStyle(child);
    if (['absolute', 'fixed'].includes(position) || margin.includes('-') || overflowX === 'auto') {
      return false;
    }
    if (display === 'contents') {
      continue;
    }
    const bounds = child.parentElement.getBoundingClientRect();
    const horizontalExcess = Math.max(bounds.left - box.left, box.right - bounds.right);
    const verticalExcess = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
    if (isVerticalScroller(child.parentElement)) {
      return horizontalExcess > TOLERANCE_PX;
    }
    if (Math.max(horizontalExcess, verticalExcess) > TOLERANCE_PX) {
      return true;
    }
  }
  return false;
}

function hasSplitWord(text: HTMLElement): boolean {
  const range = document.createRange();
  return [...text.childNodes].some(node =>
    [...(node.nodeValue ?? '').matchAll(SHORT_WORD_PATTERN)].some(({0: word, index}) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(rect => rect.top)).size > 1;
    }),
  );
}

function findTextDefect(text: HTMLElement): string | undefined {
  if (isOutsideAncestor(text)) {
    return 'text leaves its container';
  }
  if (hasSplitWord(text)) {
    return 'text wraps inside a word';
  }
  const isTruncated = text.scrollWidth > text.clientWidth + TOLERANCE_PX;
  const mayBeTruncated =
    findProp(text, 'adjustsFontSizeToFit') ||
    (findProp(text, 'numberOfLines') && getText(text).length > MAX_LABEL_LENGTH);
  return isTruncated && !mayBeTruncated ? 'text is truncated' : undefined;
}

function describeDefects(
  elements: HTMLElement[],
  findDefect: (element: HTMLElement) => string | undefined,
): string[] {
  return elements.flatMap(element => {
    const defect = findDefect(element);
    return defect ? [`${defect}: "${getLabel(element).slice(0, 40)}"`] : [];
  });
}

/** Lists the controls without a role, a label or a 44 pt target, and the text that does not fit. */
export function auditScreen(): string[] {
  const texts = findVisible('[dir="auto"]:not(input, textarea)').filter(getText);
  return [
    ...describeDefects(findVisible(CONTROL_SELECTOR), findControlDefect),
    ...describeDefects(texts, findTextDefect),
  ];
}
