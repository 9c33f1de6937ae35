import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import { BenefitList } from '../../components/BenefitList';
import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useOpenProfile } from '../../state/vaultHooks';
import { NewProfilePinFlow } from './NewProfilePinFlow';

const OWNER_PIN_REASONS = [
  {
    icon: Users,
    accent: 'indigo',
    title: 'Your profile opens every other',
    subtitle: 'It can change their PINs and permissions too.',
  },
  {
    icon: KeyRound,
    accent: 'gold',
    title: 'The vault’s PIN isn’t enough',
    subtitle: 'Everyone who uses this device knows it.',
  },
] as const;

interface OwnerPinGuideProps {
  /** Completes "Protect your profile before you …". */
  goal: string;
  onBack: () => void;
  onDone: () => unknown;
}

/** Leads the owner to set their own PIN, which other PINs and all restrictions depend on. */
export function OwnerPinGuide({ goal, onBack, onDone }: OwnerPinGuideProps): ReactNode {
  const owner = useOpenProfile();
  const [isChoosing, setIsChoosing] = useState(false);
  if (isChoosing) {
    return (
      <NewProfilePinFlow profile={owner} onBack={() => setIsChoosing(false)} onDone={onDone} />
    );
  }
  return (
    <FlowScreen
      onBack={onBack}
      status={{ icon: ShieldCheck, tone: 'brand' }}
      title="Your own PIN comes first"
      message={`Protect your profile before you ${goal}.`}
      footer={
        <>
          <Button label="Set my PIN" onPress={() => setIsChoosing(true)} />
          <Button label="Not now" variant="text" onPress={onBack} />
        </>
      }
    >
      <BenefitList benefits={OWNER_PIN_REASONS} />
    </FlowScreen>
  );
}
