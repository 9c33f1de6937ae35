import { useState, type ReactNode } from 'react';

import { CURRENCIES, getCurrencyName } from '../../core/money/currencies';
import { Chip } from '../Chip';
import { SearchableOptionSheet } from '../sheets/SearchableOptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name, countryNames }) => ({
  value: code,
  label: name,
  description: code,
  aliases: countryNames,
}));

interface CurrencyFieldProps extends Partial<FieldProps> {
  /** ISO 4217. */
  value: string | null;
  onChange: (currency: string) => unknown;
  /** A chip with the code, for the `trailing` of an amount's `TextField`. */
  isCompact?: boolean;
}

export function CurrencyField({
  label = 'Currency',
  value,
  onChange,
  isCompact,
  ...fieldProps
}: CurrencyFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isCompact ? (
        <Chip
          label={value ?? label}
          accessibilityLabel={`${label}, ${value ?? 'Choose'}`}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <PickerField
          {...fieldProps}
          label={label}
          valueLabel={value ? `${getCurrencyName(value)} (${value})` : undefined}
          onPress={() => setIsOpen(true)}
        />
      )}
      <SearchableOptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        searchLabel="Search currencies"
        options={CURRENCY_OPTIONS}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
