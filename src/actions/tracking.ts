import type { OrientationTracker } from '@/orientation/orientationTracker';
import { SENSOR_KINDS, type SensorAvailability } from '@/orientation/sensorSample';
import type { SensorSource } from '@/services/sensorSource';
import { useTrackingStore } from '@/stores/tracking.store';

const STATUS_INTERVAL_MS = 250;
/**
 * The notice is due within 3 s. Checks are counted, not timed, because samples wait behind a busy
 * JavaScript thread as the timer does.
 */
const MAX_SILENT_CHECK_COUNT = 11;

export const checkSensors = async (sensors: SensorSource): Promise<void> =>
  useTrackingStore.setState({ availability: await sensors.getAvailability() });

/** Shows a dismissed notice again, and gives silent sensors another attempt. */
export const showSensorNotice = (): void =>
  useTrackingStore.setState({ isNoticeDismissed: false, isSilent: false });

export const dismissSensorNotice = (): void =>
  useTrackingStore.setState({ isNoticeDismissed: true });

export const retrySilentSensors = (): void => useTrackingStore.setState({ isSilent: false });

const publishTrackerStatus = (tracker: OrientationTracker): void => {
  const { needsCalibration, alignmentStatus } = useTrackingStore.getState();
  if (needsCalibration !== tracker.needsCalibration()) {
    useTrackingStore.setState({ needsCalibration: tracker.needsCalibration() });
  }
  if (alignmentStatus === 'aligned' && !tracker.isAligned()) {
    useTrackingStore.setState({ alignmentStatus: 'lost', isNoticeDismissed: false });
  }
};

/** Feeds `tracker` and publishes its status until the returned function is called. */
export const startSensors = (
  sensors: SensorSource,
  tracker: OrientationTracker,
  availability: SensorAvailability,
): (() => void) => {
  const headingSensor = availability.magnetometer ? 'magnetometer' : 'gyroscope';
  const silentCheckCounts = { gyroscope: 0, accelerometer: 0, magnetometer: 0 };

  const unsubscribeFunctions = SENSOR_KINDS.filter((kind) => availability[kind]).map((kind) =>
    sensors.subscribe(kind, (sample) => {
      silentCheckCounts[kind] = 0;
      tracker.addSample(sample);
    }),
  );

  const statusTimer = setInterval(() => {
    publishTrackerStatus(tracker);
    for (const kind of ['accelerometer', headingSensor] as const) {
      silentCheckCounts[kind] += 1;
      if (silentCheckCounts[kind] >= MAX_SILENT_CHECK_COUNT) {
        useTrackingStore.setState({
          isSilent: true,
          isNoticeDismissed: false,
          alignmentTarget: null,
        });
      }
    }
  }, STATUS_INTERVAL_MS);

  return () => {
    clearInterval(statusTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    tracker.suspendTracking();
    publishTrackerStatus(tracker);
  };
};
