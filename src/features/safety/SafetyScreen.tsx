import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { AsyncContent } from '../../components/AsyncContent';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/screens/TabScreen';
import { useSlotComponents } from '../../state/feature';
import { useAppDispatch, useSession } from '../../state/hooks';
import { lockApp } from '../../state/sessionThunks';
import { DestinationRow } from './DestinationRow';
import { SafetyChecklist } from './SafetyChecklist';
import { useSafetySteps } from './useSafetySteps';

export function SafetyScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { isOwner } = useSession();
  const query = useSafetySteps();
  const slotRows = useSlotComponents('SafetyRow');
  return (
    <TabScreen
      title="Safety"
      subtitle="Could your family get in without you?"
      actions={<IconButton icon={Lock} label="Lock now" onPress={() => dispatch(lockApp())} />}
    >
      <AsyncContent query={query} errorTitle="The safety checks couldn’t run">
        {(status) => <SafetyChecklist {...status} />}
      </AsyncContent>
      <Card>
        {isOwner && <DestinationRow routeName="EmergencyKit" />}
        <DestinationRow routeName="FamilySummary" />
        {slotRows.map((SlotRow, index) => (
          <SlotRow key={index} />
        ))}
        <DestinationRow routeName="PasswordGenerator" />
      </Card>
    </TabScreen>
  );
}
