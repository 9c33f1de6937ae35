import type { ReactNode } from 'react';

import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ToggleRow } from '../../components/ToggleRow';
import { getOwnerProfile, type Permission, type Profile } from '../../core/profiles/profile';
import { useSession } from '../../state/hooks';

const PERMISSIONS: { permission: Permission; title: string; subtitle: string }[] = [
  { permission: 'canEdit', title: 'Edit records', subtitle: 'Add, change and delete their own' },
  { permission: 'canShare', title: 'Share records', subtitle: 'By QR code or encrypted file' },
  {
    permission: 'canExport',
    title: 'Export records',
    subtitle: 'As unencrypted files and reports',
  },
];

interface PermissionSectionProps {
  profile: Profile;
  onChange: (permission: Permission, isAllowed: boolean) => unknown;
}

export function PermissionSection({ profile, onChange }: PermissionSectionProps): ReactNode {
  const { vault, isOwner } = useSession();
  if (!isOwner) {
    return (
      <Section label="Permissions" footer={`Only ${getOwnerProfile(vault).name} can change these.`}>
        {PERMISSIONS.map(({ permission, title }) => (
          <Row
            key={permission}
            title={title}
            trailingSubtext={profile[permission] ? 'Allowed' : 'Not allowed'}
          />
        ))}
      </Section>
    );
  }
  return (
    <Section label="Permissions">
      {PERMISSIONS.map(({ permission, ...labels }) => (
        <ToggleRow
          key={permission}
          {...labels}
          isOn={profile[permission]}
          isDisabled={vault.isReadOnly}
          onChange={(isAllowed) => onChange(permission, isAllowed)}
        />
      ))}
    </Section>
  );
}
