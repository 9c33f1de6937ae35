import { useState, type ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { describeError } from '../../components/describeError';
import { PinAttemptNotice } from '../../components/PinAttemptNotice';
import { PinPad } from '../../components/PinPad';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { MAX_PROFILE_PIN_ATTEMPTS, type ProfilePinFailure } from '../../core/profiles/openProfile';
import type { Profile } from '../../core/profiles/profile';
import { useLayout } from '../../theme/useLayout';
import { PinResetHelp } from './PinResetHelp';
import { useProfileAttemptCount } from './useProfileAttemptCount';

interface ProfilePinPromptProps {
  profile: Profile;
  title: string;
  message?: string;
  /** Replaces the count of wrong tries while a correct PIN opens the profile. */
  progress?: ReactNode;
  onBack: () => void;
  /** Resolves null when `pin` is correct. */
  submitPin: (pin: string) => Promise<ProfilePinFailure | null>;
}

function describeRemainingAttempts(remainingCount: number): string {
  return remainingCount === 1
    ? 'One more wrong PIN blocks this profile.'
    : 'Use this profile’s own PIN, not the vault’s.';
}

/** It has no biometric key, because biometrics identify a device's users and not one person. */
export function ProfilePinPrompt(props: ProfilePinPromptProps): ReactNode {
  const { profile, title, message, progress, onBack, submitPin } = props;
  const { isTextCramped } = useLayout();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const storedCount = useProfileAttemptCount(profile.id);
  const [latestCount, setLatestCount] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const failedAttemptCount = latestCount ?? storedCount;

  async function runAttempt(pin: string): Promise<boolean> {
    setErrorMessage(null);
    try {
      const failure = await submitPin(pin);
      if (!failure) return true;
      const isBlocked = failure.status === 'blocked';
      setLatestCount(isBlocked ? MAX_PROFILE_PIN_ATTEMPTS : failure.failedAttemptCount);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
    return false;
  }

  if (failedAttemptCount >= MAX_PROFILE_PIN_ATTEMPTS) {
    return <PinResetHelp profile={profile} isBlocked onBack={onBack} />;
  }
  if (isHelpOpen) return <PinResetHelp profile={profile} onBack={() => setIsHelpOpen(false)} />;
  return (
    <FlowScreen
      isCentered
      onBack={onBack}
      picture={
        isTextCramped ? null : <Avatar name={profile.name} color={profile.color} size={56} />
      }
      title={title}
      message={message}
    >
      <PinPad onComplete={runAttempt}>
        {progress || (
          <PinAttemptNotice
            failedAttemptCount={failedAttemptCount}
            maxAttemptCount={MAX_PROFILE_PIN_ATTEMPTS}
            describeRemainingAttempts={describeRemainingAttempts}
            errorMessage={errorMessage}
          />
        )}
      </PinPad>
      <Button label="Forgot this PIN?" variant="text" onPress={() => setIsHelpOpen(true)} />
    </FlowScreen>
  );
}
