import type { Services } from '../services';
import type { FileSystem } from '../services/fileSystem';
import type { Unsubscribe } from '../services/subscription';

/** One count for each device's storage, since a process can run several devices. */
const suspensionCounts = new WeakMap<FileSystem, number>();

function addToSuspensionCount(fileSystem: FileSystem, increment: number): void {
  suspensionCounts.set(fileSystem, (suspensionCounts.get(fileSystem) ?? 0) + increment);
}

/**
 * Stops new in-app backups, a running one included, from deleting older ones, until the returned
 * function is called. The first backup after that prunes what was kept.
 */
export function suspendPruning({ fileSystem }: Services): Unsubscribe {
  addToSuspensionCount(fileSystem, 1);
  return () => addToSuspensionCount(fileSystem, -1);
}

export function isPruningSuspended({ fileSystem }: Services): boolean {
  return (suspensionCounts.get(fileSystem) ?? 0) > 0;
}
