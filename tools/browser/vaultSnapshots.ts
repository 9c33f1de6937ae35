import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser, BrowserContext } from 'playwright-core';

import { buildDeviceUrl, type DeviceId, type VaultPreset } from '../../dev/previewProtocol';
import { PROJECT_DIRECTORY } from '../projectDirectory';
import { DeviceDriver } from './DeviceDriver';

/** Monday 11 January 2027, 09:41 in `BROWSER_LOCALE`'s time zone. */
export const START_TIME_MS = Date.parse('2027-01-11T09:41:00-05:00');
export const BROWSER_LOCALE = { locale: 'en-US', timezoneId: 'America/New_York' };

const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.expo/vault-snapshots');
/** The code that determines what a preset stores. */
const SOURCE_DIRECTORIES = ['src/core', 'dev/sample', 'dev/device', 'dev/browser', 'dev/fakes'];

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;
type OriginStorage = StorageState['origins'][number] & { indexedDB?: unknown[] };

export interface VaultRequest {
  deviceId: DeviceId;
  vault: VaultPreset;
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES.map((name) => path.join(PROJECT_DIRECTORY, name))) {
    for (const name of readdirSync(directory, { recursive: true, encoding: 'utf8' }).sort()) {
      if (/(?<!\.test)\.ts$/.test(name)) hash.update(readFileSync(path.join(directory, name)));
    }
  }
  return hash.digest('hex');
}

async function createSnapshot(
  browser: Browser,
  previewUrl: string,
  request: VaultRequest,
): Promise<OriginStorage> {
  const context = await browser.newContext(BROWSER_LOCALE);
  try {
    const page = await context.newPage();
    const deviceUrl = buildDeviceUrl({ ...request, hasSystemBars: false, timeMs: START_TIME_MS });
    await page.goto(previewUrl + deviceUrl, { waitUntil: 'commit' });
    await new DeviceDriver(page).waitForLaunch();
    return (await context.storageState({ indexedDB: true })).origins[0]!;
  } finally {
    await context.close();
  }
}

async function loadSnapshot(
  browser: Browser,
  previewUrl: string,
  request: VaultRequest,
): Promise<OriginStorage> {
  const sourceHash = hashSources();
  const cachePath = path.join(CACHE_DIRECTORY, `${request.deviceId}-${request.vault}.json`);
  if (existsSync(cachePath)) {
    const cached = JSON.parse(readFileSync(cachePath, 'utf8')) as {
      sourceHash: string;
      snapshot: OriginStorage;
    };
    if (cached.sourceHash === sourceHash) return cached.snapshot;
  }
  const snapshot = await createSnapshot(browser, previewUrl, request);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(cachePath, JSON.stringify({ sourceHash, snapshot }));
  return snapshot;
}

/** Returns browser storage in which each requested vault is already installed. */
export async function buildStorageState(
  browser: Browser,
  previewUrl: string,
  requests: VaultRequest[],
): Promise<StorageState | undefined> {
  const snapshots: OriginStorage[] = [];
  for (const request of requests) {
    if (request.vault !== 'none') snapshots.push(await loadSnapshot(browser, previewUrl, request));
  }
  if (snapshots.length === 0) return undefined;
  const originStorage: OriginStorage = {
    origin: previewUrl,
    localStorage: snapshots.flatMap((snapshot) => snapshot.localStorage),
    indexedDB: snapshots.flatMap((snapshot) => snapshot.indexedDB ?? []),
  };
  return { cookies: [], origins: [originStorage] };
}
