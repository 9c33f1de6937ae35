import type { DeviceDriver } from '../browser/DeviceDriver';
import type { PreviewSession } from '../browser/PreviewSession';

export interface ScenarioContext extends Pick<PreviewSession, 'openDevice' | 'openDevicePair'> {
  /** Writes NAME-light.png and NAME-dark.png. `device` defaults to the first one opened. */
  capture: (name: string, device?: DeviceDriver) => Promise<void>;
}

/** Each file in scenes/ exports `scenarios`, a map from a scenario's name to its steps. */
export type Scenarios = Record<string, (context: ScenarioContext) => Promise<void>>;
