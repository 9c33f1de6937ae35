import type { ReactElement } from 'react';

import type { DeviceConditions } from '../previewProtocol';
import { type DeviceConnection, relaunchDevice } from './deviceConnection';
import { ButtonRow, ChoiceRow, Section, SwitchRow } from './inputs';

type BooleanConditionName = Extract<keyof DeviceConditions, `is${string}` | `has${string}`>;

export function ConditionSections({
  deviceId,
  state: { conditions },
  controls,
  setConditions,
}: DeviceConnection): ReactElement {
  function renderSwitch(label: string, name: BooleanConditionName): ReactElement {
    return (
      <SwitchRow
        label={label}
        value={conditions[name]}
        onChange={(value) => setConditions({ [name]: value })}
      />
    );
  }

  /** For the conditions that the app reads at launch. */
  function setConditionsAndRestart(changes: Partial<DeviceConditions>): void {
    void controls.setConditions(changes).then(() => relaunchDevice(deviceId));
  }

  return (
    <>
      <Section title="Biometrics">
        <ChoiceRow
          label="Enrolled"
          value={conditions.biometricType}
          options={[
            ['face', 'Face'],
            ['fingerprint', 'Fingerprint'],
            [null, 'None'],
          ]}
          onChange={(biometricType) => setConditions({ biometricType })}
        />
        <ChoiceRow
          label="Answer"
          value={conditions.biometricResponse}
          options={[
            ['ask', 'Ask me'],
            ['accept', 'Accept'],
            ['reject', 'Reject'],
          ]}
          onChange={(biometricResponse) => setConditions({ biometricResponse })}
        />
        <ButtonRow
          actions={{
            'Enroll another face or fingerprint': () => controls.changeBiometricEnrolment(),
          }}
        />
      </Section>
      <Section title="Permissions">
        <ChoiceRow
          label="Notifications"
          value={conditions.notificationPermission}
          options={[
            ['undetermined', 'Not asked'],
            ['granted', 'Allow'],
            ['denied', 'Deny'],
          ]}
          onChange={(notificationPermission) => setConditions({ notificationPermission })}
        />
        {renderSwitch('Allow camera', 'isCameraAllowed')}
        {renderSwitch('Allow local network', 'isLocalNetworkAllowed')}
      </Section>
      <Section title="Device and failures">
        {renderSwitch('Wi-Fi on', 'isWifiOn')}
        {renderSwitch('Camera present', 'hasCamera')}
        {renderSwitch('Picked files deletable', 'isOriginalDeletable')}
        {renderSwitch('Disk full', 'isDiskFull')}
        {renderSwitch('Backup location broken', 'isBackupLocationBroken')}
        {renderSwitch('Rate source failing', 'isRateSourceFailing')}
        <SwitchRow
          label="Rooted (restarts the app)"
          value={conditions.isRooted}
          onChange={(isRooted) => setConditionsAndRestart({ isRooted })}
        />
      </Section>
      <Section title="Purchase">
        <SwitchRow
          label="Purchased (restarts the app)"
          value={conditions.isPurchased}
          onChange={(isPurchased) => setConditionsAndRestart({ isPurchased })}
        />
        {renderSwitch('Earlier purchase to restore', 'hasEarlierPurchase')}
        <ChoiceRow
          label="Answer"
          value={conditions.purchaseResult}
          options={[
            ['purchased', 'Succeed'],
            ['cancelled', 'Cancel'],
            ['refused', 'Refuse'],
          ]}
          onChange={(purchaseResult) => setConditions({ purchaseResult })}
        />
      </Section>
    </>
  );
}
