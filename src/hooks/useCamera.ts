import { useEffect, useState } from 'react';

import { clearSlewTarget } from '@/actions/selection';
import { updateSettings } from '@/actions/settings';
import { getSkyUtcMs } from '@/actions/time';
import { computeObjectPosition } from '@/astronomy/objectPosition';
import {
  type Camera,
  createCamera,
  setCameraTracking,
  slewCamera,
  zoomCamera,
} from '@/camera/camera';
import { computeFramingFovDeg } from '@/camera/framing';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { useObserver } from './useObserver';
import { useServices } from './useServices';

/** Creates the camera, and passes it the orders that the stores hold. */
export const useCamera = (isTracking: boolean): Camera => {
  const { clock, storage } = useServices();
  const observer = useObserver();
  const fovDeg = useSettingsStore((settings) => settings.fovDeg);
  const slewTarget = useViewStore((view) => view.slewTarget);
  const [camera] = useState(() => createCamera(fovDeg));

  useEffect(() => setCameraTracking(camera, isTracking), [camera, isTracking]);

  useEffect(() => zoomCamera(camera, fovDeg), [camera, fovDeg]);

  useEffect(() => {
    if (!slewTarget) return;
    slewCamera(camera, computeObjectPosition(slewTarget, getSkyUtcMs(clock), observer));
    if ('radiusDeg' in slewTarget) {
      updateSettings(storage, { fovDeg: computeFramingFovDeg(slewTarget.radiusDeg) });
    }
    clearSlewTarget();
  }, [camera, clock, observer, slewTarget, storage]);

  return camera;
};
