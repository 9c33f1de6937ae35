import type { ReactElement } from 'react';

import type { DeviceConnection } from './deviceConnection';
import type { DisplaySettings, UpdateDisplaySettings } from './displaySettings';
import { ChoiceRow, Section, SwitchRow } from './inputs';

interface DisplaySectionProps {
  settings: DisplaySettings;
  onChange: UpdateDisplaySettings;
  connection: DeviceConnection | null;
}

export function DisplaySection({
  settings,
  onChange,
  connection,
}: DisplaySectionProps): ReactElement {
  return (
    <Section title="Display">
      <ChoiceRow
        label="Size"
        value={settings.size}
        options={[
          ['320', '320'],
          ['390', '390'],
          ['tablet', 'Tablet'],
          ['tablet-landscape', 'Landscape'],
        ]}
        onChange={(size) => onChange({ size })}
      />
      <ChoiceRow
        label="Appearance"
        value={settings.colorScheme}
        options={[
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
        onChange={(colorScheme) => onChange({ colorScheme })}
      />
      {connection && (
        <ChoiceRow
          label="Text size"
          value={connection.state.conditions.textScale}
          options={[
            [1, '100%'],
            [2, '200%'],
          ]}
          onChange={(textScale) => connection.setConditions({ textScale })}
        />
      )}
      <SwitchRow
        label="Second device"
        value={settings.hasSecondDevice}
        onChange={(hasSecondDevice) => onChange({ hasSecondDevice })}
      />
    </Section>
  );
}
