import { Dimensions } from 'react-native';

/** The node of React's tree that is attached to an element. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

/** Stands in for the system's text size, which react-native-web ignores. */
export function emulateFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  if (fontScale === 1) {
    return;
  }
  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        scaleText(element, Math.min(fontScale, getMaxFontScale(element)));
      }
    }
  }).observe(document, { childList: true, subtree: true });
}

function scaleText(element: HTMLElement, scale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
}

/** `maxFontSizeMultiplier` does not reach the DOM. Icons have none, and do not scale. */
function getMaxFontScale(element: HTMLElement): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  let fiber: Fiber | null = entry?.[1].return;
  while (fiber && typeof fiber.type !== 'string' && !fiber.memoizedProps?.maxFontSizeMultiplier) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1;
}
