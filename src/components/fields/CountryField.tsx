import { useState, type ReactNode } from 'react';

import { COUNTRIES, getCountryName } from '../../core/money/countries';
import { Flag } from '../Flag';
import type { Option } from '../sheets/OptionSheet';
import { SearchableOptionSheet } from '../sheets/SearchableOptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

const COUNTRY_OPTIONS: Option<string | null>[] = [
  { code: null, name: 'No country', aliases: [] },
  ...COUNTRIES,
].map(({ code, name, aliases }) => ({
  value: code,
  label: name,
  aliases,
  leading: <Flag country={code} />,
}));

interface CountryFieldProps extends Partial<FieldProps> {
  /** ISO 3166-1 alpha-2. */
  value: string | null;
  onChange: (country: string | null) => unknown;
}

export function CountryField({
  label = 'Country',
  value,
  onChange,
  ...fieldProps
}: CountryFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        label={label}
        valueLabel={value ? getCountryName(value) : undefined}
        trailing={value && <Flag country={value} />}
        onPress={() => setIsOpen(true)}
      />
      <SearchableOptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        searchLabel="Search countries"
        options={COUNTRY_OPTIONS}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
