import { type ReactElement, useState } from 'react';

import { DEVICE_IDS, type DeviceId } from '../previewProtocol';
import { ActivitySections } from './ActivitySections';
import { ConditionSections } from './ConditionSections';
import { DEVICE_NAMES, useDeviceConnection } from './deviceConnection';
import { DeviceStage } from './DeviceStage';
import { DisplaySection } from './DisplaySection';
import { useDisplaySettings } from './displaySettings';
import { ChoiceRow } from './inputs';
import { VaultSection } from './VaultSection';

export function PreviewPage(): ReactElement {
  const [settings, updateSettings] = useDisplaySettings();
  const [selectedDeviceId, setSelectedDeviceId] = useState<DeviceId>('primary');
  const deviceId = settings.hasSecondDevice ? selectedDeviceId : 'primary';
  const connection = useDeviceConnection(deviceId);

  return (
    <div className="page" style={{ colorScheme: settings.colorScheme }}>
      <DeviceStage settings={settings} selectedDeviceId={deviceId} />
      <aside aria-label="Preview controls">
        <header>
          <h1>Kinfolio preview</h1>
          <p>The phone app in a browser. These controls simulate the phone.</p>
          {settings.hasSecondDevice && (
            <ChoiceRow
              label="Control"
              value={deviceId}
              options={DEVICE_IDS.map((id) => [id, DEVICE_NAMES[id]])}
              onChange={setSelectedDeviceId}
            />
          )}
        </header>
        <VaultSection deviceId={deviceId} recoveryCode={connection?.state.recoveryCode} />
        <DisplaySection settings={settings} onChange={updateSettings} connection={connection} />
        {connection ? (
          <>
            <ActivitySections {...connection} />
            <ConditionSections {...connection} />
          </>
        ) : (
          <p role="status">Starting the app…</p>
        )}
      </aside>
    </div>
  );
}
