import type { DeviceDriver } from '../DeviceDriver';

export async function openSharesScreen(device: DeviceDriver): Promise<void> {
  await device.pressTab('Safety');
  await device.pressText('Shared records');
}

/** Starts on Shared records, and ends on the record chooser with `titles` selected. */
export async function chooseRecords(device: DeviceDriver, titles: string[]): Promise<void> {
  await device.pressButton('Share records');
  for (const title of titles) {
    await device.fillField('Search records', title);
    await device
      .getByRole('checkbox', new RegExp(`^${title}`))
      .first()
      .click();
  }
}

export async function fillShareForm(device: DeviceDriver, recipientLabel: string): Promise<void> {
  await device.pressButton('Next');
  await device.fillField('Who is it for?', recipientLabel);
  await device.getByRole('switch', /^Include secrets/).click();
}

export async function revealPasscode(device: DeviceDriver): Promise<string> {
  await device.pressButton('Show passcode');
  return device.getByText(/^\w{4} \w{4} \w{4}$/).innerText();
}

export async function enterPasscode(device: DeviceDriver, passcode: string): Promise<void> {
  await device.fillField('Passcode', passcode);
  await device.pressButton('Open share');
}
