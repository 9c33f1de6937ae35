import { Mutex } from 'async-mutex';

import type { Services } from '../services';
import type { FileSystem } from '../services/fileSystem';

type RunExclusive = <Result>(
  services: Pick<Services, 'fileSystem'>,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** One mutex for each device's storage, since a process can run several devices. */
export function createDeviceMutex(): RunExclusive {
  const mutexes = new WeakMap<FileSystem, Mutex>();
  return ({ fileSystem }, operation) => {
    const mutex = mutexes.get(fileSystem) ?? new Mutex();
    mutexes.set(fileSystem, mutex);
    return mutex.runExclusive(operation);
  };
}
