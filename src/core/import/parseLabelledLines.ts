import type { Cell } from './RecordBuilder';

const MAX_LABEL_LENGTH = 80;

/** Reads "label, separator, value" lines. A line without a label continues the previous value. */
export function parseLabelledLines(text: string, separator: string): Cell[] {
  const cells: Cell[] = [];
  for (const line of text.split(/\r?\n/)) {
    const labelLength = line.indexOf(separator);
    const previousCell = cells.at(-1);
    if (labelLength > 0 && labelLength <= MAX_LABEL_LENGTH) {
      cells.push({
        label: line.slice(0, labelLength),
        text: line.slice(labelLength + separator.length),
      });
    } else if (previousCell) {
      previousCell.text += `\n${line}`;
    } else {
      cells.push({ label: 'Field', text: line });
    }
  }
  return cells;
}
