import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../wakeLock';

const TAG = 'sky';

/** Android rejects both calls when its activity is gone, and then no screen is there to keep on. */
const ignoreRejection = (): void => undefined;

export const expoWakeLock: WakeLock = {
  acquireLock: () => {
    activateKeepAwakeAsync(TAG).catch(ignoreRejection);
    return () => void deactivateKeepAwake(TAG).catch(ignoreRejection);
  },
};
