import Archive from 'lucide-react-native/icons/archive';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';

import { BenefitList } from '../../components/BenefitList';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { FlowScreen } from '../../components/screens/FlowScreen';
import { useAppSelector } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { CompromisedDeviceScreen } from './CompromisedDeviceScreen';

const BENEFITS = [
  {
    icon: Lock,
    accent: 'indigo',
    title: 'Only on your devices',
    subtitle: 'No account, no cloud and no tracking.',
  },
  {
    icon: ChartPie,
    accent: 'teal',
    title: 'The whole picture',
    subtitle: 'Net worth across countries, and what is due.',
  },
  {
    icon: LifeBuoy,
    accent: 'rose',
    title: 'Ready for an emergency',
    subtitle: 'A printed kit lets someone you trust get in.',
  },
] as const;

const RESTORE_FACTS = [
  {
    icon: Archive,
    accent: 'teal',
    title: 'Any backups were kept',
    subtitle: 'Both those in the app and those you saved.',
  },
  {
    icon: LifeBuoy,
    accent: 'rose',
    title: 'Your Emergency Kit opens them',
    subtitle: 'Have its recovery code ready.',
  },
] as const;

export function WelcomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { status, isReadOnly } = useAppSelector((state) => state.session);
  const [hasAcceptedReadOnly, setHasAcceptedReadOnly] = useState(false);
  const wasWiped = status.state === 'empty' && status.wasWiped;

  if (isReadOnly && !hasAcceptedReadOnly) {
    return <CompromisedDeviceScreen onContinue={() => setHasAcceptedReadOnly(true)} />;
  }

  const create = { label: 'Create my vault', route: 'CreateVault' } as const;
  const restore = { label: 'Restore from a backup', route: 'Restore' } as const;
  const join = { label: 'Join my family’s vault', route: 'JoinVault' } as const;
  const writableChoices = wasWiped ? [restore, create, join] : [create, restore, join];
  const choices = isReadOnly ? [restore] : writableChoices;
  const footer = choices.map(({ label, route }, index) => (
    <Button
      key={route}
      label={label}
      variant={index === 0 ? 'filled' : 'text'}
      onPress={() => navigation.navigate(route)}
    />
  ));

  if (wasWiped) {
    return (
      <FlowScreen
        status={{ icon: ShieldAlert, tone: 'warning' }}
        title="The vault was erased"
        message="The PIN was wrong five times in a row."
        footer={footer}
      >
        <BenefitList benefits={RESTORE_FACTS} />
      </FlowScreen>
    );
  }
  return (
    <FlowScreen
      isTitleLarge
      picture={<Logo size={76} />}
      title="Everything your family would need to find"
      message="Accounts, policies, documents and passwords, locked on your device."
      footer={footer}
    >
      <BenefitList benefits={BENEFITS} />
    </FlowScreen>
  );
}
