import { foldName } from '../names';
import { findCurrency, findScale } from './cellValues';

/** Headings in English, German, French and Spanish, the preferred one for each target first. */
const HEADERS_BY_TARGET = {
  title:
    'name, title, account name, record, item, item name, account, asset, bill, bill name, subscription, expense, policy, service, description, particulars, payee, what, bezeichnung, konto, nom, nombre',
  category:
    'type, category, account type, asset type, record type, kind, asset class, class, typ, art, kategorie, categorie, tipo, categoria',
  value:
    'balance, current balance, account balance, value, current value, market value, estimated value, cash value, worth, amount, assets, total, saldo, kontostand, wert, betrag, solde, valeur, montant, valor, importe',
  debt: 'owed, amount owed, balance owed, owing, debt, debts, liability, liabilities, outstanding, outstanding balance, schulden, restschuld',
  paymentAmount:
    'payment, payment amount, monthly payment, premium, instalment, installment, emi, amount due, cost, price, fee, monthly cost, monthly amount, monthly premium, monthly dd, direct debit, monthly, annual cost, annual premium, yearly cost, beitrag, monatsbeitrag, monatlich',
  currency: 'currency, currency code, ccy, cur, curr, wahrung, devise, moneda',
  dueDate:
    'due date, due, next due, next due date, date due, due on, next payment, next payment date, payment date, payment due, fallig, fallig am, falligkeit, echeance, vencimiento',
  recurrence:
    'repeats, recurrence, frequency, how often, billing cycle, interval, rhythmus, intervall, turnus, zahlweise',
  country: 'country, country code, land, pays, pais',
  tags: 'tags, tag, labels, folder, group',
  institution:
    'provider, institution, bank, bank name, company, insurer, lender, issuer, broker, institut, anbieter',
  accountNumber:
    'account number, account no, acct no, acct number, a/c no, acct, policy number, policy no, number, kontonummer',
  holder: 'owner, holder, account holder, whose, person, inhaber',
  expiryDate: 'expiry date, expiry, expires, expiration, expiration date, valid until',
  url: 'website, url, web site, site, link, login url, login uri',
  username: 'username, user, user id, login, login id, login username, benutzername',
  password: 'password, pass, pwd, pw, login password, passwort, mot de passe, contrasena',
  totpSecret: 'two-factor key, totp, totp secret, otpauth, 2fa secret, 2fa key, login totp',
  notes:
    'notes, note, comments, comment, remarks, memo, details, notizen, bemerkung, bemerkungen, notas',
};

/** A target that at most one column can have. */
export type UniqueTarget = keyof typeof HEADERS_BY_TARGET;

/** `extra` fills the template field that the heading names, or else a custom field. */
export type ColumnTarget = UniqueTarget | 'extra' | 'secret' | 'ignored';

export interface HeaderMatch {
  target: UniqueTarget;
  /** Of two columns with one target, the lower rank gets it. */
  rank: number;
}

const MATCHES_BY_NAME = new Map(
  Object.entries(HEADERS_BY_TARGET).flatMap(([target, headers]) =>
    headers
      .split(', ')
      .map((header, rank) => [foldName(header), { target, rank } as HeaderMatch] as const),
  ),
);

export function isUniqueTarget(target: ColumnTarget): target is UniqueTarget {
  return target in HEADERS_BY_TARGET;
}

/** Removes the unit from headings such as "Balance (EUR)", "Betrag in €" and "Value in lakhs". */
function removeUnit(header: string): string {
  return header
    .replace(/[([][^()[\]]*[)\]]/g, '')
    .replace(/ (?:as (?:of|at|on)|am|zum) .*\d.*$/i, '')
    .trim()
    .replace(/(?: in)?[ _]([^ _]+)$/i, (suffix, unit: string) =>
      findCurrency(unit) || findScale(unit) ? '' : suffix,
    );
}

function matchName(header: string): HeaderMatch | undefined {
  const name = foldName(header.replace('#', ' no'));
  return MATCHES_BY_NAME.get(name) ?? MATCHES_BY_NAME.get(foldName(removeUnit(header)));
}

/** A heading such as "Bank / Company" matches when its alternatives name one target. */
export function matchHeader(header: string): HeaderMatch | undefined {
  const match = matchName(header);
  if (match || !header.includes('/')) return match;
  const [first, ...others] = header.split('/').map(matchName);
  return others.every((other) => other?.target === first?.target) ? first : undefined;
}

/** True for a heading that could stand over balances or over payments. */
export function isGenericAmountHeader(header: string): boolean {
  return /^(amount|betrag|montant|importe)$/.test(foldName(removeUnit(header)));
}

export function findColumnTarget(header: string): UniqueTarget | undefined {
  return matchHeader(header)?.target;
}
