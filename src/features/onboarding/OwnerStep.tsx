import { useState, type ReactNode } from 'react';

import { AvatarColorCard } from '../../components/AvatarColorCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { CurrencyField } from '../../components/fields/CurrencyField';
import { TextField } from '../../components/fields/TextField';
import { getOnboardingStep } from '../../components/onboardingSteps';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { Section } from '../../components/Section';
import { tryParse } from '../../core/errors';
import { MAX_PROFILE_NAME_LENGTH, parseProfileName } from '../../core/profiles/manageProfiles';
import type { NewVault } from '../../core/vault/createVault';

export type OwnerDetails = Omit<NewVault, 'pin'>;

interface OwnerStepProps {
  owner: OwnerDetails;
  onChange: (owner: OwnerDetails) => void;
  onBack: () => void;
  onSubmit: () => Promise<void>;
}

export function OwnerStep({ owner, onChange, onBack, onSubmit }: OwnerStepProps): ReactNode {
  const [isNameMissing, setIsNameMissing] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitOwner(): Promise<void> {
    if (isSaving) return;
    if (tryParse(() => parseProfileName(owner.ownerName)) === null) return setIsNameMissing(true);
    setIsSaving(true);
    setErrorMessage(null);
    try {
      await onSubmit();
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsSaving(false);
    }
  }

  return (
    <FlowScreen
      step={getOnboardingStep('profile')}
      onBack={isSaving ? undefined : onBack}
      title="Whose vault is this?"
      message="You are its owner. You can add the rest of the family later."
      footer={
        <>
          {errorMessage && <Banner tone="danger" message={errorMessage} />}
          <Button label="Continue" isLoading={isSaving} onPress={submitOwner} />
        </>
      }
    >
      <AvatarColorCard
        name={owner.ownerName}
        color={owner.ownerColor}
        onChange={(ownerColor) => onChange({ ...owner, ownerColor })}
      />
      <Section footer="Your net worth is totalled in this currency. Each record keeps its own.">
        <TextField
          label="Your first name"
          value={owner.ownerName}
          error={isNameMissing ? 'Enter a name for your profile.' : undefined}
          maxLength={MAX_PROFILE_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => void submitOwner()}
          onChangeText={(ownerName) => {
            onChange({ ...owner, ownerName });
            setIsNameMissing(false);
          }}
        />
        <CurrencyField
          label="Preferred currency"
          value={owner.preferredCurrency}
          onChange={(preferredCurrency) => onChange({ ...owner, preferredCurrency })}
        />
      </Section>
    </FlowScreen>
  );
}
