import {
  ADDRESS,
  ADVISER,
  defineChoice,
  defineField,
  EMAIL,
  EXPIRY_DATE,
  HOLDER,
  INSTITUTION,
  limitToCountries,
  listFields,
  LOGIN_FIELDS,
  NOMINEE,
  ORIGINAL_LOCATION,
  PAYMENT_METHOD,
  PHONE,
  POLICY_NUMBER,
  relabelField,
  RENEWAL_DATE,
  START_DATE,
} from './commonFields';
import type { GroupTemplates } from './types';

const INSURER = relabelField(INSTITUTION, 'Insurer');
const POLICYHOLDER = relabelField(HOLDER, 'Policyholder');
const INSURED_PEOPLE = defineField('insured', 'People covered');
const COVER_AMOUNT = defineField('coverAmount', 'Cover amount', 'amount');
const DEDUCTIBLE = defineField('deductible', 'Deductible or excess', 'amount');
const CLAIMS_PHONE = relabelField(PHONE, 'Claims phone');
const POLICY_LOCATION = relabelField(ORIGINAL_LOCATION, 'Where the policy is kept');
const POLICY_SERVICE_FIELDS = [START_DATE, PAYMENT_METHOD, ADVISER, EMAIL, ...LOGIN_FIELDS];

const POLICY_SETTINGS = {
  subtitleFieldKey: 'institution',
  kindFieldKey: 'kind',
  paymentLabel: 'Premium',
  hasTotp: false,
};

export const INSURANCE_TEMPLATES: GroupTemplates<'insurance'> = {
  lifeInsurance: {
    id: 'lifeInsurance',
    singularName: 'Life insurance',
    pluralName: 'Life insurance',
    titlePlaceholder: 'Term life policy',
    fields: listFields(
      [
        INSURER,
        defineChoice('kind', 'Policy type', [
          'Term',
          'Whole life',
          'Universal',
          'Endowment',
          'Unit-linked',
          'Through employer',
          'Critical illness',
          'Income protection',
        ]),
        POLICY_NUMBER,
        relabelField(INSURED_PEOPLE, 'Life insured'),
        COVER_AMOUNT,
        NOMINEE,
        CLAIMS_PHONE,
        POLICY_LOCATION,
      ],
      [
        POLICYHOLDER,
        defineField('contingentNominee', 'Backup beneficiary'),
        defineField('trustee', 'Trustee, if held in trust'),
        defineField('riders', 'Riders', 'multiline'),
        relabelField(EXPIRY_DATE, 'Cover ends'),
        RENEWAL_DATE,
        ...POLICY_SERVICE_FIELDS,
      ],
    ),
    ...POLICY_SETTINGS,
    valueLabel: 'Cash or surrender value',
    defaults: { recurrence: 'yearly' },
  },
  healthInsurance: {
    id: 'healthInsurance',
    singularName: 'Health insurance',
    pluralName: 'Health insurance',
    titlePlaceholder: 'Family health plan',
    fields: listFields(
      [
        INSURER,
        defineChoice('kind', 'Policy type', [
          'Medical',
          'Dental',
          'Vision',
          'Public health scheme',
          'Top-up',
          'Long-term care',
        ]),
        POLICY_NUMBER,
        defineField('memberId', 'Member ID', 'identifier'),
        INSURED_PEOPLE,
        RENEWAL_DATE,
        CLAIMS_PHONE,
      ],
      [
        POLICYHOLDER,
        defineField('plan', 'Plan'),
        limitToCountries(defineField('groupNumber', 'Group number', 'identifier'), ['US']),
        limitToCountries(defineField('pharmacyCodes', 'Rx BIN and PCN', 'identifier'), ['US']),
        limitToCountries(defineField('administrator', 'Third-party administrator'), ['IN']),
        COVER_AMOUNT,
        DEDUCTIBLE,
        NOMINEE,
        POLICY_LOCATION,
        ...POLICY_SERVICE_FIELDS,
      ],
    ),
    ...POLICY_SETTINGS,
    defaults: { recurrence: 'monthly' },
  },
  autoInsurance: {
    id: 'autoInsurance',
    singularName: 'Auto insurance',
    pluralName: 'Auto insurance',
    titlePlaceholder: 'Family car policy',
    fields: listFields(
      [
        INSURER,
        defineChoice('kind', 'Cover type', [
          'Comprehensive',
          'Third party, fire and theft',
          'Liability or third party',
        ]),
        POLICY_NUMBER,
        defineField('registrationNumber', 'Number plate', 'identifier'),
        relabelField(INSURED_PEOPLE, 'Named drivers'),
        RENEWAL_DATE,
        CLAIMS_PHONE,
      ],
      [
        POLICYHOLDER,
        defineField('model', 'Make and model'),
        relabelField(COVER_AMOUNT, 'Insured value'),
        DEDUCTIBLE,
        defineField('noClaimsBonus', 'No-claims bonus'),
        defineField('assistancePhone', 'Roadside assistance phone', 'phone'),
        POLICY_LOCATION,
        ...POLICY_SERVICE_FIELDS,
      ],
    ),
    ...POLICY_SETTINGS,
    defaults: { recurrence: 'yearly' },
  },
  homeInsurance: {
    id: 'homeInsurance',
    singularName: 'Home insurance',
    pluralName: 'Home insurance',
    titlePlaceholder: 'Buildings and contents',
    fields: listFields(
      [
        INSURER,
        defineChoice('kind', 'Cover type', [
          'Buildings and contents',
          'Buildings',
          'Contents or renters',
          'Landlord',
          'Flood or earthquake',
          'Personal liability',
        ]),
        POLICY_NUMBER,
        relabelField(ADDRESS, 'Insured address'),
        COVER_AMOUNT,
        RENEWAL_DATE,
        CLAIMS_PHONE,
      ],
      [
        POLICYHOLDER,
        defineField('contentsCoverAmount', 'Contents cover', 'amount'),
        DEDUCTIBLE,
        defineField('listedItems', 'Listed valuables', 'multiline'),
        defineField('lender', 'Mortgage lender'),
        POLICY_LOCATION,
        ...POLICY_SERVICE_FIELDS,
      ],
    ),
    ...POLICY_SETTINGS,
    defaults: { recurrence: 'yearly' },
  },
  travelInsurance: {
    id: 'travelInsurance',
    singularName: 'Travel insurance',
    pluralName: 'Travel insurance',
    titlePlaceholder: 'Annual travel cover',
    fields: listFields(
      [
        INSURER,
        defineChoice('kind', 'Cover type', [
          'Single trip',
          'Annual multi-trip',
          'Long stay',
          'Through a card or bank',
        ]),
        POLICY_NUMBER,
        INSURED_PEOPLE,
        defineField('destinations', 'Destinations'),
        relabelField(EXPIRY_DATE, 'Cover ends'),
        defineField('assistancePhone', 'Emergency assistance phone', 'phone'),
      ],
      [
        POLICYHOLDER,
        relabelField(COVER_AMOUNT, 'Medical cover'),
        DEDUCTIBLE,
        CLAIMS_PHONE,
        NOMINEE,
        POLICY_LOCATION,
        ...POLICY_SERVICE_FIELDS,
      ],
    ),
    ...POLICY_SETTINGS,
    defaults: {},
  },
};
