import { Dimensions, type TextProps } from 'react-native';

// react-native-web has no font scaling, so this module applies it as a phone would: to `fontScale`,
// and to the font size and line height of each Text and TextInput.

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const styleSheet = new CSSStyleSheet();
const ruleKeys = new Set<string>();
const mutationObserver = new MutationObserver(scaleMutatedElements);
let textScale = 1;

/** The limiting props never reach the DOM, so they are read from the element's React ancestors. */
function getMaxScale(element: Element): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function getScaledDeclarations(element: Element): string {
  const scale = Math.min(textScale, getMaxScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  const scaledLineHeight =
    lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
  return `font-size:${parseFloat(fontSize) * scale}px!important;line-height:${scaledLineHeight}!important`;
}

function scaleElements(elements: Element[]): void {
  if (elements.length === 0) return;
  styleSheet.disabled = true;
  const scaledElements = elements.map((element) => ({
    element,
    declarations: getScaledDeclarations(element),
  }));
  styleSheet.disabled = false;
  for (const { element, declarations } of scaledElements) {
    element.setAttribute('data-text-scale', declarations);
    if (ruleKeys.has(declarations)) continue;
    ruleKeys.add(declarations);
    styleSheet.insertRule(`[data-text-scale="${declarations}"]{${declarations}}`);
  }
}

function scaleMutatedElements(mutations: MutationRecord[]): void {
  const elements = mutations.flatMap((mutation) =>
    mutation.type === 'attributes'
      ? [mutation.target as Element]
      : [...mutation.addedNodes]
          .filter((node) => node instanceof Element)
          .flatMap((element) => [element, ...element.querySelectorAll('*')]),
  );
  scaleElements(elements.filter((element) => element.matches(TEXT_SELECTOR)));
}

/** Call before the first render, so that this listener runs before those of the app. */
export function installTextScaling(): void {
  document.adoptedStyleSheets.push(styleSheet);
  // The first read initialises the dimensions, which would reset a `fontScale` set before it.
  Dimensions.get('window');
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = textScale;
  });
}

export function setTextScale(scale: number): void {
  if (scale === textScale) return;
  textScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  if (scale === 1) {
    mutationObserver.disconnect();
    styleSheet.disabled = true;
    return;
  }
  scaleElements([...document.querySelectorAll(TEXT_SELECTOR)]);
  mutationObserver.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
