import { CATEGORY_IDS, type CategoryId } from '../../records/categories';
import { getFieldDefinition, getTemplate } from '../../records/templates';
import { memoizeByKey } from '../../text/memoizeByKey';
import { normalizeText } from '../../text/normalizeText';
import { foldName } from '../names';

/** Longer text is prose, in which a keyword means little. */
const MAX_GUESSED_TEXT_LENGTH = 200;

function createWordPattern(alternatives: string): RegExp {
  return new RegExp(`\\b(?:${alternatives})s?\\b`);
}

const INSURANCE_PATTERN = createWordPattern(
  'insurance|assurance|policy|policies|seguro|(term|whole|universal) life|life cover|term plan|lic|ulip|mediclaim|\\w*versicherung(en)?',
);

const INSURANCE_RULES: [CategoryId, RegExp][] = [
  [
    'healthInsurance',
    createWordPattern('health|medical|dental|vision|mediclaim|\\w*kranken\\w*|zahn\\w*'),
  ],
  ['autoInsurance', createWordPattern('auto|car|motor|vehicle|bike|kfz\\w*')],
  [
    'homeInsurance',
    createWordPattern(
      'home|house|homeowner|renter|content|building|property|haus\\w*|\\w*gebaude\\w*|\\w*haftpflicht\\w*',
    ),
  ],
  ['travelInsurance', createWordPattern('travel|trip|reise\\w*')],
];

/** The first match wins, so "car loan" is a loan and "property tax" is a bill. */
const RULES: [CategoryId, RegExp][] = [
  [
    'idCard',
    createWordPattern("id|identity|passport|driv(er'?s?|ing) licen[cs]e|aadhaar|pan card"),
  ],
  ['creditCard', createWordPattern('credit ?card|visa|mastercard|amex|barclaycard|kreditkarte')],
  [
    'loan',
    createWordPattern(
      'loan|mortgage|debt|heloc|liabilit(y|ie)|line of credit|(credit|equity) line|(car|auto|vehicle) financ(e|ing)|\\w*(kredit|darlehen|finanzierung)|hypothek',
    ),
  ],
  [
    'retirement',
    createWordPattern(
      'retirement|pension|40[13] ?\\(?[kb]|ira|roth|sipp|super(annuation)?|[ep]pf|nps|rrsp|annuity|\\w*rente|riester|altersvorsorge',
    ),
  ],
  ['crypto', createWordPattern('crypto(currency)?|bitcoin|btc|ethereum|eth')],
  [
    'investment',
    createWordPattern(
      'investment|brokerage|stock|share|etf|(mutual|index) fund|bond|529|portfolio|(s&s|lifetime) isa|sip|demat|\\w*(depot|fonds)|aktien|(?<!home )equit(y|ie)',
    ),
  ],
  ['safeDepositBox', createWordPattern('(safe|safety|deposit) box|safe deposit|locker')],
  [
    'bankAccount',
    createWordPattern(
      'checking|chequing|current account|saving|cash|deposit|cd|fd|money market|isa|hsa|hysa|\\w*konto|tagesgeld|festgeld|sparbuch|bauspar\\w*',
    ),
  ],
  ['subscription', createWordPattern('subscription|membership|streaming|abo')],
  [
    'bill',
    createWordPattern(
      'bill|utilit(y|ie)|electric(ity)?|gas|water|internet|broadband|phone|mobile|rent|(council|property) tax|expense|tuition|tv licen[cs]e|rechnung|strom|miete',
    ),
  ],
  ['taxRecord', createWordPattern('tax|taxe')],
  [
    'legalDocument',
    createWordPattern('legal|will|trust|deed|power of attorney|certificate|contract|document'),
  ],
  ['creditCard', createWordPattern('(?<!debit )card|credit')],
  ['bankAccount', createWordPattern('bank(ing)?|current|debit card')],
  ['vehicle', createWordPattern('vehicle|car|auto|truck|motorcycle|boat')],
  [
    'property',
    createWordPattern(
      'propert(y|ie)|real estate|house|home|apartment|flat|condo|land|plot|immobilie|\\w*(haus|wohnung)',
    ),
  ],
  [
    'collectible',
    createWordPattern('collect[ia]ble|jewell?e?ry|gold|silver|art|watch|antique|valuable'),
  ],
  ['businessRecord', createWordPattern('business|company|llc')],
  ['digitalAccount', createWordPattern('login|password|email|online|website|digital|social')],
  ['beneficiary', createWordPattern('beneficiar(y|ie)|heir|nominee')],
  ['contact', createWordPattern('contact|doctor|lawyer|solicitor|accountant|advis[eo]r')],
];

const CATEGORIES_BY_NAME = new Map(
  CATEGORY_IDS.flatMap((category) => {
    const { singularName, pluralName } = getTemplate(category);
    return [category, singularName, pluralName].map((name) => [foldName(name), category] as const);
  }),
);

export function findCategoryByName(name: string): CategoryId | undefined {
  return CATEGORIES_BY_NAME.get(foldName(name));
}

/** Guesses from a type or a name. `title` settles which insurance a plain "Insurance" is. */
export function guessCategory(text: string, title = ''): CategoryId | undefined {
  if (text.length > MAX_GUESSED_TEXT_LENGTH) return undefined;
  const namedCategory = findCategoryByName(text);
  if (namedCategory) return namedCategory;
  const words = normalizeText(text.replaceAll('_', ' '));
  if (!INSURANCE_PATTERN.test(words)) return RULES.find(([, pattern]) => pattern.test(words))?.[0];
  const description = /\blife\b/.test(words) ? '' : `${words} ${normalizeText(title)}`;
  return INSURANCE_RULES.find(([, pattern]) => pattern.test(description))?.[0] ?? 'lifeInsurance';
}

const getKindsByName = memoizeByKey((category) => {
  const choices = getFieldDefinition(category as CategoryId, 'kind')?.choices ?? [];
  return new Map(
    choices.flatMap((choice) =>
      [choice, ...choice.split(' or ')].map((name) => [foldName(name), choice] as const),
    ),
  );
});

/** Finds the option of the category's `kind` field that a type such as "Checking" names. */
export function findKind(category: CategoryId, typeName: string): string | undefined {
  const name = foldName(typeName.trim().replace(/ (account|loan|bill|insurance)$/i, ''));
  return getKindsByName(category).get(name);
}
