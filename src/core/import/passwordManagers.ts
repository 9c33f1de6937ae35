import type { CategoryId } from '../records/categories';
import { addLastPassNote, getLastPassNoteCategory, isLastPassTypedNote } from './lastPassNotes';
import { SKIP_REASONS } from './messages';
import { foldName, isSecretName } from './names';
import { parseLabelledLines } from './parseLabelledLines';
import { parseInvariantField, RecordBuilder, type FieldParser } from './RecordBuilder';
import { findColumnTarget } from './spreadsheet/columnTargets';
import type { RowConverter } from './types';

/** The folded headings that identify each source, most specific first. */
const SOURCES = [
  { name: 'Bitwarden', headers: ['name', 'loginusername', 'loginpassword'] },
  { name: 'LastPass', headers: ['url', 'username', 'password', 'extra', 'grouping'] },
  { name: 'KeePassXC', headers: ['group', 'title', 'username', 'password', 'url'] },
  { name: 'Firefox', headers: ['url', 'username', 'password', 'httprealm'] },
  { name: '1Password', headers: ['title', 'url', 'username', 'password', 'otpauth', 'archived'] },
  { name: 'Apple Passwords', headers: ['title', 'url', 'username', 'password', 'otpauth'] },
  { name: 'Chrome', headers: ['name', 'url', 'username', 'password'] },
];

const HEADERS_BY_PROPERTY = {
  title: ['title', 'name'],
  type: ['type'],
  url: ['url', 'loginuri'],
  username: ['username', 'loginusername'],
  password: ['password', 'loginpassword'],
  totp: ['totp', 'otpauth', 'logintotp'],
  notes: ['notes', 'note', 'extra'],
  fields: ['fields'],
  folder: ['folder', 'collections', 'group', 'grouping'],
  tags: ['tags'],
  favorite: ['favorite', 'fav'],
  archived: ['archived', 'archiveddate'],
};

/** The source's own bookkeeping, which the user never entered. */
const METADATA_HEADERS = [
  ...['reprompt', 'icon', 'lastmodified', 'created', 'guid', 'httprealm', 'formactionorigin'],
  ...['timecreated', 'timelastused', 'timepasswordchanged'],
];

const CATEGORIES_BY_TYPE = new Map<string, CategoryId>([
  ['card', 'creditCard'],
  ['identity', 'idCard'],
]);

const LASTPASS_NOTE_URL = 'http://sn';
const RECYCLE_BIN_PATTERN = /(^|\/)Recycle Bin(\/|$)/;

type Entry = Record<keyof typeof HEADERS_BY_PROPERTY, string>;

/** Returns the password manager's name, or null for a sheet that only shares some headings. */
export function detectPasswordManager(headers: readonly string[]): string | null {
  const names = headers.map(foldName);
  const source = SOURCES.find((candidate) =>
    candidate.headers.every((name) => names.includes(name)),
  );
  const spreadsheetTargets = ['value', 'debt', 'paymentAmount', 'dueDate'];
  if (source?.name !== 'Bitwarden') spreadsheetTargets.push('category');
  const isSpreadsheet = headers.some((header) =>
    spreadsheetTargets.includes(findColumnTarget(header) ?? ''),
  );
  return source && !isSpreadsheet ? source.name : null;
}

const parseEntryField: FieldParser = (definition, text) =>
  definition.key === 'username' ? text : parseInvariantField(definition, text);

function isFlagSet(text: string): boolean {
  return !['', '0', 'false'].includes(text.trim().toLowerCase());
}

function getHost(url: string): string {
  return /^(?:[a-z][a-z\d+.-]*:\/+)?(?:[^/]*@)?(?:www\.)?([^/?#]*)/i.exec(url.trim())?.[1] ?? '';
}

function addWebsites(builder: RecordBuilder, urlList: string): void {
  // Bitwarden joins an entry's addresses with commas.
  const urls = urlList.split(/,(?=[a-z]{2,12}:\/\/)/i);
  for (const text of urls) builder.setField('url', { label: 'Website', text });
}

function addEntryTags(builder: RecordBuilder, entry: Entry, sourceName: string): void {
  // Every KeePassXC path starts with the database's root group.
  const folder = sourceName === 'KeePassXC' ? entry.folder.replace(/^[^/]*\/?/, '') : entry.folder;
  builder.addTags([folder, ...entry.tags.split(/[;,]/)]);
  if (isFlagSet(entry.favorite)) builder.addTags(['Favourite']);
  if (isFlagSet(entry.archived)) builder.addTags(['Archived']);
  if (RECYCLE_BIN_PATTERN.test(folder)) builder.addNotice(`It was in ${sourceName}’s Recycle Bin.`);
}

function createEntryBuilder(entry: Entry, sourceName: string): RecordBuilder {
  const { url, username, password, totp, notes } = entry;
  const isTypedNote = isLastPassTypedNote(notes);
  const category = isTypedNote
    ? getLastPassNoteCategory(notes)
    : (CATEGORIES_BY_TYPE.get(foldName(entry.type)) ?? 'digitalAccount');
  const builder = new RecordBuilder(category, parseEntryField);

  addWebsites(builder, url);
  builder.setField('username', { label: 'Username', text: username });
  builder.setField('password', { label: 'Password', text: password, isSecret: true });
  builder.setTotpSecret(totp);

  const isSecureNote = url === '' && username === '' && password === '';
  if (isTypedNote) addLastPassNote(builder, notes);
  else if (isSecureNote) builder.addCustomField({ label: 'Note', text: notes, isSecret: true });
  else builder.setNotes({ label: 'Notes', text: notes });

  // Bitwarden's export does not say which of its fields were hidden.
  for (const field of parseLabelledLines(entry.fields, ': ')) {
    builder.addCustomField({ ...field, isSecret: true });
  }
  addEntryTags(builder, entry, sourceName);
  return builder;
}

export function createPasswordManagerConverter(
  headers: readonly string[],
  sourceName: string,
): RowConverter {
  const names = headers.map(foldName);
  const properties = Object.entries(HEADERS_BY_PROPERTY).map(([property, aliases]) => ({
    property,
    index: names.findIndex((name) => aliases.includes(name)),
  }));
  const extraColumns = headers
    .map((label, index) => ({ label, index, isSecret: isSecretName(label) }))
    .filter(({ index }) => !properties.some((property) => property.index === index))
    .filter(({ label }) => !METADATA_HEADERS.includes(foldName(label)));

  return ({ rowNumber, cells }) => {
    if (cells.length === 1) return { rowNumber, title: '', reason: SKIP_REASONS.heading };
    const entry = Object.fromEntries(
      properties.map(({ property, index }) => [property, cells[index] ?? '']),
    ) as Entry;
    if (entry.url === LASTPASS_NOTE_URL) entry.url = '';
    const builder = createEntryBuilder(entry, sourceName);
    for (const { label, index, isSecret } of extraColumns) {
      builder.addCustomField({ label, text: cells[index] ?? '', isSecret });
    }
    const title = entry.title.trim() || getHost(entry.url) || entry.username.trim();
    return builder.buildRow(rowNumber, title || 'Untitled');
  };
}
