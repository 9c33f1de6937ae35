import type { ReactElement } from 'react';

import { splitRecoveryCode } from '../../src/core/crypto/recoveryCode';
import type { DeviceId } from '../previewProtocol';
import { TEST_PIN } from '../testPin';
import { relaunchDevice } from './deviceConnection';
import { ButtonRow, Row, Section } from './inputs';

interface VaultSectionProps {
  deviceId: DeviceId;
  recoveryCode?: string | null;
}

export function VaultSection({ deviceId, recoveryCode }: VaultSectionProps): ReactElement {
  return (
    <Section title="Replace the app’s data">
      <ButtonRow
        actions={{
          'Load sample family': () => relaunchDevice(deviceId, 'family'),
          'Reset to fresh install': () => relaunchDevice(deviceId, 'none'),
          'One profile': () => relaunchDevice(deviceId, 'sample'),
          'Empty vault': () => relaunchDevice(deviceId, 'empty'),
          'Large vault': () => relaunchDevice(deviceId, 'large'),
          'Extreme totals': () => relaunchDevice(deviceId, 'extremeTotals'),
          'Damaged vault': () => relaunchDevice(deviceId, 'damaged'),
        }}
      />
      <Row label="Test PIN of these vaults">
        <code>{TEST_PIN}</code>
      </Row>
      {recoveryCode && (
        <details>
          <summary>Recovery code of the loaded vault</summary>
          <code>{splitRecoveryCode(recoveryCode).join(' ')}</code>
        </details>
      )}
    </Section>
  );
}
