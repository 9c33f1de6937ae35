import type { LabelRule } from './labels';
import { splitSegments, trimSeparator, type Segment } from './splitSegments';
import { VALUE_READERS, type ValueMatch } from './valueReaders';

export interface LabelledValue extends ValueMatch {
  rule: LabelRule;
  lineIndexes: number[];
}

interface Label extends Segment {
  rule: LabelRule;
}

type ReadValue = (label: Label, source: Segment) => LabelledValue | null;

function isLabel(segment: Segment): segment is Label {
  return segment.rule !== null;
}

/**
 * Pairs each run of labels that lack a value with the values that follow it, in order. That covers
 * a label above its value, a header row above a row of values, and a column read before the next.
 */
function pairInOrder(
  segments: Segment[],
  readValue: ReadValue,
): { values: LabelledValue[]; unpairedSegments: Segment[] } {
  const values: LabelledValue[] = [];
  const unpairedSegments: Segment[] = [];
  let pendingLabels: Label[] = [];
  let hasRunEnded = false;

  function flushPendingLabels(): void {
    unpairedSegments.push(...pendingLabels);
    pendingLabels = [];
  }

  for (const segment of segments) {
    if (isLabel(segment)) {
      if (hasRunEnded || segment.text !== '') flushPendingLabels();
      hasRunEnded = false;
      if (segment.text === '') pendingLabels.push(segment);
      const value = readValue(segment, segment);
      if (value) values.push(value);
      continue;
    }
    hasRunEnded = true;
    let text = segment.text;
    while (text !== '' && pendingLabels[0]) {
      const value = readValue(pendingLabels[0], { ...segment, text });
      if (!value) break;
      values.push(value);
      pendingLabels.shift();
      text = trimSeparator(text.slice(value.length));
    }
    if (text === segment.text) {
      flushPendingLabels();
      unpairedSegments.push(segment);
    }
  }
  flushPendingLabels();
  return { values, unpairedSegments };
}

/** Pairs a label with a whole line anywhere on the page, if neither fits anything else. */
function pairByShape(segments: Segment[], readValue: ReadValue): LabelledValue[] {
  const labelsByRule = new Map(segments.filter(isLabel).map((label) => [label.rule, label]));
  const labels = [...labelsByRule.values()].filter(({ rule }) => rule.type !== 'text');
  const values = segments
    .filter((segment) => !isLabel(segment))
    .flatMap((segment) => {
      const matches = labels
        .flatMap((label) => readValue(label, segment) ?? [])
        .filter(
          ({ length, reading }) => length === segment.text.length && reading.status !== 'invalid',
        );
      // Identifiers and phone numbers have no fixed shape, so a stricter type takes precedence.
      const strictMatches = matches.filter(({ rule }) => !/identifier|phone/.test(rule.type));
      const bestMatches = strictMatches.length > 0 ? strictMatches : matches;
      return bestMatches.length === 1 ? bestMatches : [];
    });
  return labels.flatMap(({ rule }) => {
    const ruleValues = values.filter((value) => value.rule === rule);
    return ruleValues.length === 1 ? ruleValues : [];
  });
}

/** Finds the value of each known label, on the label's own line or elsewhere. */
export function findLabelledValues(lines: string[], defaultCurrency?: string): LabelledValue[] {
  const readValue: ReadValue = ({ rule, lineIndex }, source) => {
    const match = VALUE_READERS[rule.type](source.text, defaultCurrency);
    return match && { ...match, rule, lineIndexes: [lineIndex, source.lineIndex] };
  };
  const { values, unpairedSegments } = pairInOrder(lines.flatMap(splitSegments), readValue);
  return [...values, ...pairByShape(unpairedSegments, readValue)];
}
