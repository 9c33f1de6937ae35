import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressRadio,
  pressSwitch,
  typeInField,
} from '../../../tests/support/appActions';
import { renderFamilyApp } from '../../../tests/support/renderFamilyApp';
import { readDeviceSettings } from '../../core/vault/deviceSettings';

const RATE_URL = 'https://rates.example.com/{base}?key=secret';

async function openSettings(options) {
  const { services } = await renderFamilyApp({ hasPins: false, ...options });
  await pressButton('Settings');
  return services;
}

async function saveRateSource(text) {
  await pressButton(/^Rate source/);
  await typeInField('Web address', text);
  await pressButton('Save');
}

test('the preferred currency changes', async () => {
  await openSettings();
  await pressButton(/^Preferred currency/);
  await typeInField('Search currencies', 'EUR');
  await pressRadio('Euro');
  expect(await screen.findByRole('button', { name: 'EUR' })).toBeOnTheScreen();
});

test('a new rate source is fetched, and shown without its key', async () => {
  const services = await openSettings();
  await saveRateSource(RATE_URL);
  await screen.findByText('Rates updated from the new source');
  expect(services.rateSource.requests).toContainEqual({ base: 'USD', urlTemplate: RATE_URL });
  expect(screen.getByText('rates.example.com')).toBeOnTheScreen();
});

test('a rate source that does not answer is saved with a warning', async () => {
  const services = await openSettings();
  services.rateSource.isReachable = false;
  await saveRateSource(RATE_URL);
  await screen.findByText(/the source sent no rates/);
  expect((await readDeviceSettings(services.settingsStore)).rateUrlTemplate).toBe(RATE_URL);
});

test('a rate source without HTTPS is refused', async () => {
  const services = await openSettings();
  await saveRateSource('http://rates.example.com');
  await screen.findByText('The address must start with https://.');
  expect((await readDeviceSettings(services.settingsStore)).rateUrlTemplate).toBeNull();
});

test('the appearance is stored', async () => {
  const services = await openSettings();
  await pressButton(/^Appearance/);
  await pressRadio('Dark');
  await screen.findByRole('button', { name: 'Dark' });
  expect((await readDeviceSettings(services.settingsStore)).appearance).toBe('dark');
});

test('a member turns record names in notifications on', async () => {
  await openSettings({ profileName: 'Ravi' });
  await pressSwitch('Record names in notifications');
  expect(await screen.findByText(/Your reminders name the record/)).toBeOnTheScreen();
});

test('read-only mode disables what the vault stores', async () => {
  await openSettings({ isRooted: true });
  expect(await screen.findByRole('button', { name: /^Preferred currency/ })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Record names in notifications' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Auto-lock/ })).toBeEnabled();
});

test('About leads to the text of a licence', async () => {
  await openSettings();
  await pressButton(/^About/);
  await pressButton('Licences');
  await pressButton(/^Instrument Sans/);
  expect(await screen.findByText(/Instrument Sans Project Authors/)).toBeOnTheScreen();
});
