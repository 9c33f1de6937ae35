import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryIcon } from '../../components/CategoryIcon';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { Row } from '../../components/Row';
import { useHasColumns } from '../../components/screens/Columns';
import { FormScreen } from '../../components/screens/FormScreen';
import { Section } from '../../components/Section';
import { getTemplate } from '../../core/records/templates';
import { useAppNavigation } from '../../state/navigation';
import { usePermission } from '../../state/vaultHooks';
import { createStyles } from '../../theme/createStyles';
import { CATEGORY_EXAMPLES } from './categoryExamples';
import { EditingDenied } from './EditingDenied';
import { searchCategories, type CategoryGroup } from './searchCategories';

export function NewRecordScreen(): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const hasColumns = useHasColumns();
  const canEdit = usePermission('canEdit');
  const [query, setQuery] = useState('');
  const groups = searchCategories(query);
  const splitIndex = Math.ceil(groups.length / 2);
  const hasTwoColumns = hasColumns && groups.length > 1;
  const columns = hasTwoColumns
    ? [groups.slice(0, splitIndex), groups.slice(splitIndex)]
    : [groups];

  const renderGroup = ({ name, categories }: CategoryGroup): ReactNode => (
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
  );

  if (!canEdit) return <EditingDenied title="New record" />;
  return (
    <FormScreen title="New record" onClose={() => navigation.goBack()}>
      <SearchField label="Search categories" value={query} onChangeText={setQuery} />
      {groups.length > 0 && (
        <View style={styles.columns}>
          {columns.map((columnGroups, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {columnGroups.map(renderGroup)}
            </View>
          ))}
        </View>
      )}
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

const useStyles = createStyles(({ sizes }) => ({
  columns: { flexDirection: 'row', gap: sizes.cardGap },
  column: { flex: 1, gap: sizes.cardGap },
}));
