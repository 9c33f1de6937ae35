import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ColorPicker } from '../../components/ColorPicker';
import { describeError } from '../../components/describeError';
import { CurrencyField } from '../../components/fields/CurrencyField';
import { TextField } from '../../components/fields/TextField';
import { getOnboardingStep } from '../../components/onboardingSteps';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { Section } from '../../components/Section';
import { isCurrencyCode } from '../../core/money/currencies';
import { MAX_PROFILE_NAME_LENGTH } from '../../core/profiles/manageProfiles';
import type { NewVault } from '../../core/vault/createVault';
import { useServices } from '../../state/hooks';
import { ACCENT_COLORS } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';

export type OwnerDetails = Omit<NewVault, 'pin'>;

interface OwnerStepProps {
  onBack: () => void;
  onSubmit: (owner: OwnerDetails) => Promise<void>;
}

export function OwnerStep({ onBack, onSubmit }: OwnerStepProps): ReactNode {
  const styles = useStyles();
  const deviceCurrency = useServices().device.getInfo().currency ?? '';
  const [ownerName, setOwnerName] = useState('');
  const [ownerColor, setOwnerColor] = useState<string>(ACCENT_COLORS.indigo);
  const [preferredCurrency, setPreferredCurrency] = useState(
    isCurrencyCode(deviceCurrency) ? deviceCurrency : 'USD',
  );
  const [isNameMissing, setIsNameMissing] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitOwner(): Promise<void> {
    if (isSaving) return;
    if (ownerName.trim() === '') return setIsNameMissing(true);
    setIsSaving(true);
    try {
      await onSubmit({ ownerName, ownerColor, preferredCurrency });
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
      footer={<Button label="Continue" isLoading={isSaving} onPress={submitOwner} />}
    >
      <Card isPadded>
        <View style={styles.avatar}>
          <Avatar name={ownerName.trim() || '?'} color={ownerColor} size={72} />
        </View>
        <ColorPicker value={ownerColor} onChange={setOwnerColor} />
      </Card>
      <Section footer="Your net worth is totalled in this currency. Each record keeps its own.">
        <TextField
          label="Your first name"
          value={ownerName}
          error={isNameMissing ? 'Enter a name for your profile.' : undefined}
          maxLength={MAX_PROFILE_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="given-name"
          returnKeyType="done"
          onSubmitEditing={() => void submitOwner()}
          onChangeText={(text) => {
            setOwnerName(text);
            setIsNameMissing(false);
          }}
        />
        <CurrencyField
          label="Preferred currency"
          value={preferredCurrency}
          onChange={setPreferredCurrency}
        />
      </Section>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </FlowScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  avatar: { alignItems: 'center', paddingVertical: spacing.sm },
}));
