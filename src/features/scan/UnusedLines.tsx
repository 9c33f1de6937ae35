import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { RecordValues } from '../../core/records/record';
import { isFieldOffered } from '../../core/records/templates';
import type { FieldDefinition } from '../../core/records/templates/types';
import { listScanFields } from '../../core/scan/scanFields';

const PAGE_SIZE = 30;

interface UnusedLinesProps {
  lines: string[];
  values: RecordValues;
  onAssign: (line: string, field: FieldDefinition) => void;
}

/** The recognised lines that filled no field, each of which the user can put into one. */
export function UnusedLines({ lines, values, onAssign }: UnusedLinesProps): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [chosenLine, setChosenLine] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (lines.length === 0) return null;
  const fields = listScanFields(values.category).filter(
    (field) => field.type !== 'choice' && isFieldOffered(field, values.country),
  );

  function chooseLine(line: string): void {
    setChosenLine(line);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Section label="Tap a line to put it in a field">
        {lines.slice(0, visibleCount).map((line) => (
          <Row
            key={line}
            title={line}
            maxLineCount={2}
            trailing={<Icon icon={Plus} size={18} color="textMuted" />}
            onPress={() => chooseLine(line)}
          />
        ))}
        {lines.length > visibleCount && (
          <Row
            title="Show more lines"
            titleColor="brand"
            isTitleStrong
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Section>
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Which field is this?"
        message={chosenLine}
        options={fields.map(({ key, label }) => ({ value: key, label }))}
        onSelect={(key) => {
          const field = fields.find((candidate) => candidate.key === key);
          if (field) onAssign(chosenLine, field);
        }}
      />
    </>
  );
}
