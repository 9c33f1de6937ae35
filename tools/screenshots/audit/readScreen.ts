import type { Page } from 'playwright-core';

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ControlSnapshot {
  role: string | null;
  name: string;
  /** For an input, the bounds of the pressable frame around it. */
  bounds: Bounds;
  /**
   * Identifies the nearest scroll view or absolutely positioned layer. Order is compared only within
   * one, since a virtualised list recycles its rows out of tree order.
   */
  containerIndex: number;
  isInHorizontalScroller: boolean;
}

export interface TextSnapshot {
  text: string;
  bounds: Bounds;
  color: string;
  /** The computed background colours of the element and its ancestors, outermost first. */
  backgroundColors: string[];
  opacity: number;
  isDisabled: boolean;
  isInHorizontalScroller: boolean;
}

export interface ScreenSnapshot {
  width: number;
  /** In focus order. */
  controls: ControlSnapshot[];
  texts: TextSnapshot[];
}

/** Reads the controls and text of the topmost screen or sheet. */
export function readScreen(page: Page): Promise<ScreenSnapshot> {
  // The callback declares no named function, because tsx wraps those in a helper that the page lacks.
  return page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('#root *')];
    const nodes = elements
      .filter((element) => element.checkVisibility({ opacityProperty: true }))
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => {
        const ancestors: HTMLElement[] = [];
        for (let node: HTMLElement | null = element; node; node = node.parentElement) {
          ancestors.push(node);
        }
        const styles = ancestors.map((ancestor) => getComputedStyle(ancestor));
        const container = ancestors.find(
          (_, index) =>
            index > 0 &&
            (/auto|scroll/.test(styles[index]!.overflow) || styles[index]!.position === 'absolute'),
        );
        const isInHorizontalScroller = styles
          .slice(1)
          .some(({ overflowX }) => overflowX === 'auto');
        return { element, styles, container, isInHorizontalScroller };
      });

    const controls = nodes
      .filter(({ element }) => element.matches('[tabindex="0"], button, input, textarea'))
      .map(({ element, container, isInHorizontalScroller }) => {
        const isInput = element.matches('input, textarea');
        const target = (isInput && element.closest('[tabindex="-1"]')) || element;
        return {
          role: isInput ? 'textbox' : element.role,
          name: (element.ariaLabel ?? (isInput ? '' : element.innerText)).trim(),
          bounds: target.getBoundingClientRect().toJSON() as Bounds,
          containerIndex: container ? elements.indexOf(container) : -1,
          isInHorizontalScroller,
        };
      });

    const texts = nodes
      .filter(({ element }) => element instanceof HTMLElement)
      .filter(({ element }) =>
        [...element.childNodes].some((child) => child instanceof Text && child.data.trim()),
      )
      .map(({ element, styles, isInHorizontalScroller }) => ({
        text: element.innerText,
        // Nested text can extend under its parent's ellipsis.
        bounds: (element.closest('div') ?? element).getBoundingClientRect().toJSON() as Bounds,
        color: styles[0]!.color,
        backgroundColors: styles.map(({ backgroundColor }) => backgroundColor).reverse(),
        opacity: styles.reduce((product, { opacity }) => product * Number(opacity), 1),
        isDisabled: element.closest('[aria-disabled="true"]') !== null,
        isInHorizontalScroller,
      }));

    return { width: window.innerWidth, controls, texts };
  });
}
