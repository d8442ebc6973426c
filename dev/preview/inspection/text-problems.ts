import { getContrastRatio, MIN_CONTRAST_RATIO } from '@dispatch/dev/browser/contrast';
import {
  describeElement,
  findBackdrop,
  findScrollContainer,
  listAncestors,
  listTexts,
} from './screen-elements';

const TOLERANCE_PX = 2;
/** Longer words and texts are what users typed, which may break or end in an ellipsis. */
const MAX_WORD_LENGTH = 20;
const MAX_LABEL_LENGTH = 40;
const RAW_VALUE_PATTERN =
  /\b[a-z]+_[a-z_]+\b|\{\{|^[a-z]\w+(\.\w+)+$|undefined|null|NaN|\[object|"\w+" (is|must)/;

interface MeasuredText {
  element: HTMLElement;
  rect: DOMRect;
}

function getTextRect(element: Element): DOMRect {
  const range = document.createRange();
  range.selectNodeContents(element);
  return getComputedStyle(element).overflowX === 'visible'
    ? range.getBoundingClientRect()
    : element.getBoundingClientRect();
}

function isClipped(element: HTMLElement): boolean {
  const isTruncated = element.scrollWidth > element.clientWidth + TOLERANCE_PX;
  if (isTruncated && element.textContent.length <= MAX_LABEL_LENGTH) return true;
  const rect = element.getBoundingClientRect();
  const container = listAncestors(element).find(
    (ancestor) => getComputedStyle(ancestor).overflowX !== 'visible',
  );
  if (!container || findScrollContainer(element, 'overflowX')) return false;
  const { left, right } = container.getBoundingClientRect();
  return rect.left < left - TOLERANCE_PX || rect.right > right + TOLERANCE_PX;
}

function hasBrokenWord(element: HTMLElement): boolean {
  return [...element.childNodes]
    .filter((node) => node instanceof Text)
    .some((node) =>
      [...node.data.matchAll(/[\p{L}\d]+/gu)].some(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return (
          word.length <= MAX_WORD_LENGTH &&
          new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1
        );
      }),
    );
}

/** Texts on different backdrops or in different scroll views cover each other by design. */
function areOverlapping(
  { element: first, rect: firstRect }: MeasuredText,
  { element: second, rect: secondRect }: MeasuredText,
): boolean {
  return (
    Math.min(firstRect.right, secondRect.right) - Math.max(firstRect.left, secondRect.left) >
      3 * TOLERANCE_PX &&
    Math.min(firstRect.bottom, secondRect.bottom) - Math.max(firstRect.top, secondRect.top) >
      3 * TOLERANCE_PX &&
    findBackdrop(first) === findBackdrop(second) &&
    findScrollContainer(first, 'overflowY') === findScrollContainer(second, 'overflowY')
  );
}

function hasLowContrast(element: HTMLElement): boolean {
  const backdrop = findBackdrop(element);
  if (!backdrop || element.closest('[aria-disabled=true]')) return false;
  return (
    getContrastRatio(getComputedStyle(element).color, getComputedStyle(backdrop).backgroundColor) <
    MIN_CONTRAST_RATIO
  );
}

/** At a large `textScale` a long word may not fit one line. A narrow column is still a defect. */
function canBreakWords(element: HTMLElement, textScale: number): boolean {
  return textScale > 1 && element.getBoundingClientRect().width >= innerWidth / 2;
}

export function findTextProblems(textScale: number): string[] {
  const texts = listTexts().map((element) => ({ element, rect: getTextRect(element) }));
  return texts.flatMap((text, index) => {
    const { element } = text;
    const name = describeElement(element);
    const overlapped = texts.slice(index + 1).find((other) => areOverlapping(text, other))?.element;
    const problems: string[] = [];
    if (RAW_VALUE_PATTERN.test(element.textContent)) problems.push(`Text ${name} is a raw value`);
    if (isClipped(element)) problems.push(`Text ${name} is clipped`);
    if (!canBreakWords(element, textScale) && hasBrokenWord(element))
      problems.push(`Text ${name} breaks inside a word`);
    if (hasLowContrast(element))
      problems.push(`Text ${name} has a contrast below ${MIN_CONTRAST_RATIO}`);
    if (overlapped) problems.push(`Text ${name} overlaps ${describeElement(overlapped)}`);
    return problems;
  });
}
