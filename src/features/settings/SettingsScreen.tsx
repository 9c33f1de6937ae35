import FileDown from 'lucide-react-native/icons/file-down';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Section } from '../../components/Section';
import { FREE_LIMITS } from '../../core/profiles/freeLimits';
import { useAppDispatch, useSession } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { lockApp } from '../../state/sessionThunks';
import { usePurchaseStatus } from '../../state/usePurchaseStatus';
import { usePermission } from '../../state/vaultHooks';
import { DisplaySection } from './DisplaySection';
import { MoneySection } from './MoneySection';
import { ProfileSection } from './ProfileSection';
import { SecuritySection } from './SecuritySection';

function describeFreeUsage(recordCount: number): string {
  const limit = FREE_LIMITS.records;
  if (recordCount > limit) return `All ${limit} free records used`;
  return `${recordCount} of ${limit} free records used`;
}

function PurchaseRow(): ReactNode {
  const navigation = useAppNavigation();
  const status = usePurchaseStatus().data;
  const isFree = status?.isUnlocked === false;
  return (
    <Row
      leading={<IconTile icon={Sparkles} accent="indigo" />}
      title={isFree ? 'Unlock Kinfolio' : 'Purchase'}
      subtitle={isFree && describeFreeUsage(status.recordCount)}
      trailingSubtext={status?.isUnlocked ? 'Unlocked' : undefined}
      hasChevron
      onPress={() => navigation.navigate('Purchase')}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { isOwner, vault } = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canEdit = usePermission('canEdit');

  return (
    <DetailScreen
      title="Settings"
      onBack={navigation.goBack}
      actions={
        <Button
          label="Lock"
          icon={Lock}
          variant="outlined"
          isCompact
          onPress={() => dispatch(lockApp())}
        />
      }
    >
      <ProfileSection />
      <SecuritySection />
      <MoneySection />
      <DisplaySection />
      <Section label="Records">
        <Row
          leading={<IconTile icon={FileDown} accent="blue" />}
          title="Import"
          subtitle="From a password manager or a CSV file"
          hasChevron
          isDisabled={!canEdit}
          onPress={() => navigation.navigate('Import')}
        />
        <Row
          leading={<IconTile icon={Trash} />}
          title="Trash"
          hasChevron
          onPress={() => navigation.navigate('Trash')}
        />
      </Section>
      <Section label="Kinfolio">
        <PurchaseRow />
        <Row
          leading={<IconTile icon={Info} />}
          title="About"
          trailingSubtext={`Version ${vault.services.device.getInfo().appVersion}`}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      {isOwner && (
        <Button
          label="Erase everything"
          variant="dangerText"
          onPress={() => navigation.navigate('EraseEverything')}
        />
      )}
    </DetailScreen>
  );
}
