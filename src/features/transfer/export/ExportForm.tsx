import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { describeError } from '../../../components/describeError';
import { IconTile } from '../../../components/IconTile';
import { ProgressRow } from '../../../components/ProgressRow';
import { DetailScreen } from '../../../components/screens/DetailScreen';
import { Section } from '../../../components/Section';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { ToggleRow } from '../../../components/ToggleRow';
import { exportCsv } from '../../../core/export/exportCsv';
import { exportReport, MAX_LISTED_RECORD_COUNT } from '../../../core/export/exportReport';
import type { ExportResult } from '../../../core/export/exportSource';
import type { RecordScope } from '../../../core/records/readRecords';
import { formatCount } from '../../../core/text/formatCount';
import { authenticateUser } from '../../../state/authentication';
import { useAppDispatch, useSession } from '../../../state/hooks';
import { useAppNavigation } from '../../../state/navigation';
import { useSummaries } from '../../../state/vaultHooks';
import { renderFullReport } from '../report/renderFullReport';
import { REPORT_PARTS, type ReportPart } from '../report/reportParts';
import { useTask, type StageStarter } from '../useTask';
import { FORMAT_TEXTS, type ExportFormat } from './formatTexts';
import { ReportPartsSection } from './ReportPartsSection';
import { ScopeSection } from './ScopeSection';

/** The share sheet does not say whether the user saved or sent the file. */
function ResultBanner({ recordCount, unreadableCount }: ExportResult): ReactNode {
  if (unreadableCount > 0) {
    const title = `${formatCount(unreadableCount, 'damaged record is', 'damaged records are')} not in the file.`;
    return <Banner tone="warning" title={title} message="Review them in the Records tab." />;
  }
  return (
    <Banner
      tone="success"
      title={`${formatCount(recordCount, 'record')} exported.`}
      message="If you saved a copy, delete it when you no longer need it."
    />
  );
}

export function ExportForm({ format }: { format: ExportFormat }): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const session = useSession();
  const { progress, error, runTask } = useTask();
  const [scope, setScope] = useState<RecordScope>('profile');
  const [parts, setParts] = useState<readonly ReportPart[]>(REPORT_PARTS);
  const [isSecretsSwitchOn, setIsSecretsSwitchOn] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [result, setResult] = useState<ExportResult | null>(null);
  const recordCount = useSummaries(scope).length;

  const texts = FORMAT_TEXTS[format];
  const canHoldSecrets = parts.includes('records');
  const includesSecrets = isSecretsSwitchOn && canHoldSecrets;
  const listsRecords = parts.some((part) => part !== 'netWorth');
  const isReportTooLong = format === 'pdf' && listsRecords && recordCount > MAX_LISTED_RECORD_COUNT;

  async function exportFile(startStage: StageStarter): Promise<void> {
    setIsConfirming(false);
    setResult(null);
    if (!(await dispatch(authenticateUser('export your records')))) return;
    const onProgress = await startStage(texts.progress);
    const options = { scope, includesSecrets, listsRecords };
    setResult(
      format === 'csv'
        ? await exportCsv(session, options, onProgress)
        : await exportReport(session, options, (data) => renderFullReport(data, parts, onProgress)),
    );
  }

  const footer = progress ? (
    <Card>
      <ProgressRow {...progress} />
    </Card>
  ) : (
    <>
      {error ? <Banner tone="danger" message={describeError(error)} /> : null}
      {result && <ResultBanner {...result} />}
      {isReportTooLong && (
        <Banner
          tone="warning"
          title={`A report can list up to ${formatCount(MAX_LISTED_RECORD_COUNT, 'record')}.`}
          message={`This one has ${formatCount(recordCount, 'record')}. Tick only Net worth, or export a CSV, which has no limit.`}
        />
      )}
      <Button
        label={texts.action}
        icon={Share}
        isDisabled={recordCount === 0 || parts.length === 0 || isReportTooLong}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <DetailScreen
      title={texts.title}
      subtitle={texts.subtitle}
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScopeSection scope={scope} onChange={setScope} />
      {format === 'pdf' && <ReportPartsSection parts={parts} onChange={setParts} />}
      {canHoldSecrets && (
        <Section label="Secrets" footer={texts.footer}>
          <ToggleRow
            leading={<IconTile icon={KeyRound} accent="gray" />}
            title="Include secrets"
            subtitle="Passwords, PINs, account numbers and two-factor keys"
            isOn={isSecretsSwitchOn}
            onChange={setIsSecretsSwitchOn}
          />
        </Section>
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Export without encryption?"
        message={`This file is plain text. Anyone who gets it can read ${includesSecrets ? 'everything in it, including your passwords, account numbers and two-factor keys' : 'the names, amounts and notes in it'}.`}
        confirmLabel={includesSecrets ? 'Export with secrets' : 'Export unencrypted'}
        isDestructive={includesSecrets}
        onConfirm={() => runTask(exportFile)}
      />
    </DetailScreen>
  );
}
