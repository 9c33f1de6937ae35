import type { ErrorDetails, ValidationError } from '../errors';
import { MAX_FIELD_LENGTH } from '../records/validation/limits';
import { describeValidationError } from '../records/validation/messages';
import { formatCount } from '../text/formatCount';
import { formatSizeLimit } from '../text/formatFileSize';

export const SKIP_REASONS = {
  aboveHeader: 'It’s above the column headings.',
  repeatedHeader: 'It repeats the column headings.',
  extraCells:
    'It has more cells than there are columns. A comma inside a value needs quotes around the value.',
  cellTooLong: `A cell can have up to ${formatCount(MAX_FIELD_LENGTH, 'character')}.`,
  noTitle: 'It has no name.',
  total: 'It’s a total of other rows.',
  heading: 'It has only one cell, so it looks like a heading or a note.',
  unknownCategory: 'Its category isn’t one of Kinfolio’s.',
  newerFormat: 'It was exported by a newer version of Kinfolio. Update the app to import it.',
};

export function describeUnreadableCell(label: string, error: ValidationError): string {
  const notice = `${label} couldn’t be read, so it’s kept as a custom field.`;
  // The messages of the `invalid…` codes only tell someone who is typing what to enter.
  return error.code.startsWith('invalid') ? notice : `${notice} ${describeValidationError(error)}`;
}

/** The user's wording for each error that refuses a whole file. */
export const IMPORT_ERROR_MESSAGES = {
  fileTooLarge: ({ maxBytes }: ErrorDetails) =>
    `A file can be up to ${formatSizeLimit(Number(maxBytes))}. Split it and import each part.`,
  tooManyRows: ({ limit }: ErrorDetails) =>
    `A file can have up to ${formatCount(Number(limit), 'row')}. Split it and import each part.`,
  tooManyColumns: ({ limit }: ErrorDetails) =>
    `A file can have up to ${formatCount(Number(limit), 'column')}. Put each record on a row of its own.`,
  workbookFile:
    'This is an Excel, Numbers or zip file, not a CSV. Open it in the app that made it, save or export it as “CSV UTF-8”, and choose that file.',
  keePassDatabase:
    'This is a KeePass database, not a CSV. Open it in KeePassXC, export it as a CSV file, and choose that file.',
  notCsv: 'This isn’t a CSV file. In the app that it came from, export again and choose CSV.',
  notUtf8:
    'This file’s text isn’t saved as UTF-8, so names and passwords could be misread. Save it again as “CSV UTF-8”, and choose that file.',
  unbalancedQuote: ({ rowNumber }: ErrorDetails) =>
    `Row ${rowNumber} has a quotation mark without its pair, so the rows after it can’t be told apart. Fix that row, or export the file again.`,
  noRows: 'This file has no rows to import. Check that you exported the right sheet.',
  unknownColumns: 'None of the column headings is known. Choose what each column holds.',
  titleColumnRequired: 'Choose the column that holds each record’s name.',
  dateOrderRequired: ({ example }: ErrorDetails) =>
    `Dates such as ${example} could have the day or the month first. Choose which.`,
};
