import type { ReactElement } from 'react';

import type { DeviceId } from '../previewProtocol';
import { relaunchDevice } from './deviceConnection';
import { ButtonRow, Section } from './inputs';

export function VaultSection({ deviceId }: { deviceId: DeviceId }): ReactElement {
  return (
    <Section title="Replace the app’s data">
      <ButtonRow
        actions={{
          'Reset to fresh install': () => relaunchDevice(deviceId, 'none'),
        }}
      />
    </Section>
  );
}
