import Folder from 'lucide-react-native/icons/folder';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Card } from '../../components/Card';
import { useLocale } from '../../components/componentContext';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { DetailScreen } from '../../components/screens/DetailScreen';
import { Section } from '../../components/Section';
import { StatusHeader } from '../../components/StatusHeader';
import { readSafetyFacts, type SafetyFacts } from '../../core/safety/safetyFacts';
import { toCalendarDate } from '../../core/schedule/calendarDate';
import { formatLongDate } from '../../core/schedule/formatDate';
import { useVault } from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { useVaultQuery } from '../../state/vaultHooks';
import { DestinationRow } from './DestinationRow';
import { OldKitSection } from './OldKitSection';

function KitDetails(facts: SafetyFacts): ReactNode {
  const { kitId, pendingKitId, confirmedKit, recoveryTest, backup } = facts;
  const navigation = useAppNavigation();
  const locale = useLocale();
  const { isReadOnly } = useVault();
  const formatDate = (timeMs: number): string => formatLongDate(toCalendarDate(timeMs), locale);
  const isConfirmed = confirmedKit?.kitId === kitId;
  const isTested = recoveryTest?.kitId === kitId;
  const isReplacing = pendingKitId !== null && pendingKitId !== kitId;

  return (
    <>
      <Card>
        <StatusHeader
          icon={LifeBuoy}
          tone={isConfirmed || isTested ? 'brand' : 'warning'}
          title={`Kit ${kitId}`}
          message={`${isConfirmed ? `Saved on ${formatDate(confirmedKit.confirmedAt)}. ` : ''}The page that you keep must say Kit ${kitId}.`}
        />
        {backup.location && (
          <Row
            title={backup.location.name}
            subtitle="Write this folder on the kit, under “Where the backup is”, with how to get into it."
            leading={<IconTile icon={Folder} accent="blue" />}
          />
        )}
      </Card>
      <OldKitSection />
      <Section footer="Kinfolio keeps no copy of the code, so it can’t show or print it again. If the page is lost, replace the code.">
        <Row
          title="Test recovery"
          subtitle={
            isTested
              ? `Last passed on ${formatDate(recoveryTest.testedAt)}`
              : 'Check that the kit opens a backup'
          }
          leading={<IconTile icon={ShieldCheck} accent="teal" />}
          hasChevron
          onPress={() => navigation.navigate('TestRecovery')}
        />
        <DestinationRow routeName="FamilySummary" />
        {!isReadOnly && (
          <Row
            title={isReplacing ? 'Finish replacing the code' : 'Replace the recovery code'}
            subtitle={
              isReplacing
                ? `Kit ${pendingKitId} doesn’t work yet`
                : 'If the kit is lost, or someone saw it'
            }
            leading={<IconTile icon={RefreshCw} accent="rose" />}
            hasChevron
            onPress={() => navigation.navigate('ReplaceKit')}
          />
        )}
      </Section>
    </>
  );
}

export function EmergencyKitScreen(): ReactNode {
  const navigation = useAppNavigation();
  const query = useVaultQuery(readSafetyFacts);
  return (
    <DetailScreen
      title="Emergency Kit"
      subtitle="The printed page that opens your backups"
      onBack={navigation.goBack}
    >
      <AsyncContent query={query}>{(facts) => <KitDetails {...facts} />}</AsyncContent>
    </DetailScreen>
  );
}
