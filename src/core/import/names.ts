import { CATEGORY_IDS, type CategoryId } from '../records/categories';
import { getTemplate } from '../records/templates';
import type { FieldDefinition } from '../records/templates/types';
import { memoizeByKey } from '../text/memoizeByKey';
import { normalizeText } from '../text/normalizeText';

const SECRET_NAME_PATTERN = new RegExp(
  [
    'pass(word|wort|code|phrase|key|wd)|secret|security|recovery|backup code|private|mnemonic',
    'combination|credential|kennwort|geheim|contrasena|mot de passe|aadhaar|memorable|maiden',
    '(account|acct|a/c|card|passport|licen[cs]e|id|insurance) ?(number|num|no\\b|#)|tax ?id',
    '\\b(pass|pwd?|[mt]?pins?|puk|cv[vc]2?|csc|ssn|sin|pan|iban|t?otp|[2m]fa|seed|token|keys?|codes?|answers?)\\b',
  ].join('|'),
);
const PUBLIC_CODE_PATTERN = /\b(zip|post(al)?|sort|swift|bic|ifsc|country|currency|area) code/;
/** A line such as "PIN: 1234" or "the password is …". */
const SECRET_LINE_PATTERN =
  /\b(pass(word|code|phrase)|pwd?|pin|cv[vc]|secret|seed( phrase)?|(recovery|backup|security) (codes?|keys?|phrase)|(private|api) key)\s{0,3}(:|=|is\b|\d)|PRIVATE KEY-----/i;
const CARD_OR_IBAN_PATTERN = /\b(?:\d[ -]?){14,18}\d\b|\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){3}/;

/** Folds a heading or label so that "Due date", "due_date" and "dueDate" are equal. */
export function foldName(name: string): string {
  return normalizeText(name).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function isSecretName(name: string): boolean {
  const words = normalizeText(name.replace(/([a-z])([A-Z])|_/g, '$1 $2'));
  return SECRET_NAME_PATTERN.test(words) && !PUBLIC_CODE_PATTERN.test(words);
}

/** True when free text seems to hold a password, a key, a card number or an IBAN. */
export function containsSecret(text: string): boolean {
  return SECRET_LINE_PATTERN.test(text) || CARD_OR_IBAN_PATTERN.test(text);
}

const getFieldsByName = memoizeByKey((category) => {
  const { fields } = getTemplate(category as CategoryId);
  return new Map([
    ...fields.map((field) => [foldName(field.label), field] as const),
    ...fields.map((field) => [foldName(field.key), field] as const),
  ]);
});

/** Finds the template field whose key or label folds to `foldedName`. */
export function findFieldByName(
  category: CategoryId,
  foldedName: string,
): FieldDefinition | undefined {
  return getFieldsByName(category).get(foldedName);
}

/** The fields of every template that `name` could mean. */
export function listFieldsByName(name: string): FieldDefinition[] {
  const foldedName = foldName(name);
  return CATEGORY_IDS.flatMap((category) => findFieldByName(category, foldedName) ?? []);
}
