import { Quaternion, Vector3 } from 'three';

import { AttitudeFilter } from './attitudeFilter';
import { Compass } from './compass';
import { computeLowPassWeight } from './lowPass';
import { rotateInDeviceFrame } from './rotation';
import {
  ACCELEROMETER_SIGNS,
  isValidSample,
  MAX_SAMPLE_INTERVAL_S,
  type SensorKind,
  type SensorPlatform,
  type SensorSample,
} from './sensorSample';

/** A magnetometer sample describes the field this long before its timestamp. */
const MAGNETOMETER_LATENCY_S = 0.025;
/** Stands in for the interval before a sensor's first sample. */
const NOMINAL_INTERVAL_S = 1 / 60;
/** With no gyroscope the tilt follows the accelerometer, trading noise against lag. */
const DIRECT_TILT_TIME_CONSTANT_S = 0.12;

const createTimestamps = (): Record<SensorKind, number> => ({
  gyroscope: -Infinity,
  accelerometer: -Infinity,
  magnetometer: -Infinity,
});

const reading = new Vector3();
const attitudeAtSample = new Quaternion();

/** Validates raw samples, detects gaps, and passes each sample to the filter or the compass. */
export class SensorFusion {
  readonly filter: AttitudeFilter;
  readonly compass: Compass;
  /** False until the first accelerometer sample after a restart. */
  hasAttitude = false;
  /** The sensor time that the filter's attitude refers to. */
  attitudeTimestampS = 0;
  /** The interval between the last two attitudes. */
  attitudeIntervalS = NOMINAL_INTERVAL_S;

  private timestampsS = createTimestamps();

  constructor(private readonly platform: SensorPlatform) {
    this.filter = new AttitudeFilter(platform);
    this.compass = new Compass(this.filter);
  }

  /** Discards the attitude, because the phone may have turned unobserved. The bias is kept. */
  restartTracking(): void {
    const hasCompass = this.timestampsS.magnetometer > -Infinity;
    if (this.hasAttitude && !hasCompass) this.compass.clearAlignment();
    this.compass.hasHeading = false;
    this.hasAttitude = false;
    this.timestampsS = createTimestamps();
  }

  addSample(sample: SensorSample): void {
    if (!isValidSample(sample)) return;
    const { kind, timestampS } = sample;
    let elapsedS = timestampS - this.timestampsS[kind];
    // A large step backward also restarts, so that one wrong timestamp cannot block later samples.
    if (Math.abs(elapsedS) > MAX_SAMPLE_INTERVAL_S) {
      if (Number.isFinite(elapsedS) && kind !== 'magnetometer') this.restartTracking();
      elapsedS = NOMINAL_INTERVAL_S;
    }
    if (elapsedS <= 0) return;
    this.timestampsS[kind] = timestampS;

    reading.set(sample.x, sample.y, sample.z);
    if (kind === 'accelerometer') this.addAcceleration(timestampS, elapsedS);
    else if (!this.hasAttitude) return;
    else if (kind === 'gyroscope') this.addRate(timestampS, elapsedS);
    else this.addField(timestampS, elapsedS);
  }

  /** Writes the attitude at `timestampS`, assuming that the latest rate holds. */
  extrapolateAttitude(timestampS: number, deviceToHorizontal: Quaternion): Quaternion {
    return rotateInDeviceFrame(
      deviceToHorizontal.copy(this.filter.deviceToHorizontal),
      this.filter.rateRadPerS,
      timestampS - this.attitudeTimestampS,
    );
  }

  private hasGyroscope(timestampS: number): boolean {
    return timestampS - this.timestampsS.gyroscope <= MAX_SAMPLE_INTERVAL_S;
  }

  private addRate(timestampS: number, elapsedS: number): void {
    this.filter.integrateRate(reading, elapsedS);
    this.attitudeTimestampS = timestampS;
    this.attitudeIntervalS = elapsedS;
  }

  private addAcceleration(timestampS: number, elapsedS: number): void {
    const { filter } = this;
    reading.multiplyScalar(ACCELEROMETER_SIGNS[this.platform]);
    if (!this.hasAttitude) {
      filter.resetAttitude(reading);
      this.hasAttitude = true;
      this.attitudeTimestampS = timestampS;
    } else if (this.hasGyroscope(timestampS)) {
      filter.observeAcceleration(reading, elapsedS);
    } else {
      filter.rateRadPerS.set(0, 0, 0);
      filter.turnTowardLevel(reading, computeLowPassWeight(elapsedS, DIRECT_TILT_TIME_CONSTANT_S));
      this.attitudeTimestampS = timestampS;
    }
  }

  private addField(timestampS: number, elapsedS: number): void {
    if (Math.abs(timestampS - this.attitudeTimestampS) > MAX_SAMPLE_INTERVAL_S) return;
    this.extrapolateAttitude(timestampS - MAGNETOMETER_LATENCY_S, attitudeAtSample);
    reading.applyQuaternion(attitudeAtSample);
    this.compass.addField(reading, elapsedS, this.hasGyroscope(timestampS));
  }
}
