import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { useLocale } from '../../components/componentContext';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { MAX_LOCAL_BACKUP_COUNT } from '../../core/backup/createLocalBackup';
import type { BackupKind, LocalBackup } from '../../core/backup/localBackups';
import { formatFileSize } from '../../core/text/formatFileSize';
import { useNow } from '../../state/useNow';
import { formatBackupTime } from './describeBackups';

const KIND_LABELS: Record<BackupKind, string> = {
  automatic: 'Automatic',
  manual: 'Manual',
  kept: 'Before a restore',
};

interface BackupSectionsProps {
  backups: readonly LocalBackup[];
  /** The vault whose backups come first. */
  vaultId: string | undefined;
  onSelect: (backup: LocalBackup) => unknown;
  isDisabled?: boolean;
}

function BackupRow({
  backup,
  onSelect,
  isDisabled,
}: { backup: LocalBackup } & Pick<BackupSectionsProps, 'onSelect' | 'isDisabled'>): ReactNode {
  const locale = useLocale();
  const nowMs = useNow();
  const { header, kind, size } = backup;
  return (
    <Row
      hasChevron
      title={header ? formatBackupTime(header.createdAt, nowMs, locale) : 'Unreadable backup'}
      subtitle={KIND_LABELS[kind] + (header ? ` · Kit ${header.recoverySlot.kitId}` : '')}
      trailingSubtext={header ? formatFileSize(size) : undefined}
      trailing={header ? undefined : <Badge label="Can’t open" tone="danger" />}
      isDisabled={isDisabled}
      onPress={() => onSelect(backup)}
    />
  );
}

/** The in-app backups: the vault's own, those kept from a restore, and other vaults'. */
export function BackupSections({ backups, vaultId, ...rowProps }: BackupSectionsProps): ReactNode {
  const ownBackups = backups.filter((backup) => backup.vaultId === vaultId);
  const sections = [
    {
      label: 'On this device',
      footer: `Kinfolio keeps the newest ${MAX_LOCAL_BACKUP_COUNT}. Deleting the app deletes them too.`,
      items: ownBackups.filter(({ kind }) => kind !== 'kept'),
    },
    {
      label: 'Kept from a restore',
      footer: 'The vault as it was before a restore. These stay until you delete them.',
      items: ownBackups.filter(({ kind }) => kind === 'kept'),
    },
    {
      label: 'Other vaults',
      footer: 'From another vault that was on this device. Each opens with its own recovery code.',
      items: backups.filter((backup) => backup.vaultId !== vaultId),
    },
  ];
  return sections
    .filter(({ items }) => items.length > 0)
    .map(({ label, footer, items }) => (
      <Section key={label} label={label} footer={footer}>
        {items.map((backup) => (
          <BackupRow key={backup.path} backup={backup} {...rowProps} />
        ))}
      </Section>
    ));
}
