import { Platform, type TextInputProps } from 'react-native';

import type { FieldType } from '../../core/records/templates/types';
import { VERBATIM_INPUT_PROPS } from './Input';

type KeyboardProps = TextInputProps & { isMono?: boolean };

/** Digits with a minus sign and a slash, which the iOS number pads lack. */
export const PUNCTUATED_NUMBER = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }),
  autoCorrect: false,
} satisfies KeyboardProps;
const DIGITS: KeyboardProps = { keyboardType: 'number-pad', isMono: true };
const UPPERCASE_CODE: KeyboardProps = { autoCapitalize: 'characters', isMono: true };

export const KEYBOARD_PROPS: Partial<Record<FieldType, KeyboardProps>> = {
  multiline: { multiline: true },
  identifier: { isMono: true },
  password: { isMono: true },
  digits: DIGITS,
  phone: { keyboardType: 'phone-pad' },
  email: { ...VERBATIM_INPUT_PROPS, keyboardType: 'email-address' },
  url: { ...VERBATIM_INPUT_PROPS, keyboardType: 'url' },
  monthYear: { keyboardType: 'numbers-and-punctuation', placeholder: 'MM/YY' },
  amount: PUNCTUATED_NUMBER,
  decimal: { keyboardType: 'decimal-pad' },
  iban: UPPERCASE_CODE,
  bic: UPPERCASE_CODE,
  ifsc: UPPERCASE_CODE,
  sortCode: DIGITS,
  bsb: DIGITS,
  routingNumber: DIGITS,
  cardNumber: DIGITS,
};
