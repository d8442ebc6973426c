import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  stateNode: unknown;
}

/** react-native-web drops these two props, so they are read from the element's components. */
function getMaxScale(element: HTMLElement): number {
  const ownFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let fiber = ownFiber?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** `zoom` would also scale an input's padding and height, which a phone does not. */
function scaleText(element: HTMLElement, scale: number): void {
  if (element.matches('input, textarea')) {
    element.dataset.baseFontSize ??= getComputedStyle(element).fontSize;
    element.style.fontSize = `calc(${element.dataset.baseFontSize} * ${scale})`;
  } else {
    element.style.zoom = String(scale);
  }
}

/** Returns a function that imitates the phone's text size setting. Call it before the app renders. */
export function createTextScaler(): (scale: number) => void {
  let currentScale = 1;

  function scaleTexts(): void {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      scaleText(element, Math.min(currentScale, getMaxScale(element)));
    }
  }

  const observer = new MutationObserver(scaleTexts);
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentScale;
  });
  return (scale) => {
    if (scale === currentScale) return;
    currentScale = scale;
    if (scale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    scaleTexts();
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}
