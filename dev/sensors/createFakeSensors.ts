import type { SensorKind, SensorSample } from '@/orientation/sensorSample';
import type { ScreenRotationSource } from '@/services/screenRotationSource';
import type { SensorSource } from '@/services/sensorSource';

import { fetchRecording } from './recording';
import { SENSOR_SETS, type SensorScenario } from './sensorScenario';
import { createSimulatedPhone, SAMPLE_RATE_HZ, type SimulatedPhone } from './simulatedPhone';

const ROTATION_POLL_INTERVAL_MS = 100;
/** Samples queue while the JavaScript thread is busy. Older ones are dropped, which is a gap. */
const MAX_BACKLOG_S = 10;

interface Subscription {
  kind: SensorKind;
  onSample: (sample: SensorSample) => void;
}

export interface FakeSensorSource extends SensorSource {
  /** Returns the number of active subscriptions of each sensor. */
  getSubscriptionCounts(): Record<SensorKind, number>;
}

export interface FakeSensors {
  sensors: FakeSensorSource;
  screenRotation: ScreenRotationSource;
  phone: SimulatedPhone;
}

const mapSensors = <Value>(getValue: (kind: SensorKind) => Value): Record<SensorKind, Value> => ({
  gyroscope: getValue('gyroscope'),
  accelerometer: getValue('accelerometer'),
  magnetometer: getValue('magnetometer'),
});

/** The recording starts when it has loaded, and plays once. */
const createRecordingReader = (
  url: string,
  phone: SimulatedPhone,
): SimulatedPhone['readSamples'] => {
  let samples: SensorSample[] = [];
  void fetchRecording(url).then((recording) => {
    const offsetS = phone.getTimeS();
    samples = recording.map((sample) => ({ ...sample, timestampS: sample.timestampS + offsetS }));
  });
  return (startS, endS) =>
    samples.filter(({ timestampS }) => timestampS > startS && timestampS <= endS);
};

export const createFakeSensors = (scenario: SensorScenario): FakeSensors => {
  const phone = createSimulatedPhone(scenario);
  const availableKinds: SensorKind[] = SENSOR_SETS[scenario.availableSensors];
  const readSamples = scenario.recordingUrl
    ? createRecordingReader(scenario.recordingUrl, phone)
    : phone.readSamples;
  const subscriptions = new Set<Subscription>();
  let emitTimer: ReturnType<typeof setInterval> | undefined;
  let emittedUntilS = 0;

  const emitSamples = (): void => {
    const nowS = phone.getTimeS();
    for (const sample of readSamples(Math.max(emittedUntilS, nowS - MAX_BACKLOG_S), nowS)) {
      for (const { kind, onSample } of subscriptions) {
        if (kind === sample.kind && availableKinds.includes(kind)) onSample(sample);
      }
    }
    emittedUntilS = nowS;
  };

  const sensors: FakeSensorSource = {
    platform: scenario.sensorPlatform,
    getAvailability: async () => mapSensors((kind) => availableKinds.includes(kind)),
    getSubscriptionCounts: () =>
      mapSensors((kind) => [...subscriptions].filter((entry) => entry.kind === kind).length),
    subscribe: (kind, onSample) => {
      if (subscriptions.size === 0) {
        emittedUntilS = phone.getTimeS();
        emitTimer = setInterval(emitSamples, 1000 / SAMPLE_RATE_HZ);
      }
      const subscription = { kind, onSample };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        if (subscriptions.size === 0) clearInterval(emitTimer);
      };
    },
  };

  const screenRotation: ScreenRotationSource = {
    subscribe: (onRotation) => {
      const reportRotation = (): void => onRotation(phone.getScreenRotationDeg());
      const pollTimer = setInterval(reportRotation, ROTATION_POLL_INTERVAL_MS);
      reportRotation();
      return () => clearInterval(pollTimer);
    },
  };

  return { sensors, screenRotation, phone };
};
