import { getRgbContrastRatio, type Rgb } from '../../../src/theme/testing/contrast';
import type { ControlSnapshot, ScreenSnapshot, TextSnapshot } from './readScreen';

const MIN_TARGET_SIZE = 44;
const MIN_CONTRAST_RATIO = 4.5;
/** Absorbs fractional layout and hairline overlaps, in points. */
const TOLERANCE = 1;
const WHITE: Rgb = [255, 255, 255];

function quoteText(text: string): string {
  return JSON.stringify(text.slice(0, 40));
}

function findControlProblems({ role, name, bounds }: ControlSnapshot): string[] {
  const width = Math.round(bounds.right - bounds.left);
  const height = Math.round(bounds.bottom - bounds.top);
  const problems: string[] = [];
  if (!role) problems.push(`control ${quoteText(name)} has no role`);
  if (!name) problems.push(`control at y=${Math.round(bounds.top)} has no name`);
  if (Math.min(width, height) < MIN_TARGET_SIZE) {
    problems.push(`control ${quoteText(name)} is ${width}×${height}, under ${MIN_TARGET_SIZE}`);
  }
  return problems;
}

/** Focus may move down, right along a line, or up into a column further right. */
function isOutOfOrder(previous: ControlSnapshot, next: ControlSnapshot): boolean {
  if (previous.containerIndex !== next.containerIndex) return false;
  const isAbove = next.bounds.bottom <= previous.bounds.top + TOLERANCE;
  const isBelow = next.bounds.top >= previous.bounds.bottom - TOLERANCE;
  const isLeft = next.bounds.right <= previous.bounds.left + TOLERANCE;
  const isRight = next.bounds.left >= previous.bounds.right - TOLERANCE;
  return isAbove ? !isRight : isLeft && !isBelow;
}

function findFocusOrderProblems(controls: ControlSnapshot[]): string[] {
  return controls.flatMap((next, index) => {
    const previous = controls[index - 1];
    return previous && isOutOfOrder(previous, next)
      ? [`focus moves backwards from ${quoteText(previous.name)} to ${quoteText(next.name)}`]
      : [];
  });
}

/** Paints `cssColor`, a computed `rgb()` or `rgba()` value, over `backdrop`. */
function blendColor(backdrop: Rgb, cssColor: string, opacity = 1): Rgb {
  const channels = (cssColor.match(/[\d.]+/g) ?? []).map(Number);
  const alpha = (channels[3] ?? 1) * opacity;
  return backdrop.map((channel, index) => channel * (1 - alpha) + (channels[index] ?? 0) * alpha);
}

function findContrastProblems(snapshot: TextSnapshot): string[] {
  // WCAG exempts disabled controls.
  if (snapshot.isDisabled) return [];
  const background = snapshot.backgroundColors.reduce(
    (backdrop, color) => blendColor(backdrop, color),
    WHITE,
  );
  const foreground = blendColor(background, snapshot.color, snapshot.opacity);
  const ratio = getRgbContrastRatio(foreground, background);
  return ratio < MIN_CONTRAST_RATIO
    ? [`text ${quoteText(snapshot.text)} has a contrast of ${ratio.toFixed(2)}`]
    : [];
}

function findOverflowProblems({ width, controls, texts }: ScreenSnapshot): string[] {
  return [...controls.map((control) => ({ ...control, text: control.name })), ...texts]
    .filter(({ isInHorizontalScroller }) => !isInHorizontalScroller)
    .filter(({ bounds }) => bounds.left < -TOLERANCE || bounds.right > width + TOLERANCE)
    .map(({ text }) => `${quoteText(text)} overflows the screen's width`);
}

/** Checks roles, names, target sizes, focus order, text contrast and horizontal overflow. */
export function findProblems(screen: ScreenSnapshot): string[] {
  return [
    ...screen.controls.flatMap(findControlProblems),
    ...findFocusOrderProblems(screen.controls),
    ...screen.texts.flatMap(findContrastProblems),
    ...findOverflowProblems(screen),
  ];
}
