import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';

import { CategoryIcon } from '../../components/CategoryIcon';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import type { CategoryId } from '../../core/records/categories';
import { useAppNavigation } from '../../state/navigation';
import { usePermission } from '../../state/vaultHooks';

const SUGGESTIONS: { category: CategoryId; title: string }[] = [
  { category: 'bankAccount', title: 'A bank account' },
  { category: 'lifeInsurance', title: 'Life insurance' },
  { category: 'idCard', title: 'A passport or ID' },
];

export function FirstRecordPrompt(): ReactNode {
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');
  if (!canEdit) {
    return (
      <EmptyState
        title="No records yet"
        message="Records can’t be added from here. Any that are added to this profile will show up."
      />
    );
  }
  return (
    <>
      <EmptyState
        title="Your vault is ready"
        message="Start with the account your family would need first."
        action={{ label: 'Add first record', onPress: () => navigation.navigate('NewRecord') }}
      />
      <Section label="Good places to start">
        {SUGGESTIONS.map(({ category, title }) => (
          <Row
            key={category}
            leading={<CategoryIcon category={category} />}
            title={title}
            hasChevron
            onPress={() => navigation.navigate('RecordEditor', { category })}
          />
        ))}
        <Row
          leading={<IconTile icon={FileUp} />}
          title="Import a spreadsheet"
          hasChevron
          onPress={() => navigation.navigate('Import')}
        />
      </Section>
    </>
  );
}
