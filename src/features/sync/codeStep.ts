import type { PairingDevice, PairingLink } from '../../core/sync/pairingLink';

/** The props of the two steps that can connect the devices: showing a code and scanning one. */
export interface CodeStepProps {
  /** Must keep its identity, because a new one makes a new code. */
  device: PairingDevice;
  onLink: (link: PairingLink) => void;
  onError: (error: unknown) => void;
  /** Changes to the other of the two steps. */
  onSwitch: () => void;
  onBack: () => void;
}
