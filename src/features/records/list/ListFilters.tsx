import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactNode } from 'react';

import { Chip, ChipRow } from '../../../components/Chip';
import { SearchField } from '../../../components/fields/SearchField';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import type { CategoryId } from '../../../core/records/categories';
import type { RecordSummary } from '../../../core/records/record';
import { getFieldDefinition, getTemplate } from '../../../core/records/templates';
import { lowercaseName } from '../../../core/text/lowercaseName';
import { TagChips, useCommonTags } from './TagChips';

export interface ListFilter {
  query: string;
  tags: readonly string[];
  kind: string | null;
}

export const EMPTY_FILTER: ListFilter = { query: '', tags: [], kind: null };

const ANY_KIND = '';

interface ListFiltersProps {
  category: CategoryId;
  summaries: readonly RecordSummary[];
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
}

export function ListFilters({
  category,
  summaries,
  filter,
  onChange,
}: ListFiltersProps): ReactNode {
  const [isKindSheetOpen, setIsKindSheetOpen] = useState(false);
  const { pluralName, kindFieldKey = '' } = getTemplate(category);
  const kindLabel = getFieldDefinition(category, kindFieldKey)?.label ?? 'Kind';
  const tags = useCommonTags(summaries);
  const kinds = useMemo(
    () => [...new Set(summaries.flatMap(({ kind }) => kind ?? []))].sort(),
    [summaries],
  );
  const hasKindChip = kinds.length > 1 || filter.kind !== null;

  return (
    <>
      <SearchField
        label={`Search ${lowercaseName(pluralName)}`}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      {(hasKindChip || tags.length + filter.tags.length > 0) && (
        <ChipRow>
          <Chip
            label="All"
            isSelected={filter.tags.length === 0 && filter.kind === null}
            onPress={() => onChange({ ...EMPTY_FILTER, query: filter.query })}
          />
          {hasKindChip && (
            <Chip
              label={filter.kind ?? kindLabel}
              accessibilityLabel={`${kindLabel}: ${filter.kind ?? 'Any'}`}
              trailingIcon={ChevronDown}
              isSelected={filter.kind !== null}
              onPress={() => setIsKindSheetOpen(true)}
            />
          )}
          <TagChips
            tags={tags}
            selectedTags={filter.tags}
            onChange={(selected) => onChange({ ...filter, tags: selected })}
          />
        </ChipRow>
      )}
      <OptionSheet
        isOpen={isKindSheetOpen}
        onClose={() => setIsKindSheetOpen(false)}
        title={kindLabel}
        options={[
          { value: ANY_KIND, label: 'Any' },
          ...kinds.map((kind) => ({ value: kind, label: kind })),
        ]}
        selectedValue={filter.kind ?? ANY_KIND}
        onSelect={(kind) => onChange({ ...filter, kind: kind === ANY_KIND ? null : kind })}
      />
    </>
  );
}
