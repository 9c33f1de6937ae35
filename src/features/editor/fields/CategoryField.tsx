import { useState, type ReactNode } from 'react';

import { CategoryIcon } from '../../../components/CategoryIcon';
import { PickerField } from '../../../components/fields/PickerField';
import { SearchableOptionSheet } from '../../../components/sheets/SearchableOptionSheet';
import { useToast } from '../../../components/toast/useToast';
import { createId } from '../../../core/crypto/identifiers';
import { CATEGORY_IDS, type CategoryId } from '../../../core/records/categories';
import { changeCategory } from '../../../core/records/changeCategory';
import { getTemplate } from '../../../core/records/templates';
import { formatCount } from '../../../core/text/formatCount';
import { useServices } from '../../../state/hooks';
import type { RecordForm } from '../form/useRecordForm';

const CATEGORY_OPTIONS = CATEGORY_IDS.map((category) => ({
  value: category,
  label: getTemplate(category).singularName,
  leading: <CategoryIcon category={category} />,
}));

export function CategoryField({ form }: { form: RecordForm }): ReactNode {
  const { crypto } = useServices();
  const { showToast } = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const { values } = form;

  function selectCategory(category: CategoryId): void {
    const changed = changeCategory(values, category, () => createId(crypto));
    form.finishTyping();
    form.setValues(changed);
    const movedCount = changed.customFields.length - values.customFields.length;
    if (movedCount > 0) {
      showToast({ message: `${formatCount(movedCount, 'field')} moved to Your fields` });
    }
  }

  return (
    <>
      <PickerField
        label="Category"
        valueLabel={getTemplate(values.category).singularName}
        trailing={<CategoryIcon category={values.category} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <SearchableOptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Category"
        searchLabel="Search categories"
        options={CATEGORY_OPTIONS}
        selectedValue={values.category}
        onSelect={selectCategory}
      />
    </>
  );
}
