import { useState } from 'react';

import { useLocale } from '../../../components/componentContext';
import { useToast } from '../../../components/toast/useToast';
import { convertRowsInBatches, detectSource } from '../../../core/import/convertRows';
import { importRecords, undoImport } from '../../../core/import/importRecords';
import { pickImportFile, type ImportFile } from '../../../core/import/pickImportFile';
import { planImport, type ImportCandidate } from '../../../core/import/planImport';
import { readCsvTableInBatches } from '../../../core/import/readCsvTable';
import { createSpreadsheetConverter } from '../../../core/import/spreadsheet/createSpreadsheetConverter';
import { suggestMapping, type SpreadsheetMapping } from '../../../core/import/spreadsheet/mapping';
import type { CsvTable, RowConverter, SkippedRow } from '../../../core/import/types';
import type { RecordValues } from '../../../core/records/record';
import { formatCount } from '../../../core/text/formatCount';
import { useSession } from '../../../state/hooks';
import { useVaultSettings } from '../../../state/vaultHooks';
import { useTask, type StageStarter, type Task } from '../useTask';

export interface OpenFile extends Omit<ImportFile, 'bytes'> {
  table: CsvTable;
  /** The app that exported the file, or null for a spreadsheet. */
  sourceName: string | null;
}

export interface Preview {
  candidates: ImportCandidate[];
  skippedRows: SkippedRow[];
}

/** `previous` is the step that Back or Undo returns to. */
type ImportStep =
  | { name: 'start' }
  | { name: 'mapping'; previous: ImportStep; file: OpenFile; mapping: SpreadsheetMapping }
  | { name: 'review'; previous: ImportStep; file: OpenFile; preview: Preview }
  | { name: 'done'; previous: ImportStep; file: OpenFile; recordIds: string[] };

export type StepOf<Name> = Extract<ImportStep, { name: Name }>;

export interface ImportFlow extends Pick<Task, 'progress' | 'error'> {
  step: ImportStep;
  chooseFile: () => Promise<void>;
  changeMapping: (from: StepOf<'mapping'>, mapping: SpreadsheetMapping) => void;
  reviewMapping: (from: StepOf<'mapping'>) => Promise<void>;
  addRecords: (from: StepOf<'review'>, records: RecordValues[]) => Promise<void>;
  undoAddition: (from: StepOf<'done'>) => Promise<void>;
  goToPreviousStep: () => void;
}

/** The file's plaintext lives in this state only, so leaving the screen or locking discards it. */
export function useImportFlow(): ImportFlow {
  const session = useSession();
  const locale = useLocale();
  const { preferredCurrency } = useVaultSettings();
  const { showToast } = useToast();
  const { progress, error, runTask, clearError } = useTask();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  async function openReview(
    file: OpenFile,
    convertRow: RowConverter,
    startStage: StageStarter,
  ): Promise<void> {
    const { importedRows, skippedRows } = await convertRowsInBatches(
      file.table,
      convertRow,
      await startStage('Reading rows'),
    );
    const onProgress = await startStage('Looking for duplicates');
    const candidates = await planImport(session, importedRows, onProgress);
    setStep({ name: 'review', previous: step, file, preview: { candidates, skippedRows } });
  }

  async function openFile(startStage: StageStarter): Promise<void> {
    const pickedFile = await pickImportFile(session.vault.services);
    if (!pickedFile) return;
    const { bytes, ...identity } = pickedFile;
    const table = await readCsvTableInBatches(bytes, await startStage('Opening the file'));
    const source = detectSource(table);
    const file = { ...identity, table, sourceName: source?.name ?? null };
    if (source) return openReview(file, source.convertRow, startStage);
    setStep({
      name: 'mapping',
      previous: step,
      file,
      mapping: suggestMapping(table, preferredCurrency),
    });
  }

  function showStep(nextStep: ImportStep): void {
    clearError();
    setStep(nextStep);
  }

  return {
    step,
    progress,
    error,
    chooseFile: () => runTask(openFile),
    changeMapping: (from, mapping) => showStep({ ...from, mapping }),
    reviewMapping: ({ file, mapping }) =>
      runTask(async (startStage) =>
        openReview(file, createSpreadsheetConverter(file.table, mapping, locale), startStage),
      ),
    addRecords: (from, records) =>
      runTask(async (startStage) => {
        const recordIds = await importRecords(session, records, await startStage('Adding records'));
        setStep({ name: 'done', previous: from, file: from.file, recordIds });
      }),
    undoAddition: ({ previous, recordIds }) =>
      runTask(async () => {
        await undoImport(session, recordIds);
        setStep(previous);
        showToast({ message: `${formatCount(recordIds.length, 'record')} moved to Trash` });
      }),
    goToPreviousStep() {
      if (progress === null && step.name !== 'start') showStep(step.previous);
    },
  };
}
