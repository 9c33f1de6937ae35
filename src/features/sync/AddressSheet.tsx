import type { ReactNode } from 'react';

import { parsePeerAddress } from '../../core/sync/peerAddress';
import { useAppDispatch } from '../../state/hooks';
import { syncNow } from '../../state/syncThunks';
import { TextInputSheet } from './TextInputSheet';

interface AddressSheetProps {
  isOpen: boolean;
  onSyncStart?: () => void;
  onClose: () => void;
}

export function AddressSheet({ isOpen, onSyncStart, onClose }: AddressSheetProps): ReactNode {
  const dispatch = useAppDispatch();

  function startSync(text: string): void {
    void dispatch(syncNow(parsePeerAddress(text)));
    onSyncStart?.();
  }

  return (
    <TextInputSheet
      isMono
      isOpen={isOpen}
      title="Type an address"
      message="Some routers hide devices from each other. On the other device, open Sync and tap “This device” to see its address."
      label="Address"
      placeholder="192.168.1.20"
      keyboardType="numbers-and-punctuation"
      confirmLabel="Sync"
      onSubmit={startSync}
      onClose={onClose}
    />
  );
}
