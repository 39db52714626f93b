import { useEffect, useState } from 'react';

import { cancelAlignment } from '@/actions/alignment';
import { checkSensors, retrySilentSensors, startSensors } from '@/actions/tracking';
import { computeMagneticModel } from '@/orientation/magneticModel';
import { OrientationTracker } from '@/orientation/orientationTracker';
import { useSettingsStore } from '@/stores/settings.store';
import { selectCanTrack, useTrackingStore } from '@/stores/tracking.store';

import { usePhysicalPosition } from './useObserver';
import { useServices } from './useServices';

/** Returns a stable tracker. It gets samples while the sky is visible and in sensor mode. */
export const useOrientationTracker = (isSkyVisible: boolean): OrientationTracker => {
  const { clock, screenRotation, sensors } = useServices();
  const [tracker] = useState(() => new OrientationTracker(sensors.platform));
  const position = usePhysicalPosition();
  const smoothing = useSettingsStore((settings) => settings.smoothing);
  const isSensorMode = useSettingsStore((settings) => settings.viewMode === 'sensor');
  const availability = useTrackingStore((state) => state.availability);
  const canTrack = useTrackingStore(selectCanTrack);
  const isActive = isSkyVisible && isSensorMode && canTrack;

  useEffect(() => {
    void checkSensors(sensors);
  }, [sensors]);

  useEffect(() => tracker.setSmoothing(smoothing), [tracker, smoothing]);

  useEffect(() => {
    tracker.setMagneticModel(position && computeMagneticModel(position, clock.getNowMs()));
  }, [tracker, position, clock]);

  useEffect(() => {
    if (isSkyVisible) retrySilentSensors();
  }, [isSkyVisible]);

  useEffect(() => {
    if (!isSensorMode) cancelAlignment();
  }, [isSensorMode]);

  useEffect(() => {
    if (!isActive) return undefined;
    return screenRotation.subscribe((rotationDeg) => tracker.setScreenRotation(rotationDeg));
  }, [tracker, screenRotation, isActive]);

  useEffect(() => {
    if (!isActive || !availability) return undefined;
    return startSensors(sensors, tracker, availability);
  }, [tracker, sensors, availability, isActive]);

  return tracker;
};
