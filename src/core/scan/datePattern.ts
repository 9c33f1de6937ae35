import { DIGIT_LIKE as D } from './lookAlikes';

const MONTH = '[A-Za-zÀ-ÿ]{3,10}';
const DAY = `(?=.?\\d)${D}{1,2}(?:st|nd|rd|th)?`;
const YEAR = `(?:${D}{4}|${D}{2})`;

/** A date at the start of a text. Group 1 or 2 is the month's name, where it has one. */
export const DATE_PATTERN = new RegExp(
  `^(?:${D}{4}[-/.]${D}{1,2}[-/.]${D}{1,2}|${D}{1,2} ?[-/.] ?${D}{1,2} ?[-/.] ?${YEAR}|` +
    `${DAY}\\.?[ -]?(${MONTH})\\.?(?: ?/ ?${MONTH})?,?[ -]?${YEAR}|(${MONTH})\\.? ?${DAY}[,. ] ?${YEAR})(?!\\w)`,
);
