import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useMemo, useState, type ReactNode } from 'react';

import { CategoryIcon } from '../../../components/CategoryIcon';
import { StatusIcon } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SearchableOptionSheet } from '../../../components/sheets/SearchableOptionSheet';
import { guessCategory } from '../../../core/import/spreadsheet/guessCategory';
import { listTypeNames, type TypeName } from '../../../core/import/spreadsheet/mapping';
import { CATEGORY_IDS, type CategoryId } from '../../../core/records/categories';
import { getTemplate } from '../../../core/records/templates';
import { formatCount } from '../../../core/text/formatCount';
import type { MappingSectionProps } from './ColumnsSection';

/** A column with more different values than this is hardly a list of types. */
const MAX_LISTED_TYPE_COUNT = 40;

const CATEGORY_OPTIONS = CATEGORY_IDS.map((category) => ({
  value: category,
  label: getTemplate(category).singularName,
  leading: <CategoryIcon category={category} />,
}));

export function CategoriesSection({ table, mapping, onChange }: MappingSectionProps): ReactNode {
  const { targets, categoriesByType, defaultCategory } = mapping;
  const [isOpen, setIsOpen] = useState(false);
  /** Null selects the default category. */
  const [selectedType, setSelectedType] = useState<TypeName | null>(null);
  const typeNames = useMemo(
    () => listTypeNames(table, targets).slice(0, MAX_LISTED_TYPE_COUNT),
    [table, targets],
  );

  function findCategory({ key, name, firstTitle }: TypeName): CategoryId | undefined {
    return categoriesByType.get(key) ?? guessCategory(name, firstTitle);
  }

  function selectCategory(category: CategoryId): void {
    if (!selectedType) return onChange({ ...mapping, defaultCategory: category });
    onChange({
      ...mapping,
      categoriesByType: new Map(categoriesByType).set(selectedType.key, category),
    });
  }

  function renderType(type: TypeName | null): ReactNode {
    const category = type ? findCategory(type) : defaultCategory;
    return (
      <Row
        key={type?.key ?? ''}
        leading={
          category ? (
            <CategoryIcon category={category} />
          ) : (
            <StatusIcon icon={CircleQuestionMark} tone="warning" size={36} />
          )
        }
        title={type ? `“${type.name}”` : 'Anything else'}
        subtitle={category ? getTemplate(category).pluralName : 'Choose a category'}
        trailingSubtext={type ? formatCount(type.rowCount, 'row') : undefined}
        maxLineCount={2}
        hasChevron
        onPress={() => {
          setSelectedType(type);
          setIsOpen(true);
        }}
      />
    );
  }

  return (
    <>
      <Section
        label="Where the rows go"
        footer="A row without a known type is sorted by its name, so “Car loan” goes to Loans."
      >
        {[...typeNames, null].map(renderType)}
      </Section>
      <SearchableOptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={selectedType ? `Category for “${selectedType.name}”` : 'Category for anything else'}
        searchLabel="Search categories"
        options={CATEGORY_OPTIONS}
        selectedValue={selectedType ? (findCategory(selectedType) ?? null) : defaultCategory}
        onSelect={selectCategory}
      />
    </>
  );
}
