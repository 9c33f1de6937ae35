import { type ReactElement, useEffect, useRef, useState } from 'react';

import { buildDeviceUrl, DEVICE_IDS, DEVICE_SIZES, type DeviceId } from '../previewProtocol';
import { DEVICE_NAMES } from './deviceConnection';
import type { DisplaySettings } from './displaySettings';

/** The bezel and the margin around it, on both sides of the screen. */
const FRAME_PADDING_PX = 64;

interface DeviceStageProps {
  settings: DisplaySettings;
  selectedDeviceId: DeviceId;
}

/** Each device is an iframe, so that the app's window has the device's dimensions. */
export function DeviceStage({ settings, selectedDeviceId }: DeviceStageProps): ReactElement {
  const stageRef = useRef<HTMLElement>(null);
  const [stageSize, setStageSize] = useState({ width: Infinity, height: Infinity });

  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => setStageSize(entry!.contentRect));
    observer.observe(stageRef.current!);
    return () => observer.disconnect();
  }, []);

  const deviceIds = DEVICE_IDS.slice(0, settings.hasSecondDevice ? 2 : 1);
  const { width, height } = DEVICE_SIZES[settings.size];
  const scale = Math.min(
    1,
    stageSize.width / (deviceIds.length * (width + FRAME_PADDING_PX)),
    stageSize.height / (height + FRAME_PADDING_PX),
  );

  return (
    <main ref={stageRef}>
      <div className="devices" style={{ scale }}>
        {deviceIds.map((deviceId) => (
          <div
            key={deviceId}
            className="device"
            data-size={settings.size}
            data-selected={settings.hasSecondDevice && deviceId === selectedDeviceId}
          >
            <iframe
              id={deviceId}
              title={DEVICE_NAMES[deviceId]}
              src={buildDeviceUrl({ deviceId, hasSystemBars: true })}
              data-color-scheme={settings.colorScheme}
              width={width}
              height={height}
            />
          </div>
        ))}
      </div>
    </main>
  );
}
