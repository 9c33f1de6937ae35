import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Avatar } from '../../../components/Avatar';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import type { RecordScope } from '../../../core/records/readRecords';
import { formatCount } from '../../../core/text/formatCount';
import { useSession } from '../../../state/hooks';
import { useOpenProfile, useProfiles, useSummaries } from '../../../state/vaultHooks';

interface ScopeSectionProps {
  scope: RecordScope;
  onChange: (scope: RecordScope) => void;
}

export function ScopeSection({ scope, onChange }: ScopeSectionProps): ReactNode {
  const { isOwner } = useSession();
  const profile = useOpenProfile();
  const profileCount = useProfiles().length;
  const familyRecordCount = useSummaries('family').length;
  const profileRow = {
    leading: <Avatar name={profile.name} color={profile.color} size={36} />,
    title: profile.name,
    subtitle: formatCount(useSummaries('profile').length, 'record'),
  };

  if (!isOwner || profileCount === 1) {
    return (
      <Section label="Whose records">
        <Row {...profileRow} />
      </Section>
    );
  }
  return (
    <Section label="Whose records">
      <ChoiceRow
        {...profileRow}
        role="radio"
        isChecked={scope === 'profile'}
        onPress={() => onChange('profile')}
      />
      <ChoiceRow
        leading={<IconTile icon={Users} accent="teal" />}
        title="The whole family"
        subtitle={`${formatCount(familyRecordCount, 'record')} in ${formatCount(profileCount, 'profile')}`}
        role="radio"
        isChecked={scope === 'family'}
        onPress={() => onChange('family')}
      />
    </Section>
  );
}
