import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { CurrencyField } from '../../../components/fields/CurrencyField';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { Section } from '../../../components/Section';
import { AMOUNT_TARGETS } from '../../../core/import/spreadsheet/mapping';
import { formatCount } from '../../../core/text/formatCount';
import { CategoriesSection } from './CategoriesSection';
import { ColumnsSection, type MappingSectionProps } from './ColumnsSection';
import { FormatQuestions } from './FormatQuestions';
import { StepFooter } from './StepFooter';
import type { ImportFlow, StepOf } from './useImportFlow';

export function MappingStep({
  flow,
  step,
}: {
  flow: ImportFlow;
  step: StepOf<'mapping'>;
}): ReactNode {
  const { file, mapping } = step;
  const sectionProps: MappingSectionProps = {
    table: file.table,
    mapping,
    onChange: (changedMapping) => flow.changeMapping(step, changedMapping),
  };

  return (
    <DetailScreen
      title="Match columns"
      subtitle={`${file.name} · ${formatCount(file.table.rows.length, 'row')}`}
      backLabel="Import"
      onBack={flow.goToPreviousStep}
      footer={
        <StepFooter flow={flow}>
          <Button label="Review records" onPress={() => flow.reviewMapping(step)} />
        </StepFooter>
      }
    >
      <FormatQuestions {...sectionProps} />
      <ColumnsSection {...sectionProps} />
      <CategoriesSection {...sectionProps} />
      {mapping.targets.some((target) => AMOUNT_TARGETS.includes(target)) && (
        <Section label="Amounts without a currency">
          <CurrencyField
            value={mapping.defaultCurrency}
            onChange={(defaultCurrency) => sectionProps.onChange({ ...mapping, defaultCurrency })}
          />
        </Section>
      )}
    </DetailScreen>
  );
}
