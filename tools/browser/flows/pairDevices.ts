import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../DeviceDriver';

export async function openSyncScreen(device: DeviceDriver): Promise<void> {
  await device.pressTab('Safety');
  await device.pressText('Sync');
  await device.waitForText('Directly over your Wi-Fi, encrypted');
}

/** From "Pair a device". */
export async function startPairing(
  device: DeviceDriver,
  buttonName: 'Show a code' | 'Scan a code',
): Promise<void> {
  await device.pressButton(buttonName);
  await device.waitForText('Enter your PIN');
  await device.enterPin(TEST_PIN);
  await device.page.locator('[role="dialog"]').waitFor({ state: 'detached' });
}

/** From Welcome to the offer of biometrics. */
export async function enterJoiningDetails(device: DeviceDriver, deviceName: string): Promise<void> {
  await device.pressButton('Join my family’s vault');
  await device.fillField('Name for this device', deviceName);
  await device.pressButton('Continue');
  await device.enterPin(TEST_PIN);
  await device.waitForText('Enter it once more');
  await device.enterPin(TEST_PIN);
  await device.waitForText('Not now');
}

/** From Welcome to the scanner. */
async function startJoining(device: DeviceDriver, deviceName: string): Promise<void> {
  await enterJoiningDetails(device, deviceName);
  await device.pressButton('Not now');
  await device.waitForText('Scan the pairing code');
}

/** Shows the owner's pairing code and scans it on a fresh install. */
export async function scanPairingCode(
  owner: DeviceDriver,
  joining: DeviceDriver,
  deviceName = 'Ravi’s phone',
): Promise<void> {
  await openSyncScreen(owner);
  await owner.pressButton('Pair new');
  await startPairing(owner, 'Show a code');
  await owner.waitForText(/^Works once/);
  await startJoining(joining, deviceName);
  await joining.scanQrCodeOf(owner);
}

/** Joins a fresh install to the owner's vault. The owner ends on the Safety tab. */
export async function pairThroughScreens(
  owner: DeviceDriver,
  joining: DeviceDriver,
): Promise<void> {
  await scanPairingCode(owner, joining);
  await owner.pressButton('They match');
  await owner.pressButton('Done');
  await owner.waitForText('Synced with Ravi’s phone');
  await owner.pressButton('Back');
}

/** For a vault with one profile, so that both devices end on their tabs. */
export async function joinThroughScreens(
  owner: DeviceDriver,
  joining: DeviceDriver,
): Promise<void> {
  await pairThroughScreens(owner, joining);
  await joining.getByRole('tab', 'Home').waitFor();
}

export async function openBankAccount(device: DeviceDriver, title: string): Promise<void> {
  await device.pressTab('Records');
  await device.pressButton(/^Bank accounts, /);
  await device.pressText(title);
  await device.waitForText('History');
}

async function closeBankAccount(device: DeviceDriver): Promise<void> {
  // A wide layout shows the record beside its list, so one Back closes both.
  if (!(await device.getField('Search bank accounts').isVisible())) {
    await device.pressButton('Back');
    await device.getField('Search bank accounts').waitFor();
  }
  await device.pressButton('Back');
}

/** Starts and ends on the tabs. */
export async function editBankAccount(
  device: DeviceDriver,
  title: string,
  textsByLabel: Record<string, string>,
): Promise<void> {
  await openBankAccount(device, title);
  await device.pressButton('Edit');
  for (const [label, text] of Object.entries(textsByLabel)) await device.fillField(label, text);
  await device.pressButton('Save');
  await device.waitForText('History');
  await closeBankAccount(device);
}
