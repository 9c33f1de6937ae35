import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { useAppDispatch, useAppSelector, useSession } from '../../state/hooks';
import { setScope } from '../../state/sessionSlice';
import { useProfiles } from '../../state/vaultHooks';
import { useLayout } from '../../theme/useLayout';

/** Only the owner can read other profiles' records. */
export function ScopeSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  const { isOwner } = useSession();
  const scope = useAppSelector((state) => state.session.scope);
  const hasFamily = useProfiles().length > 1;
  const { isLargeText } = useLayout();
  if (!isOwner || !hasFamily) return null;
  return (
    <ChipRow isWrapping={isLargeText}>
      <Chip
        label="Just me"
        isSelected={scope === 'profile'}
        onPress={() => dispatch(setScope('profile'))}
      />
      <Chip
        label="Whole family"
        icon={Users}
        isSelected={scope === 'family'}
        onPress={() => dispatch(setScope('family'))}
      />
    </ChipRow>
  );
}
