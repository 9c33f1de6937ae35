import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { CategoryIcon } from '../../components/CategoryIcon';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { Row } from '../../components/Row';
import { FormScreen } from '../../components/screens/FormScreen';
import { Section } from '../../components/Section';
import { getTemplate } from '../../core/records/templates';
import { useAppNavigation } from '../../state/navigation';
import { usePermission } from '../../state/vaultHooks';
import { CATEGORY_EXAMPLES } from './categoryExamples';
import { EditingDenied } from './EditingDenied';
import { searchCategories } from './searchCategories';

export function NewRecordScreen(): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  const [query, setQuery] = useState('');
  const groups = searchCategories(query);

  if (!canEdit) return <EditingDenied title="New record" />;
  return (
    <FormScreen title="New record" onClose={() => navigation.goBack()}>
      <SearchField label="Search categories" value={query} onChangeText={setQuery} />
      {groups.map(({ name, categories }) => (
        <Section key={name} label={name}>
          {categories.map((category) => (
            <Row
              key={category}
              leading={<CategoryIcon category={category} />}
              title={getTemplate(category).singularName}
              aria-label={getTemplate(category).singularName}
              subtitle={CATEGORY_EXAMPLES[category]}
              hasChevron
              onPress={() => navigation.replace('RecordEditor', { category })}
            />
          ))}
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No category matches"
          message="Choose the closest one. You can add your own fields to any record."
          action={{ label: 'Show all categories', onPress: () => setQuery('') }}
        />
      )}
    </FormScreen>
  );
}
