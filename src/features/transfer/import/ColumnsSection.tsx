import { useMemo, useState, type ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SearchableOptionSheet } from '../../../components/sheets/SearchableOptionSheet';
import { isUniqueTarget } from '../../../core/import/spreadsheet/columnTargets';
import {
  isSecretColumn,
  listSampleValues,
  setColumnTarget,
  type SpreadsheetMapping,
} from '../../../core/import/spreadsheet/mapping';
import type { CsvTable } from '../../../core/import/types';
import { useLayout } from '../../../theme/useLayout';
import { TARGET_LABELS, TARGET_OPTIONS } from './columnOptions';

const MAX_SAMPLE_LENGTH = 40;

export interface MappingSectionProps {
  table: CsvTable;
  mapping: SpreadsheetMapping;
  onChange: (mapping: SpreadsheetMapping) => void;
}

function formatSamples(samples: readonly string[]): string {
  return samples.map((text) => text.slice(0, MAX_SAMPLE_LENGTH).replace(/\s+/g, ' ')).join(' · ');
}

export function ColumnsSection({ table, mapping, onChange }: MappingSectionProps): ReactNode {
  const { isLargeText } = useLayout();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const filledColumns = useMemo(
    () =>
      table.headers
        .map((header, index) => ({ header, index, samples: listSampleValues(table, index) }))
        .filter(({ samples }) => samples.length > 0),
    [table],
  );

  function renderColumn({ header, index, samples }: (typeof filledColumns)[number]): ReactNode {
    const target = mapping.targets[index] ?? 'ignored';
    const label = TARGET_LABELS[target];
    const sampleText = isSecretColumn(header, target) ? '••••••••' : formatSamples(samples);
    const badge = <Badge label={label} tone={isUniqueTarget(target) ? 'brand' : 'neutral'} />;
    return (
      <Row
        key={index}
        aria-label={`Column ${header}: ${label}`}
        title={header}
        titleColor={target === 'ignored' ? 'textMuted' : 'text'}
        subtitle={sampleText}
        maxLineCount={1}
        trailing={!isLargeText && badge}
        hasChevron
        onPress={() => {
          setSelectedIndex(index);
          setIsOpen(true);
        }}
      >
        {isLargeText && badge}
      </Row>
    );
  }

  return (
    <>
      <Section label="What each column holds">{filledColumns.map(renderColumn)}</Section>
      <SearchableOptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`What is in “${table.headers[selectedIndex]}”?`}
        searchLabel="Search fields"
        options={TARGET_OPTIONS}
        selectedValue={mapping.targets[selectedIndex] ?? null}
        onSelect={(target) => onChange(setColumnTarget(mapping, selectedIndex, target))}
      />
    </>
  );
}
