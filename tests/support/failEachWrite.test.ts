import { createTestServices } from './createTestServices';
import { failEachWrite } from './failEachWrite';

test.each([
  ['failure', [['b'], ['a']]],
  ['crash', [[], ['a']]],
] as const)('fails each write in turn in %s mode', async (mode, expectedNames) => {
  const storedNames: string[][] = [];
  await failEachWrite({
    mode,
    setUp: async () => ({ services: createTestServices() }),
    runOperation: ({ services }) =>
      Promise.allSettled(['a', 'b'].map((name) => services.settingsStore.setItem(name, ''))),
    verify: async ({ services }) => void storedNames.push([...services.settingsStore.items.keys()]),
  });
  expect(storedNames).toEqual(expectedNames);
});
