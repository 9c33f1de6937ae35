import type { ValueType } from './valueReaders';

export interface LabelRule {
  type: ValueType;
  /** The first key that the category has receives the value. With none, the value is skipped. */
  keys: string[];
  /** Used only when no specific label gave the field a value. */
  isFallback: boolean;
  pattern: RegExp;
}

const NUMBER = ' ?(?:number|num|no|nr|id|#)';

/** In `source`, "~" stands for the word "number" in its usual spellings. */
function defineRule(
  type: ValueType,
  keys: string[],
  source: string,
  isFallback = false,
): LabelRule {
  const pattern = new RegExp(`\\b(?:${source.replaceAll('~', NUMBER)})(?![a-z])`, 'gi');
  return { type, keys, isFallback, pattern };
}

/** Where labels overlap, the one that starts first applies, and then the longest. */
export const LABEL_RULES: readonly LabelRule[] = [
  defineRule('sortCode', ['sortCode'], 'sort(?:ing)?[ -]?code'),
  defineRule('bsb', ['bsb'], 'bsb(?:~)?'),
  defineRule('ifsc', ['ifsc'], '[il1]fsc?(?: code)?'),
  defineRule('bic', ['bic'], '(?:swift|bic)(?: ?[/-]? ?(?:swift|bic))?(?: code)?'),
  defineRule(
    'routingNumber',
    ['routingNumber'],
    '(?:aba )?routing(?: transit)?(?:~)?|aba(?:~)?|rtn',
  ),

  defineRule(
    'identifier',
    ['accountNumber'],
    '(?:account|acct?\\.?|a/c|loan|folio|consumer)~|kontonummer|vertragskonto',
  ),
  defineRule('identifier', ['accountNumber'], 'account|a/c', true),
  defineRule(
    'identifier',
    ['customerId', 'accountNumber'],
    'customer(?:~| ref(?:erence)?)|cif(?:~)?|kundennummer',
    true,
  ),
  defineRule('identifier', ['policyNumber'], '(?:policy|certificate)~'),
  defineRule('identifier', ['policyNumber'], 'policy', true),
  defineRule('identifier', ['memberId', 'accountNumber'], '(?:member(?:ship)?|subscriber)~'),
  defineRule('identifier', ['memberId', 'documentNumber'], 'id(?:~)?', true),
  defineRule('identifier', ['groupNumber'], '(?:group|grp)(?:~)?'),
  defineRule('identifier', ['documentNumber'], '(?:passport|document|licen[cs]e|identity)~|dln?'),
  defineRule('identifier', ['paymentReference'], '(?:payment |bpay )ref(?:erence)?(?:~)?'),
  defineRule('identifier', ['meterNumber'], 'meter(?: serial)?~'),
  defineRule('identifier', ['vin'], 'vin|chassis~'),
  defineRule(
    'identifier',
    ['registrationNumber'],
    'registration(?:~)?|(?:number|licen[cs]e) plate',
  ),
  defineRule('identifier', ['serialNumber'], 'serial~'),
  defineRule('identifier', ['taxId'], '(?:tax|taxpayer)~|ssn|utr|tfn|ein|pan'),
  defineRule('identifier', [], '(?:invoice|bill|order|vat|payer)~|rx ?(?:bin|pcn|grp|group)'),
  defineRule('digits', ['billerCode'], 'biller code'),

  defineRule(
    'date',
    ['dueDate'],
    '(?:payment |premium )?due (?:date|by|on)|date due|(?:please )?pay(?:able)? (?:by|before)|payment due|f[aä]llig am',
  ),
  defineRule('date', ['dueDate'], 'due|(?<=[\\d€] )by(?= \\d)', true),
  defineRule(
    'date',
    ['expiryDate', 'renewalDate'],
    'date of expir(?:y|ation)|expir(?:y|ation|es)(?: date| on)?|exp|valid (?:until|till|to|thru|through|upto)|cover ends',
  ),
  defineRule('date', ['renewalDate'], 'renewal(?: date)?|renews(?: on)?'),
  defineRule('date', ['startDate'], '(?:start|effective) date|effective|valid from|cover starts'),
  defineRule('date', ['issueDate'], 'date of issue|issue date|issued(?: on)?'),
  defineRule('date', ['birthDate'], 'date of birth|birth ?date|d\\.?o\\.?b'),
  defineRule('date', ['maturityDate'], 'maturity date|matures(?: on)?'),
  defineRule('date', [], '(?:bill|billing|invoice|statement|reading) date|date'),
  defineRule('date', [], '(?:past|previous|last|reading|inspection|service) due(?: date)?'),

  defineRule(
    'amount',
    ['paymentAmount'],
    '(?:total )?amount (?:due|payable|to pay)|total (?:due|payable|to pay)|balance due|please pay|payment due(?=:? ?[$£€₹])|(?:annual |monthly |total )?premium|monthly payment|rechnungsbetrag',
  ),
  defineRule('amount', ['paymentAmount'], 'total(?: amount)?|(?:bill )?amount', true),
  defineRule(
    'amount',
    ['value'],
    '(?:closing|ending|new|current|outstanding|account) balance|kontostand',
  ),
  defineRule('amount', ['value'], 'balance', true),
  defineRule('amount', ['coverAmount'], 'sum (?:insured|assured)|(?:cover|coverage|face) amount'),
  defineRule('amount', ['deductible'], 'deductible|excess'),
  defineRule('amount', ['creditLimit'], 'credit (?:limit|line)'),
  defineRule(
    'amount',
    [],
    '(?:previous|opening|beginning|last|past due|minimum) (?:balance|amount(?: due)?|payment(?: due)?|bill|total)|sub[ -]?total|amount paid|(?:vat|tax) (?:amount|total)|payments? received|copay',
  ),
  defineRule('decimal', ['interestRate'], 'interest rate|apr(?=:? \\d+[.,]\\d+ ?%)'),

  defineRule(
    'text',
    ['holder'],
    "(?:account|policy|card) ?holder(?:'s)?(?: name)?|(?:account|customer|full) name|kontoinhaber",
  ),
  defineRule(
    'text',
    ['insured', 'holder'],
    '(?:member|subscriber|insured)(?: name)?|named insured|life insured|name(?: of (?:the )?(?:insured|member|(?:account |policy ?)holder))?(?! of )',
  ),
  defineRule(
    'text',
    ['institution'],
    'bank name|bank(?=:)|provider(?=:)|insurer|supplier|issued by',
  ),
  defineRule('text', [], "(?:pcp|doctor|agent|employer|group|father|mother|spouse)(?:'s)? name"),
  defineRule('text', ['branch'], 'branch(?: name)?'),
  defineRule('text', ['nominee'], 'nominee|beneficiary'),
  defineRule('text', ['plan'], 'plan(?: name)?'),
  defineRule('text', ['birthPlace'], 'place of birth'),
  defineRule('text', ['issuePlace'], 'place of issue'),
  defineRule('text', ['nationality'], 'nationality'),

  defineRule(
    'phone',
    ['phone'],
    '(?:tele)?phone(?:~)?|tel(?:efon)?|call(?: us)?(?: on| at)?|claims(?: line| phone)?|helpline|(?:customer|member) (?:services?|care)',
  ),
];
