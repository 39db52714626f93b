import type { KeyValueStorage } from '@/services/keyValueStorage';

const lastTasks = new WeakMap<KeyValueStorage, Promise<unknown>>();

/** Runs `task` once every earlier task of `storage` has settled, so that writes keep their order. */
export const enqueueTask = <Result>(
  storage: KeyValueStorage,
  task: () => Promise<Result>,
): Promise<Result> => {
  const result = (lastTasks.get(storage) ?? Promise.resolve()).then(task, task);
  lastTasks.set(storage, result);
  return result;
};
