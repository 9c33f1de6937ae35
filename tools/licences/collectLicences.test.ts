import storedLicences from '../../assets/licences.json';
import { collectLicences } from './collectLicences';

const names = collectLicences().flatMap((group) => group.names);

test('assets/licences.json is current (regenerate it with `npm run licences`)', () => {
  expect(storedLicences).toEqual(collectLicences());
});

test.each(['Instrument Sans', 'JetBrains Mono', 'react-native', 'immer'])('lists %s', (name) => {
  expect(names).toContain(name);
});

test('a package that states no licence gets its repository’s', () => {
  expect(
    collectLicences().find((group) => group.names.includes('@gluestack-ui/toast')),
  ).toMatchObject({
    identifier: 'MIT',
    text: expect.stringContaining('GeekyAnts'),
  });
});

test.each(['jest', 'metro', '@expo/cli'])('omits the build tool %s', (name) => {
  expect(names).not.toContain(name);
});
