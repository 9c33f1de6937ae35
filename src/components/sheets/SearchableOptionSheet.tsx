import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { normalizeText } from '../../core/text/normalizeText';
import { createStyles } from '../../theme/createStyles';
import { ChoiceRow } from '../ChoiceRow';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { CardList } from '../screens/CardList';
import type { Option } from './OptionSheet';
import { Sheet, type SheetProps } from './Sheet';

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value | null;
  searchLabel: string;
  onSelect: (value: Value) => unknown;
}

type SearchableOptionSheetProps<Value> = OptionListProps<Value> &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>;

/** A picker for a long list. The search covers each option's label, value and aliases. */
export function SearchableOptionSheet<Value extends string | null>({
  isOpen,
  onClose,
  title,
  onSelect,
  ...listProps
}: SearchableOptionSheetProps<Value>): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isFullHeight>
      <OptionList
        {...listProps}
        onSelect={(value) => {
          Keyboard.dismiss();
          onClose();
          return onSelect(value);
        }}
      />
    </Sheet>
  );
}

/** Puts first the option whose value or alias is the query or, without a query, the selected one. */
function searchOptions<Value extends string | null>(
  options: readonly Option<Value>[],
  query: string,
  selectedValue: Value | null,
): Option<Value>[] {
  const searchText = normalizeText(query);
  const isFirst = ({ value, aliases = [] }: Option<Value>): boolean =>
    searchText
      ? [value ?? '', ...aliases].map(normalizeText).includes(searchText)
      : value === selectedValue;
  const matches = options.filter(({ label, value, aliases = [] }) =>
    normalizeText([label, value, ...aliases].join(' ')).includes(searchText),
  );
  return [...matches.filter(isFirst), ...matches.filter((option) => !isFirst(option))];
}

function OptionList<Value extends string | null>({
  options,
  selectedValue,
  searchLabel,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        <CardList
          items={searchOptions(options, query, selectedValue)}
          getKey={(option) => String(option.value)}
          renderRow={(option) => (
            <ChoiceRow
              role="radio"
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              isChecked={option.value === selectedValue}
              onPress={() => onSelect(option.value)}
            />
          )}
          empty={<EmptyState icon={SearchX} title="No matches" message="Try another spelling." />}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  list: { flex: 1, marginHorizontal: -sizes.screenInset },
}));
