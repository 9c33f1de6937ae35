import { useState, type ReactNode } from 'react';

import { AvatarColorCard } from '../../components/AvatarColorCard';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { describeError } from '../../components/describeError';
import { TextField } from '../../components/fields/TextField';
import { RELATIONSHIP_LABELS } from '../../components/relationshipLabels';
import { FormScreen } from '../../components/screens/FormScreen';
import { Section } from '../../components/Section';
import { hasErrorCode } from '../../core/errors';
import { MAX_PROFILE_NAME_LENGTH } from '../../core/profiles/manageProfiles';
import type { ProfileValues, Relationship } from '../../core/profiles/profile';
import { areValuesEqual } from '../../core/storage/entity';
import { useAppNavigation } from '../../state/navigation';

export type ProfileDraft = Pick<ProfileValues, 'name' | 'color' | 'relationship'>;

const MEMBER_RELATIONSHIPS: [relationship: Relationship, description?: string][] = [
  ['partner'],
  ['child'],
  ['dependent', 'A parent or someone you care for'],
  ['household', 'Joint things, so they count once'],
];

const NAME_MESSAGES = {
  profileNameMissing: 'Enter a name for this profile.',
  profileNameTaken: 'Another profile has this name. Add an initial or a nickname.',
};

interface ProfileFormProps {
  title: string;
  saveLabel?: string;
  initialDraft: ProfileDraft;
  onSave: (draft: ProfileDraft) => Promise<void>;
  /** Above the fields. */
  notice?: ReactNode;
  /** Below the fields. */
  children?: ReactNode;
}

export function ProfileForm(props: ProfileFormProps): ReactNode {
  const { title, saveLabel, initialDraft, onSave, notice, children } = props;
  const navigation = useAppNavigation();
  const [draft, setDraft] = useState(initialDraft);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>();
  const isNameError = Object.keys(NAME_MESSAGES).some((code) => hasErrorCode(error, code));
  const errorMessage = error ? describeError(error, NAME_MESSAGES) : undefined;

  function changeDraft(changes: Partial<ProfileDraft>): void {
    setDraft({ ...draft, ...changes });
    setError(undefined);
  }

  function selectRelationship(relationship: Relationship): void {
    const needsName = relationship === 'household' && draft.name.trim() === '';
    changeDraft({ relationship, name: needsName ? RELATIONSHIP_LABELS.household : draft.name });
  }

  async function saveDraft(): Promise<void> {
    setIsSaving(true);
    setError(undefined);
    await onSave(draft).catch(setError);
    setIsSaving(false);
  }

  return (
    <FormScreen
      title={title}
      saveLabel={saveLabel}
      hasChanges={!areValuesEqual(draft, initialDraft)}
      isSaving={isSaving}
      error={isNameError ? undefined : errorMessage}
      onClose={navigation.goBack}
      onSave={saveDraft}
    >
      {notice}
      <AvatarColorCard
        name={draft.name}
        color={draft.color}
        onChange={(color) => changeDraft({ color })}
      />
      <Card>
        <TextField
          label="Name"
          value={draft.name}
          error={isNameError ? errorMessage : undefined}
          maxLength={MAX_PROFILE_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(name) => changeDraft({ name })}
        />
      </Card>
      {draft.relationship !== 'owner' && (
        <Section label="Who is it for?">
          {MEMBER_RELATIONSHIPS.map(([relationship, description]) => (
            <ChoiceRow
              key={relationship}
              role="radio"
              title={RELATIONSHIP_LABELS[relationship]}
              subtitle={description}
              isChecked={draft.relationship === relationship}
              onPress={() => selectRelationship(relationship)}
            />
          ))}
        </Section>
      )}
      {children}
    </FormScreen>
  );
}
