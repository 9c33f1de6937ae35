import { openDatabaseAsync } from 'expo-sqlite';

import { databaseDriver } from './databaseDriver';
import { Paths, setUpFakeDisk } from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
setUpFakeDisk();

async function openDatabase() {
  const statement = { executeAsync: jest.fn(), finalizeAsync: jest.fn(async () => {}) };
  const database = { prepareAsync: jest.fn(async () => statement), execAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return {
    statement,
    database,
    connection: await databaseDriver.openDatabase('data/vault/vault.db'),
  };
}

test('opens a new connection in the backup-excluded directory', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'vault.db',
    { useNewConnection: true },
    `${Paths.document.uri}data/vault`,
  );
});

test('prepares a statement once for all parameter lists', async () => {
  const { connection, database, statement } = await openDatabase();
  await connection.executeStatement('INSERT INTO t VALUES (?)', [['a'], [null]]);
  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
  expect(statement.executeAsync.mock.calls).toEqual([[['a']], [[null]]]);
});

test('finalizes a failed statement and keeps its original error', async () => {
  const { connection, statement } = await openDatabase();
  statement.executeAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('finalizeAsync has failed'));
  await expect(connection.executeStatement('', [[1]])).rejects.toThrow('UNIQUE');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('reports SQLITE_FULL as a full disk', async () => {
  const { connection, database } = await openDatabase();
  database.execAsync.mockRejectedValue(new Error('Error code 13: database or disk is full'));
  await expect(connection.executeScript('COMMIT')).rejects.toMatchObject({ code: 'diskFull' });
});
