import { useAppDispatch } from '../../state/hooks';
import { setPendingRoute } from '../../state/sessionSlice';
import { lockApp } from '../../state/sessionThunks';

/** Opens "Use recovery code", which needs the vault locked. */
export function useStartRecovery(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () => {
    await dispatch(lockApp());
    dispatch(setPendingRoute({ name: 'RecoverVault' }));
  };
}
