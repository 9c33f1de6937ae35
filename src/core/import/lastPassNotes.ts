import type { CategoryId } from '../records/categories';
import { parseLabelledLines } from './parseLabelledLines';
import type { RecordBuilder } from './RecordBuilder';

interface NoteType {
  category: CategoryId;
  kind?: string;
  /** Secret template fields by LastPass label. Every other line becomes a secret custom field. */
  fieldKeys: Record<string, string>;
}

const ID_FIELD_KEYS = { Number: 'documentNumber' };

const DEFAULT_NOTE_TYPE: NoteType = {
  category: 'digitalAccount',
  fieldKeys: { Password: 'password' },
};

const NOTE_TYPES = new Map(
  Object.entries<NoteType>({
    'Bank Account': {
      category: 'bankAccount',
      fieldKeys: {
        'Account Number': 'accountNumber',
        'IBAN Number': 'iban',
        Pin: 'pin',
      },
    },
    'Credit Card': {
      category: 'creditCard',
      fieldKeys: {
        Number: 'cardNumber',
        'Security Code': 'securityCode',
      },
    },
    Passport: { category: 'idCard', kind: 'Passport', fieldKeys: ID_FIELD_KEYS },
    "Driver's License": { category: 'idCard', kind: 'Driving licence', fieldKeys: ID_FIELD_KEYS },
    'Social Security': { category: 'idCard', kind: 'Social Security', fieldKeys: ID_FIELD_KEYS },
    'Health Insurance': { category: 'healthInsurance', fieldKeys: {} },
    Membership: {
      category: 'subscription',
      fieldKeys: { 'Membership Number': 'accountNumber', Password: 'password' },
    },
    Address: { category: 'contact', fieldKeys: {} },
  }),
);

const PREAMBLE_PATTERN = /^NoteType:(.*)(?:\r?\nLanguage:.*)?(?:\r?\n)?/;
/** The last label; its value is the rest of the note, colons included. */
const FREE_TEXT_PATTERN = /^Notes:([\s\S]*)/m;
/** LastPass writes an unset date as its separators alone. */
const EMPTY_DATE_PATTERN = /^,{1,2}$/;

export function isLastPassTypedNote(text: string): boolean {
  return PREAMBLE_PATTERN.test(text);
}

function getNoteType(note: string): NoteType {
  return NOTE_TYPES.get(PREAMBLE_PATTERN.exec(note)?.[1] ?? '') ?? DEFAULT_NOTE_TYPE;
}

export function getLastPassNoteCategory(note: string): CategoryId {
  return getNoteType(note).category;
}

export function addLastPassNote(builder: RecordBuilder, note: string): void {
  const { kind, fieldKeys } = getNoteType(note);
  const [lines = '', freeText = ''] = note.replace(PREAMBLE_PATTERN, '').split(FREE_TEXT_PATTERN);
  if (kind) builder.values.fields.kind = kind;

  for (const { label, text } of parseLabelledLines(lines.replace(/\r?\n$/, ''), ':')) {
    if (EMPTY_DATE_PATTERN.test(text)) continue;
    const cell = { label, text, isSecret: true };
    const key = Object.hasOwn(fieldKeys, label) ? fieldKeys[label] : undefined;
    if (key) builder.setField(key, cell);
    else builder.addCustomField(cell);
  }
  builder.addCustomField({ label: 'Note', text: freeText, isSecret: true });
}
