import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../DeviceDriver';

/** For a vault without biometric unlock, such as the presets. */
export async function revealNetWorth(device: DeviceDriver): Promise<void> {
  await device.pressButton('Reveal');
  await device.enterPin(TEST_PIN);
  await device.getByRole('img', /^Net worth trend/).waitFor();
}
