import CopyCheck from 'lucide-react-native/icons/copy-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { CardList } from '../../../components/screens/CardList';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { SectionHeader } from '../../../components/Section';
import { StatusHeader } from '../../../components/StatusHeader';
import type { ImportCandidate } from '../../../core/import/planImport';
import type { SkippedRow } from '../../../core/import/types';
import { formatCount } from '../../../core/text/formatCount';
import { DuplicateRow, LeftOutRow, NewRecordRow } from './ReviewRows';
import { StepFooter } from './StepFooter';
import type { ImportFlow, Preview, StepOf } from './useImportFlow';

interface ReviewGroups {
  newRecords: ImportCandidate[];
  duplicates: ImportCandidate[];
  skippedRows: SkippedRow[];
}

const GROUP_NAMES = ['newRecords', 'duplicates', 'skippedRows'] as const;
const GROUP_NOUNS: Record<keyof ReviewGroups, [singular: string, plural: string]> = {
  newRecords: ['new', 'new'],
  duplicates: ['duplicate', 'duplicates'],
  skippedRows: ['left out', 'left out'],
};

/** New records with a notice come first. */
function groupRows({ candidates, skippedRows }: Preview): ReviewGroups {
  const newRecords = candidates.filter(({ duplicate }) => !duplicate);
  return {
    newRecords: [
      ...newRecords.filter(({ notices }) => notices.length > 0),
      ...newRecords.filter(({ notices }) => notices.length === 0),
    ],
    duplicates: candidates.filter(({ duplicate }) => duplicate),
    skippedRows,
  };
}

function describeOmissions(duplicateCount: number, skippedRowCount: number): string {
  const parts = [
    duplicateCount > 0 && `${formatCount(duplicateCount, 'duplicate')} skipped`,
    skippedRowCount > 0 && `${formatCount(skippedRowCount, 'row')} left out`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Every row of the file';
}

export function ReviewStep({
  flow,
  step,
}: {
  flow: ImportFlow;
  step: StepOf<'review'>;
}): ReactNode {
  const { file, preview } = step;
  const groups = useMemo(() => groupRows(preview), [preview]);
  const groupNames = GROUP_NAMES.filter((name) => groups[name].length > 0);
  const [groupName, setGroupName] = useState(groupNames[0] ?? 'newRecords');
  const [excluded, setExcluded] = useState(
    () => new Set(groups.duplicates.filter(({ isSkippedByDefault }) => isSkippedByDefault)),
  );
  const addedCount = preview.candidates.length - excluded.size;
  const addedText = formatCount(addedCount, 'record');
  const hasNotices = Boolean(groups.newRecords[0]?.notices.length);

  function toggleDuplicate(candidate: ImportCandidate): void {
    const toggled = new Set(excluded);
    if (!toggled.delete(candidate)) toggled.add(candidate);
    setExcluded(toggled);
  }

  function addRecords(): Promise<void> {
    const included = preview.candidates.filter((candidate) => !excluded.has(candidate));
    return flow.addRecords(
      step,
      included.map(({ values }) => values),
    );
  }

  function renderRow(row: ImportCandidate | SkippedRow): ReactNode {
    if ('reason' in row) return <LeftOutRow row={row} />;
    if (!row.duplicate) return <NewRecordRow candidate={row} />;
    return (
      <DuplicateRow
        candidate={row}
        isKept={!excluded.has(row)}
        onToggle={() => toggleDuplicate(row)}
      />
    );
  }

  function getSectionLabel(row: ImportCandidate | SkippedRow): string {
    return 'notices' in row && row.notices.length > 0 ? 'Worth a look' : 'Ready';
  }

  return (
    <DetailScreen
      title="Review"
      subtitle={file.sourceName ? `${file.name} · from ${file.sourceName}` : file.name}
      backLabel={file.sourceName ? 'Import' : 'Columns'}
      onBack={flow.goToPreviousStep}
      list={
        <CardList<ImportCandidate | SkippedRow>
          items={groups[groupName]}
          getKey={({ rowNumber }) => String(rowNumber)}
          renderRow={renderRow}
          getSectionLabel={groupName === 'newRecords' && hasNotices ? getSectionLabel : undefined}
        />
      }
      footer={
        <StepFooter flow={flow}>
          {addedCount > 0 ? (
            <Button label={`Add ${addedText}`} onPress={addRecords} />
          ) : (
            <Button label="Go back" variant="tonal" onPress={flow.goToPreviousStep} />
          )}
        </StepFooter>
      }
    >
      <Card>
        <StatusHeader
          icon={addedCount > 0 ? ListChecks : CopyCheck}
          tone={addedCount > 0 ? 'brand' : 'neutral'}
          title={addedCount > 0 ? `${addedText} to add` : 'Nothing new to add'}
          message={describeOmissions(excluded.size, groups.skippedRows.length)}
        />
      </Card>
      {groupNames.length > 1 && (
        <ChipRow isWrapping>
          {groupNames.map((name) => (
            <Chip
              key={name}
              label={formatCount(groups[name].length, ...GROUP_NOUNS[name])}
              isSelected={name === groupName}
              onPress={() => setGroupName(name)}
            />
          ))}
        </ChipRow>
      )}
      {groupName === 'duplicates' && (
        <SectionHeader
          label="Ticked ones are added too"
          action={
            excluded.size === groups.duplicates.length
              ? { label: 'Keep all', onPress: () => setExcluded(new Set()) }
              : { label: 'Skip all', onPress: () => setExcluded(new Set(groups.duplicates)) }
          }
        />
      )}
    </DetailScreen>
  );
}
