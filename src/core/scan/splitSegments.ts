import { LABEL_RULES, type LabelRule } from './labels';

/** A label with the text up to the next label, or the unlabelled start of a line. */
export interface Segment {
  rule: LabelRule | null;
  text: string;
  lineIndex: number;
}

interface LabelMatch {
  rule: LabelRule;
  start: number;
  end: number;
}

/** Punctuation and filler words between a label and its value. A dash before money is a minus. */
const SEPARATOR_PATTERN =
  /^(?:[ :;.,#=|_]|-(?= (?![$£€₹]|[\d,.]+[.,]\d{2}(?![\d.])))|(?:is|of) |\([^\d()]{1,20}\))*/;

export function trimSeparator(text: string): string {
  return text.replace(SEPARATOR_PATTERN, '').trim();
}

function isPlausibleLabel(line: string, { rule, start, end }: LabelMatch): boolean {
  // As in "Routing number (ABA)", a word in parentheses explains the label before it.
  if (line.charAt(start - 1) === '(' && line.charAt(end) === ')') return false;
  // Any words pass as a text value, so its label must start the line or end in a colon.
  return rule.type !== 'text' || start === 0 || line.charAt(end) === ':';
}

function findLabels(line: string): LabelMatch[] {
  const matches = LABEL_RULES.flatMap((rule) =>
    [...line.matchAll(rule.pattern)].map(({ 0: text, index }) => ({
      rule,
      start: index,
      end: index + text.length,
    })),
  )
    .filter((match) => isPlausibleLabel(line, match))
    .sort((left, right) => left.start - right.start || right.end - left.end);

  const labels: LabelMatch[] = [];
  for (const match of matches) {
    if (match.start >= (labels.at(-1)?.end ?? 0)) labels.push(match);
  }
  return labels;
}

export function splitSegments(line: string, lineIndex: number): Segment[] {
  const labels = findLabels(line);
  const leadingText = trimSeparator(line.slice(0, labels[0]?.start));
  const segments = labels.map(({ rule, end }, index) => ({
    rule,
    text: trimSeparator(line.slice(end, labels[index + 1]?.start)),
    lineIndex,
  }));
  // A word such as "Your" before a label is not a value.
  const hasLeadingValue = labels.length === 0 ? leadingText !== '' : /\d/.test(leadingText);
  return hasLeadingValue ? [{ rule: null, text: leadingText, lineIndex }, ...segments] : segments;
}
