import type { DeviceDriver } from '../DeviceDriver';

export async function openSettings(device: DeviceDriver): Promise<void> {
  await device.pressButton('Settings');
  await device.waitForText('Auto-lock');
}

/** Enters a new PIN twice, starting at the step titled `title`. */
export async function choosePin(device: DeviceDriver, title: string, pin: string): Promise<void> {
  await device.waitForText(title);
  await device.enterPin(pin);
  await device.waitForText('Enter it once more');
  await device.enterPin(pin);
}

/** Goes back through the pushed screens to Settings, and from there to the picker. */
export async function switchProfile(device: DeviceDriver, screenCount: number): Promise<void> {
  for (let index = 0; index < screenCount; index++) await device.pressButton('Back');
  await device.pressText('Switch profile');
  await device.waitForText('Who’s using Kinfolio?');
}
