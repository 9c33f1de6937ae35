/**
 * A hybrid logical timestamp followed by the writer's device id. Versions compare as strings: the
 * later timestamp wins, and a tie goes to the higher device id.
 */
export type Version = string;

const TIMESTAMP_LENGTH = 9;
const RADIX = 36;

/** The result exceeds `previousVersion` even when `timeMs` is behind it. */
export function createVersion(
  timeMs: number,
  deviceId: string,
  previousVersion: Version | null,
): Version {
  const minimum = previousVersion ? getVersionTimestamp(previousVersion) + 1 : 0;
  const timestamp = Math.max(Math.floor(timeMs), minimum);
  return `${timestamp.toString(RADIX).padStart(TIMESTAMP_LENGTH, '0')}${deviceId}`;
}

function getVersionTimestamp(version: Version): number {
  return parseInt(version.slice(0, TIMESTAMP_LENGTH), RADIX);
}

export function getVersionDeviceId(version: Version): string {
  return version.slice(TIMESTAMP_LENGTH);
}

export function compareVersions(left: { version: Version }, right: { version: Version }): number {
  return Number(left.version > right.version) - Number(left.version < right.version);
}
