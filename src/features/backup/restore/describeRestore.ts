import type { RestorePlan } from '../../../core/backup/restore/prepareRestore';
import { listSummaries } from '../../../core/records/readRecords';
import { listPeerDevices } from '../../../core/sync/devices';
import { formatCount } from '../../../core/text/formatCount';

export interface ReplacementDescription {
  title: string;
  consequence: string;
  /** Something that is on the device now will be in no backup afterwards. */
  losesData: boolean;
}

/** Null when the device holds no vault. */
export function describeReplacement(plan: RestorePlan): ReplacementDescription | null {
  const { liveVault, keepsLiveVault, isSameVault, session } = plan;
  if (liveVault.state !== 'readable') {
    if (liveVault.state === 'absent') return null;
    return {
      title: 'A vault that can’t be read',
      consequence: 'It is deleted. Its backups stay on this device.',
      losesData: true,
    };
  }
  // Without its keys, a vault's Trash cannot be told from its other records.
  const records = session
    ? formatCount(listSummaries(session, 'family').length, 'record')
    : `${formatCount(liveVault.storedRecordCount, 'record')} counting Trash`;
  const title = `${isSameVault ? 'This vault as it is now' : 'A different vault'}, with ${records}`;
  if (keepsLiveVault) {
    return { title, consequence: 'It is kept as a backup, so you can go back.', losesData: false };
  }
  if (liveVault.unsavedChangeCount === 0) {
    const consequence = `Its backups stay on this device, and open with kit ${liveVault.recoverySlot.kitId}.`;
    return { title, consequence, losesData: false };
  }
  const changes = formatCount(liveVault.unsavedChangeCount, 'change');
  return {
    title,
    consequence: `Its backups lack ${changes}, which will be lost. To avoid that, unlock it first and restore from there.`,
    losesData: true,
  };
}

export function listRestoreWarnings(plan: RestorePlan): string[] {
  const { backup, summary, replacingKitId, session, isSameVault } = plan;
  const isPairedNow = isSameVault && !!session && listPeerDevices(session.vault).length > 0;
  const missingCount = backup.header.missingAttachmentIds.length;
  const warnings = [
    replacingKitId &&
      `This code was replaced by kit ${replacingKitId}, so the restored vault gets a new Emergency Kit. To keep kit ${replacingKitId}, go back and enter its code.`,
    summary.unreadableCount > 0 &&
      `${formatCount(summary.unreadableCount, 'record was', 'records were')} already damaged when this backup was made.`,
    missingCount > 0 &&
      `${formatCount(missingCount, 'attachment wasn’t', 'attachments weren’t')} on the device that made this backup.`,
    (summary.hasPairedDevices || isPairedNow) &&
      'You’ll need to pair your devices again. They will then bring back newer changes, deletions included.',
  ];
  return warnings.filter((warning) => typeof warning === 'string');
}
