import { isValidElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '../theme/typography';

/** An upper estimate of the mean width of tabular digits, separators and symbols, in ems. */
const CHARACTER_WIDTH = 0.6;
/** The screen's insets, a card's padding and a row's leading icon. */
const RESERVED_WIDTH = 108;
/** Four groups of digits. Identifiers lack these separators, so they keep the user's text size. */
const LONG_AMOUNT_PATTERN = /\d(?:[.,’\u00a0\u202f]\d{2,3}){3}/;

export function estimateAmountWidth(amount: string, fontSize: number): number {
  return amount.length * CHARACTER_WIDTH * fontSize;
}

function extractText(node: ReactNode): string {
  if (typeof node === 'string') return node;
  if (Array.isArray(node)) return node.map(extractText).join('');
  return isValidElement<{ children?: ReactNode }>(node) ? extractText(node.props.children) : '';
}

/** The longest formatted amount in `content` that enlarged text could break, with its symbols. */
export function findLongAmount(content: ReactNode): string | undefined {
  const text = extractText(content);
  if (!LONG_AMOUNT_PATTERN.test(text)) return undefined;
  return text
    .split(/[ \n]/)
    .filter((word) => LONG_AMOUNT_PATTERN.test(word))
    .sort((left, right) => right.length - left.length)[0];
}

/** The largest font scale, at least 1, at which `amount` fits one line. */
export function useMaxAmountScale(amount: string, variant: TextVariant): number {
  const { width } = useWindowDimensions();
  const amountWidth = estimateAmountWidth(amount, TEXT_STYLES[variant].fontSize);
  return Math.max(1, (width - RESERVED_WIDTH) / amountWidth);
}
