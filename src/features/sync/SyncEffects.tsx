import { useEffect } from 'react';

import { useAppDispatch, useVault } from '../../state/hooks';
import { startAutomaticSync } from '../../state/syncThunks';

export function SyncEffects(): null {
  const dispatch = useAppDispatch();
  const vault = useVault();
  useEffect(() => dispatch(startAutomaticSync(vault)), [dispatch, vault]);
  return null;
}
