const TEXT_SELECTOR = '[dir=auto]:not(input, textarea)';
const ACTION_SELECTOR =
  'button, input:not([type=checkbox]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox], div[role=switch]';

export function listAncestors(element: Element): Element[] {
  return element.parentElement
    ? [element.parentElement, ...listAncestors(element.parentElement)]
    : [];
}

/** A navigator keeps inactive screens in the document, and marks them aria-hidden. */
function isOnActiveScreen(element: Element): boolean {
  const isInactiveScreen = (ancestor: Element): boolean =>
    ancestor.ariaHidden === 'true' && ancestor.clientHeight > innerHeight / 2;
  return (
    element.checkVisibility({ opacityProperty: true }) &&
    !listAncestors(element).some(isInactiveScreen)
  );
}

/** An open sheet covers the screen, so only its elements count. */
function listElements(selector: string): HTMLElement[] {
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  return [...root.querySelectorAll<HTMLElement>(selector)].filter(isOnActiveScreen);
}

export function listTexts(): HTMLElement[] {
  return listElements(TEXT_SELECTOR).filter((element) => element.textContent.trim());
}

export function listActions(): HTMLElement[] {
  return listElements(ACTION_SELECTOR).filter((element) => !element.closest('[aria-hidden=true]'));
}

export function describeElement(element: Element): string {
  return JSON.stringify((element.ariaLabel ?? element.textContent).slice(0, 40));
}

export function findScrollContainer(
  element: Element,
  overflow: 'overflowX' | 'overflowY',
): Element | undefined {
  return listAncestors(element).find((ancestor) =>
    /auto|scroll/.test(getComputedStyle(ancestor)[overflow]),
  );
}

/** The nearest element, from `element` outwards, that has an opaque background. */
export function findBackdrop(element: Element): Element | undefined {
  return [element, ...listAncestors(element)].find((candidate) =>
    getComputedStyle(candidate).backgroundColor.startsWith('rgb('),
  );
}
