import Check from 'lucide-react-native/icons/check';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { BenefitList } from '../../components/BenefitList';
import { Button } from '../../components/Button';
import { NewPinFlow } from '../../components/NewPinFlow';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { setProfilePin } from '../../core/profiles/manageProfiles';
import { completePairing } from '../../core/sync/completePairing';
import { findDevice } from '../../core/sync/devices';
import { MAX_DEVICE_NAME_LENGTH } from '../../core/sync/messages';
import { authenticateUser } from '../../state/authentication';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useOpenProfile, useProfiles } from '../../state/vaultHooks';
import { PAIRING_FACTS } from './pairingFacts';
import { PairingFlow, type PairingMode } from './PairingFlow';

type Step =
  | { name: 'introduction' | 'ownerPin' }
  | { name: 'pairing'; mode: PairingMode }
  | { name: 'done'; peerName: string; isSyncComplete: boolean };

function ProfileAccessNotice({ onSetOwnerPin }: { onSetOwnerPin: () => Promise<void> }): ReactNode {
  const { isOwner } = useSession();
  const openProfiles = useProfiles().filter(({ hasPin }) => !hasPin);
  if (!isOwner) {
    return <Banner tone="brand" message="The owner’s profile must be open on the other device." />;
  }
  if (openProfiles.length === 0) return null;
  const isOwnerOpen = openProfiles.some(({ relationship }) => relationship === 'owner');
  const names = openProfiles.map(({ name }) => name).join(', ');
  return (
    <Banner
      tone="warning"
      message={`Profiles without a PIN will open on the new device: ${names}.`}
      action={isOwnerOpen ? { label: 'Set my PIN', onPress: onSetOwnerPin } : undefined}
    />
  );
}

export function PairDeviceScreen(): ReactNode {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const session = useSession();
  const profile = useOpenProfile();
  const [step, setStep] = useState<Step>({ name: 'introduction' });
  const { vault } = session;
  const showIntroduction = (): void => setStep({ name: 'introduction' });

  async function openProtectedStep(nextStep: Step, reason: string): Promise<void> {
    if (await dispatch(authenticateUser(reason))) setStep(nextStep);
  }

  function startPairing(mode: PairingMode): Promise<void> {
    return openProtectedStep({ name: 'pairing', mode }, 'pair a device');
  }

  if (step.name === 'ownerPin') {
    return (
      <NewPinFlow
        title="Choose a profile PIN"
        message={`It opens ${profile.name}’s profile on every device. Don’t reuse the vault’s PIN, which others may know.`}
        onBack={showIntroduction}
        onChoose={(pin) => setProfilePin(session, profile.id, pin).then(showIntroduction)}
      />
    );
  }
  if (step.name === 'pairing') {
    const { services } = vault;
    const defaultName = `${profile.name}’s ${services.device.getInfo().modelName}`;
    const deviceName =
      findDevice(vault, vault.deviceId)?.name ?? defaultName.slice(0, MAX_DEVICE_NAME_LENGTH);
    return (
      <PairingFlow
        device={{ services, session, deviceName }}
        initialMode={step.mode}
        onBack={showIntroduction}
        finishPairing={async (link, onProgress) => {
          const { isSyncComplete } = await completePairing(link, onProgress);
          setStep({ name: 'done', peerName: link.peer.deviceName, isSyncComplete });
        }}
      />
    );
  }
  if (step.name === 'done') {
    return (
      <FlowScreen
        status={{ icon: Check, tone: 'success' }}
        title={`Paired with ${step.peerName}`}
        message={
          step.isSyncComplete
            ? 'From now on both devices sync by themselves, whenever Kinfolio is open on the same Wi-Fi.'
            : 'The first sync didn’t finish. It continues by itself while Kinfolio is open on both.'
        }
        onBack={navigation.goBack}
        footer={<Button label="Done" onPress={navigation.goBack} />}
      />
    );
  }
  return (
    <FlowScreen
      title="Pair a device"
      message="Open Kinfolio on the other phone or tablet. Either one can scan the other’s code."
      onBack={navigation.goBack}
      footer={
        <>
          <Button label="Show a code" icon={QrCodeIcon} onPress={() => startPairing('show')} />
          <Button
            label="Scan a code"
            icon={ScanLine}
            variant="tonal"
            onPress={() => startPairing('scan')}
          />
        </>
      }
    >
      <ProfileAccessNotice
        onSetOwnerPin={() => openProtectedStep({ name: 'ownerPin' }, 'set a profile PIN')}
      />
      <BenefitList benefits={PAIRING_FACTS} />
    </FlowScreen>
  );
}
