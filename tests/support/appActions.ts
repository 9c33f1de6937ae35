import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/testPin';
import type { AppState } from '../../src/core/services/appLifecycle';
import type { TestServices } from './createTestServices';
import type { FakeCamera } from './fakeNativeViews';

/** The global `screen`, or that of one device from `renderApps`. */
export type Queries = Pick<typeof screen, 'findByRole' | 'findByText' | 'findByLabelText'>;

/** Waits for an enabled control and presses it, without `userEvent`'s 130 ms press duration. */
async function pressControl(role: string, name: string | RegExp, queries: Queries) {
  const control = await queries.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp, queries: Queries = screen): Promise<void> {
  return pressControl('button', name, queries);
}

export function pressSwitch(name: string | RegExp, queries: Queries = screen): Promise<void> {
  return pressControl('switch', name, queries);
}

export function pressRadio(name: string | RegExp, queries: Queries = screen): Promise<void> {
  return pressControl('radio', name, queries);
}

export function pressCheckbox(name: string | RegExp, queries: Queries = screen): Promise<void> {
  return pressControl('checkbox', name, queries);
}

export function openTab(
  name: 'Home' | 'Records' | 'Reminders' | 'Safety',
  queries: Queries = screen,
): Promise<void> {
  return pressControl('tab', name, queries);
}

/** Waits until the PIN pad is enabled. It returns before the PIN has been checked. */
export async function enterPin(pin = TEST_PIN, queries: Queries = screen): Promise<void> {
  for (const digit of pin) await pressButton(digit, queries);
}

/** Enters a new PIN twice, starting at the step titled `title`. */
export async function choosePin(
  title: string,
  pin = TEST_PIN,
  queries: Queries = screen,
): Promise<void> {
  await queries.findByText(title);
  await enterPin(pin, queries);
  await queries.findByText('Enter it once more');
  await enterPin(pin, queries);
}

export async function typeInField(
  label: string | RegExp,
  text: string,
  queries: Queries = screen,
): Promise<void> {
  const input = await queries.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Waits for a scanner to mount, and shows it a QR code. */
export async function scanQrCode(camera: FakeCamera, text: string): Promise<void> {
  await waitFor(() => expect(camera.qrCodeListeners.size).toBe(1));
  await act(async () => camera.showQrCode(text));
}

export async function advanceTime(services: TestServices, durationMs: number): Promise<void> {
  await act(async () => services.clock.advanceTime(durationMs));
}

export async function setAppState(services: TestServices, state: AppState): Promise<void> {
  await act(async () => services.appLifecycle.setAppState(state));
}
