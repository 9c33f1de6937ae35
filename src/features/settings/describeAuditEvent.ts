import type { AuditEvent, AuditEventType } from '../../core/audit/auditLog';
import { findProfileName } from '../../core/profiles/profile';
import type { Session } from '../../core/profiles/session';
import { findDevice } from '../../core/sync/devices';

export type AuditTopic = 'vault' | 'backup' | 'profile' | 'device' | 'share' | 'file';

interface SubjectNames {
  /** "Anya’s profile", or "A profile" when the session may not see the name. */
  profile: string;
  device: string;
  kit: string;
}

const EVENT_DESCRIPTIONS: Record<AuditEventType, [AuditTopic, (subject: SubjectNames) => string]> =
  {
    vaultCreated: ['vault', () => 'Vault created'],
    vaultRecovered: ['vault', () => 'Vault opened with the recovery code'],
    vaultRestored: ['backup', () => 'Vault restored from a backup'],
    pinChanged: ['vault', () => 'Vault PIN changed'],
    kitConfirmed: ['vault', ({ kit }) => `${kit} confirmed`],
    kitReplaced: ['vault', ({ kit }) => `${kit} replaced the old one`],
    recoveryTested: ['backup', () => 'Recovery code tested on a backup'],
    backupCreated: ['backup', () => 'Backup made'],
    backupShared: ['backup', () => 'Backup copied out of the app'],
    profileCreated: ['profile', ({ profile }) => `${profile} added`],
    profilePinChanged: ['profile', ({ profile }) => `${profile} PIN changed`],
    profilePinRemoved: ['profile', ({ profile }) => `${profile} PIN removed`],
    profilePermissionsChanged: ['profile', ({ profile }) => `${profile} permissions changed`],
    profileDeleted: ['profile', ({ profile }) => `${profile} deleted`],
    devicePaired: ['device', ({ device }) => `${device} paired`],
    deviceRemoved: ['device', ({ device }) => `${device} removed`],
    shareCreated: ['share', () => 'Records shared'],
    shareRevoked: ['share', () => 'Share revoked'],
    shareReceived: ['share', () => 'Shared records received'],
    recordsImported: ['file', () => 'Records imported'],
    csvExported: ['file', () => 'CSV file exported'],
    reportExported: ['file', () => 'Report exported'],
    attachmentExported: ['file', () => 'Attached file exported'],
  };

/** For a type that a paired device on a newer version wrote. */
const UNKNOWN_EVENT_DESCRIPTION: (typeof EVENT_DESCRIPTIONS)[AuditEventType] = [
  'vault',
  () => 'Other activity',
];

function findVisibleName(session: Session, profileId: string | undefined): string | undefined {
  const isVisible = profileId && (session.isOwner || profileId === session.profileId);
  return isVisible ? findProfileName(session.vault, profileId) : undefined;
}

/** `origin` names the profile that was open and, if it is another, the device. */
export function describeAuditEvent(
  session: Session,
  { type, subjectId, profileId, deviceId }: AuditEvent,
): { topic: AuditTopic; title: string; origin: string } {
  const { vault } = session;
  const [topic, getTitle] = EVENT_DESCRIPTIONS[type] ?? UNKNOWN_EVENT_DESCRIPTION;
  const profileName = findVisibleName(session, subjectId);
  const title = getTitle({
    profile: profileName ? `${profileName}’s profile` : 'A profile',
    device: findDevice(vault, subjectId ?? '')?.name ?? 'A device',
    kit: subjectId ? `Emergency Kit ${subjectId}` : 'Emergency Kit',
  });
  const deviceName = deviceId === vault.deviceId ? undefined : findDevice(vault, deviceId)?.name;
  const origin = [findVisibleName(session, profileId), deviceName].filter(Boolean).join(' · ');
  return { topic, title, origin };
}
