import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AsyncContent } from '../../components/AsyncContent';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Columns, MAX_COLUMNS_WIDTH } from '../../components/screens/Columns';
import { TabScreen } from '../../components/screens/TabScreen';
import { useSlotComponents } from '../../state/feature';
import { useAppDispatch, useSession } from '../../state/hooks';
import { lockApp } from '../../state/sessionThunks';
import { DestinationRow } from './DestinationRow';
import { SafetyChecklist } from './SafetyChecklist';
import { useSafetySteps } from './useSafetySteps';

function Checks(): ReactNode {
  const query = useSafetySteps();
  return (
    <AsyncContent query={query} errorTitle="The safety checks couldn’t run">
      {(status) => <SafetyChecklist {...status} />}
    </AsyncContent>
  );
}

function Destinations(): ReactNode {
  const { isOwner } = useSession();
  const slotRows = useSlotComponents('SafetyRow');
  return (
    <Card>
      {isOwner && <DestinationRow routeName="EmergencyKit" />}
      <DestinationRow routeName="FamilySummary" />
      {slotRows.map((SlotRow, index) => (
        <SlotRow key={index} />
      ))}
      <DestinationRow routeName="PasswordGenerator" />
    </Card>
  );
}

export function SafetyScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { width, height } = useWindowDimensions();
  // In portrait, a tablet has the height for both cards and too little width for two columns.
  const isLandscape = width > height;
  return (
    <TabScreen
      title="Safety"
      subtitle="Could your family get in without you?"
      maxWidth={isLandscape ? MAX_COLUMNS_WIDTH : undefined}
      actions={<IconButton icon={Lock} label="Lock now" onPress={() => dispatch(lockApp())} />}
    >
      {isLandscape ? (
        <Columns start={<Checks />} end={<Destinations />} />
      ) : (
        <>
          <Checks />
          <Destinations />
        </>
      )}
    </TabScreen>
  );
}
