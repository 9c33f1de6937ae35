import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { CategoryIcon } from '../../../components/CategoryIcon';
import { Row } from '../../../components/Row';
import { FlowScreen } from '../../../components/screens/FlowScreen';
import { Section } from '../../../components/Section';
import { CATEGORY_IDS } from '../../../core/records/categories';
import { getTemplate } from '../../../core/records/templates';
import { formatCount } from '../../../core/text/formatCount';
import { useAppNavigation } from '../../../state/navigation';
import { useSummaries } from '../../../state/vaultHooks';
import { OriginalFileNotice } from './OriginalFileNotice';
import { StepFooter } from './StepFooter';
import type { ImportFlow, StepOf } from './useImportFlow';

export function DoneStep({ flow, step }: { flow: ImportFlow; step: StepOf<'done'> }): ReactNode {
  const { file, recordIds } = step;
  const navigation = useAppNavigation();
  const summaries = useSummaries();
  const categoryCounts = useMemo(() => {
    const importedIds = new Set(recordIds);
    const imported = summaries.filter(({ id }) => importedIds.has(id));
    return CATEGORY_IDS.map((category) => ({
      category,
      count: imported.filter((summary) => summary.category === category).length,
    })).filter(({ count }) => count > 0);
  }, [summaries, recordIds]);

  return (
    <FlowScreen
      status={{ icon: Check, tone: 'success' }}
      title={`${formatCount(recordIds.length, 'record')} added`}
      footer={
        <StepFooter flow={flow}>
          <Button label="Done" onPress={navigation.goBack} />
          <Button label="Undo import" variant="text" onPress={() => flow.undoAddition(step)} />
        </StepFooter>
      }
    >
      <OriginalFileNotice file={file} />
      {categoryCounts.length > 0 && (
        <Section label="Now in your vault">
          {categoryCounts.map(({ category, count }) => (
            <Row
              key={category}
              leading={<CategoryIcon category={category} />}
              title={getTemplate(category).pluralName}
              trailingSubtext={formatCount(count, 'new', 'new')}
              hasChevron
              onPress={() => navigation.navigate('RecordList', { category })}
            />
          ))}
        </Section>
      )}
    </FlowScreen>
  );
}
