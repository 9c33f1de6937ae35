import fc from 'fast-check';

import { getFieldValues, mergeChangeSets } from './entity';
import { createVersion } from './version';

function createChangeSet(deviceId, timeMs, values, baseEntity = null) {
  const changes = Object.fromEntries(
    Object.entries(values).map(([field, value]) => {
      const [oldValue = null, oldVersion = null] = baseEntity?.registers[field] ?? [];
      return [field, [oldValue, value, oldVersion]];
    }),
  );
  const baseVersion = baseEntity?.version ?? null;
  const version = createVersion(timeMs, deviceId, baseVersion);
  return { version, baseVersion, changedAt: timeMs, changes };
}

const { entity: base } = mergeChangeSets(null, [
  createChangeSet('a', 1, { title: 'Old', value: '1' }),
]);

test('concurrent edits of different fields both survive', () => {
  const { entity, conflicts } = mergeChangeSets(base, [
    createChangeSet('a', 10, { title: 'New' }, base),
    createChangeSet('b', 20, { value: '2' }, base),
  ]);
  expect(getFieldValues(entity)).toEqual({ title: 'New', value: '2' });
  expect(conflicts).toEqual([]);
});

test('the later of two concurrent edits wins, and the other is reported', () => {
  const { entity, conflicts } = mergeChangeSets(base, [
    createChangeSet('a', 20, { value: '3' }, base),
    createChangeSet('b', 10, { value: '2' }, base),
  ]);
  expect(getFieldValues(entity).value).toBe('3');
  expect(conflicts).toEqual([{ field: 'value', discardedValue: '2' }]);
});

test('a tie goes to the higher device id', () => {
  const { entity } = mergeChangeSets(base, [
    createChangeSet('b', 10, { value: 'from b' }, base),
    createChangeSet('a', 10, { value: 'from a' }, base),
  ]);
  expect(getFieldValues(entity).value).toBe('from b');
});

test('an edit made after seeing another wins even when its clock is behind', () => {
  const { entity: futureEntity } = mergeChangeSets(base, [
    createChangeSet('b', 9e9, { value: '100' }, base),
  ]);
  const { entity } = mergeChangeSets(futureEntity, [
    createChangeSet('a', 10, { value: '200' }, futureEntity),
  ]);
  expect(getFieldValues(entity).value).toBe('200');
});

test('the order of arrival does not change the entity', () => {
  const edit = fc.record({ timeMs: fc.nat(20), field: fc.constantFrom('x', 'y'), value: fc.nat() });
  fc.assert(
    fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
      const changeSets = edits.map(({ timeMs, field, value }, index) =>
        createChangeSet(`device${index}`, timeMs, { [field]: value }),
      );
      const mergeChangeSet = (entity, changeSet) => mergeChangeSets(entity, [changeSet]).entity;
      expect(changeSets.reduceRight(mergeChangeSet, null)).toEqual(
        changeSets.reduce(mergeChangeSet, null),
      );
    }),
    { seed: 1 },
  );
});
