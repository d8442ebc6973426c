import { TARGET_SIZES } from '@dispatch/mobile/src/ui/tokens';
import { describeElement, findScrollContainer, listActions } from './screen-elements';

/** How much of `element`'s height scrolling can bring on the screen. Scroll views may be nested. */
function getRevealableHeight(element: Element): number {
  const { top, bottom, height } = element.getBoundingClientRect();
  const container = findScrollContainer(element, 'overflowY');
  return container
    ? Math.min(height, getRevealableHeight(container))
    : Math.min(bottom, innerHeight) - Math.max(top, 0);
}

/** An action is reachable when it is on the screen, or inside a scroll view that is. */
function isReachable(element: Element): boolean {
  const { left, right } = (
    findScrollContainer(element, 'overflowX') ?? element
  ).getBoundingClientRect();
  const requiredHeight = Math.min(TARGET_SIZES.small, element.clientHeight);
  return (
    left >= -1 && right <= innerWidth + 1 && getRevealableHeight(element) >= requiredHeight - 1
  );
}

export function findActionProblems(): string[] {
  return listActions().flatMap((element) => {
    const name = describeElement(element);
    const { offsetWidth, offsetHeight } = element;
    const problems: string[] = [];
    if (name === '""') problems.push('An action has no label');
    if (Math.min(offsetWidth, offsetHeight) < TARGET_SIZES.small)
      problems.push(`Action ${name} is only ${offsetWidth} by ${offsetHeight} dp`);
    if (!isReachable(element)) problems.push(`Action ${name} is unreachable`);
    return problems;
  });
}
