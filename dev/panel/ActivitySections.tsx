import { type ReactElement, useState } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/core/durations';
import { promptForFile } from '../browser/filePicker';
import { type DeviceConnection, getDeviceWindow, relaunchDevice } from './deviceConnection';
import { ButtonRow, Row, Section } from './inputs';

const dateTimeFormat = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

function LifecycleSection({ deviceId, state, controls }: DeviceConnection): ReactElement {
  return (
    <Section title="App and clock">
      <Row label="App state">
        <output>{state.appState}</output>
      </Row>
      <ButtonRow
        actions={{
          'Send to background': () => controls.setAppState('background'),
          'Return to app': () => controls.setAppState('active'),
          'Screen off': () => controls.turnScreenOff(),
          'Restart app': () => relaunchDevice(deviceId),
        }}
      />
      <Row label="Clock">
        <output>{dateTimeFormat.format(state.timeMs)}</output>
      </Row>
      <ButtonRow
        actions={{
          '+1 minute': () => controls.moveClock(MINUTE_MS),
          '+1 hour': () => controls.moveClock(HOUR_MS),
          '+1 day': () => controls.moveClock(DAY_MS),
          '+30 days': () => controls.moveClock(30 * DAY_MS),
          '−1 hour': () => controls.moveClock(-HOUR_MS),
          'Real time': () => controls.resetClock(),
        }}
      />
    </Section>
  );
}

function CameraSection({ deviceId, controls }: DeviceConnection): ReactElement {
  const [isQrCodeMissing, setIsQrCodeMissing] = useState(false);

  async function showImageFile(): Promise<void> {
    const file = await promptForFile('image/*');
    if (file) await controls.showImageToCamera(URL.createObjectURL(file));
  }

  async function showPeerQrCode(): Promise<void> {
    const peerWindow = getDeviceWindow(deviceId === 'primary' ? 'secondary' : 'primary');
    const imageUrl = await peerWindow?.deviceControls?.findDisplayedQrCode();
    setIsQrCodeMissing(!imageUrl);
    if (imageUrl) await controls.showImageToCamera(imageUrl);
  }

  return (
    <Section title="Point the camera at">
      <ButtonRow
        actions={{ 'An image file': showImageFile, 'Other device’s QR code': showPeerQrCode }}
      />
      {isQrCodeMissing && <p role="status">No other device is showing a QR code.</p>}
    </Section>
  );
}

function NotificationSection({ state, controls }: DeviceConnection): ReactElement {
  const notifications = [
    ...state.deliveredNotifications.map((item) => ({ ...item, status: 'Delivered' })),
    ...state.scheduledNotifications.map((item) => ({ ...item, status: 'Scheduled' })),
  ];
  return (
    <Section title="Notifications">
      {notifications.length === 0 && <p>None are scheduled.</p>}
      <div className="list">
        {notifications.map(({ id, title, body, fireAtMs, status }) => (
          <button key={`${id}/${fireAtMs}`} onClick={() => void controls.tapNotification(id)}>
            <strong>{title}</strong>
            {body}
            <small>
              {status} · {dateTimeFormat.format(fireAtMs)}
            </small>
          </button>
        ))}
      </div>
    </Section>
  );
}

function ExternalFileSection({ state, controls }: DeviceConnection): ReactElement {
  return (
    <Section title="Files in the backup location">
      {state.externalFileNames.length === 0 && <p>The app has saved none.</p>}
      <div className="list">
        {state.externalFileNames.map((name) => (
          <button key={name} onClick={() => void controls.downloadExternalFile(name)}>
            {name}
            <small>Download</small>
          </button>
        ))}
      </div>
    </Section>
  );
}

export function ActivitySections(connection: DeviceConnection): ReactElement {
  return (
    <>
      <LifecycleSection {...connection} />
      <CameraSection {...connection} />
      <NotificationSection {...connection} />
      <ExternalFileSection {...connection} />
    </>
  );
}
