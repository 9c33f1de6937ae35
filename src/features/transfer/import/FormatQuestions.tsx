import { useMemo, type ReactNode } from 'react';

import { ChoiceRow } from '../../../components/ChoiceRow';
import { useLocale } from '../../../components/componentContext';
import { Section } from '../../../components/Section';
import { ValidationError } from '../../../core/errors';
import { parseCellAmount } from '../../../core/import/spreadsheet/cellValues';
import { getDecimalMark } from '../../../core/import/spreadsheet/createSpreadsheetConverter';
import { inferFormats } from '../../../core/import/spreadsheet/mapping';
import { formatDecimal } from '../../../core/money/formatMoney';
import { formatLongDate } from '../../../core/schedule/formatDate';
import { parseDate } from '../../../core/schedule/parseDate';
import type { MappingSectionProps } from './ColumnsSection';

const DATE_ORDERS = [
  { dateOrder: 'dmy', title: 'Day first' },
  { dateOrder: 'mdy', title: 'Month first' },
] as const;

const DECIMAL_MARKS = [
  { decimalMark: '.', title: 'A point before the decimals' },
  { decimalMark: ',', title: 'A comma before the decimals' },
] as const;

/** The example can be invalid in some other way, and the choice then shows no reading of it. */
function describeReading(read: () => string): string | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof ValidationError) return undefined;
    throw error;
  }
}

/** Asks about the formats that the file's own values leave open. */
export function FormatQuestions({ table, mapping, onChange }: MappingSectionProps): ReactNode {
  const locale = useLocale();
  const { targets } = mapping;
  const { dates, amounts } = useMemo(() => inferFormats(table, targets), [table, targets]);
  const date = dates.format === null ? dates.ambiguousExample : null;
  const amount = amounts.format === null ? amounts.ambiguousExample : null;

  return (
    <>
      {date !== null && (
        <Section label={`Which date is ${date}?`}>
          {DATE_ORDERS.map(({ dateOrder, title }) => (
            <ChoiceRow
              key={dateOrder}
              role="radio"
              title={title}
              subtitle={describeReading(() => formatLongDate(parseDate(date, dateOrder), locale))}
              isChecked={mapping.dateOrder === dateOrder}
              onPress={() => onChange({ ...mapping, dateOrder })}
            />
          ))}
        </Section>
      )}
      {amount !== null && (
        <Section label={`How is ${amount} written?`}>
          {DECIMAL_MARKS.map(({ decimalMark, title }) => (
            <ChoiceRow
              key={decimalMark}
              role="radio"
              title={title}
              subtitle={describeReading(
                () => `Read as ${formatDecimal(parseCellAmount(amount, decimalMark), locale, 2)}`,
              )}
              isChecked={getDecimalMark(mapping, locale) === decimalMark}
              onPress={() => onChange({ ...mapping, decimalMark })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
