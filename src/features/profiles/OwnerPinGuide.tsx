import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useOpenProfile } from '../../state/vaultHooks';
import { NewProfilePinFlow } from './NewProfilePinFlow';

interface OwnerPinGuideProps {
  /** Completes "Before you …". */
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
      message={`Your profile can open and change every other one. Before you ${goal}, protect it with a PIN of your own.`}
      footer={
        <>
          <Button label="Set my PIN" onPress={() => setIsChoosing(true)} />
          <Button label="Not now" variant="text" onPress={onBack} />
        </>
      }
    />
  );
}
