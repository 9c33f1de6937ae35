import { createTestServices } from '../../../tests/support/createTestServices';
import { readFileSizes } from '../../core/storage/files';

async function openTestDatabase({ fileSystem, databaseDriver } = createTestServices()) {
  await fileSystem.createDirectory('data');
  const database = await databaseDriver.openDatabase('data/test.db');
  await database.executeScript('CREATE TABLE items (value)');
  return database;
}

test.each([
  ['text', 'Größe'],
  ['a timestamp', 1_800_000_000_000],
  ['null', null],
  ['an offset view', Uint8Array.of(1, 2, 3).subarray(1)],
])('reads back %s', async (_name, value) => {
  const database = await openTestDatabase();
  await database.executeStatement('INSERT INTO items VALUES (?)', [[value]]);
  expect(await database.selectRows('SELECT value FROM items')).toEqual([{ value }]);
});

test('reports a full database as diskFull', async () => {
  const database = await openTestDatabase();
  await database.executeScript('PRAGMA max_page_count = 2');
  await expect(
    database.executeStatement('INSERT INTO items VALUES (?)', [[new Uint8Array(100_000)]]),
  ).rejects.toMatchObject({ code: 'diskFull' });
});

test('closing empties the write-ahead log', async () => {
  const services = createTestServices();
  const database = await openTestDatabase(services);
  await database.executeScript('PRAGMA journal_mode = WAL');
  await database.executeStatement('INSERT INTO items VALUES (?)', [[1]]);

  await database.close();

  const fileSizes = await readFileSizes(services.fileSystem, 'data');
  expect(fileSizes.get('test.db-wal') ?? 0).toBe(0);
});

test('closing rolls back an open transaction and releases its lock', async () => {
  const services = createTestServices();
  const database = await openTestDatabase(services);
  await database.executeScript('BEGIN IMMEDIATE');
  await database.executeStatement('INSERT INTO items VALUES (?)', [[1]]);

  await database.close();

  const reopened = await services.databaseDriver.openDatabase('data/test.db');
  await reopened.executeStatement('INSERT INTO items VALUES (?)', [[2]]);
  expect(await reopened.selectRows('SELECT value FROM items')).toEqual([{ value: 2 }]);
});
