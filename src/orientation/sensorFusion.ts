import { MathUtils, Quaternion, Vector3 } from 'three';

import { AttitudeFilter } from './attitudeFilter';
import { CalibrationMonitor } from './calibrationMonitor';
import { Compass } from './compass';
import { computeLowPassWeight } from './lowPass';
import { rotateInDeviceFrame } from './rotation';
import { NOMINAL_INTERVAL_S, SampleTimeline } from './sampleTimeline';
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
/** With no gyroscope the tilt follows the accelerometer, trading noise against lag. */
const DIRECT_TILT_TIME_CONSTANT_S = 0.12;

const createTimelines = (): Record<SensorKind, SampleTimeline> => ({
  gyroscope: new SampleTimeline(),
  accelerometer: new SampleTimeline(),
  magnetometer: new SampleTimeline(),
});

const sampleVector = new Vector3();
const attitudeAtSample = new Quaternion();

/** Validates raw samples, detects gaps, and passes each sample to the filter or the compass. */
export class SensorFusion {
  readonly filter: AttitudeFilter;
  readonly compass: Compass;
  calibrationMonitor = new CalibrationMonitor();
  /** If no field arrives in time, `tracking` begins with an arbitrary heading. */
  phase: 'awaitingGravity' | 'awaitingField' | 'tracking' = 'awaitingGravity';
  /** The sensor time that the filter's attitude refers to. */
  attitudeTimestampS = 0;
  gyroscopeIntervalS = NOMINAL_INTERVAL_S;

  private timelines = createTimelines();
  private startTimestampS = 0;
  private hasReceivedField = false;

  constructor(private readonly platform: SensorPlatform) {
    this.filter = new AttitudeFilter(platform);
    this.compass = new Compass(this.filter);
  }

  /** Discards the attitude, because the phone may have turned unobserved. The bias is kept. */
  restartTracking(): void {
    if (!this.hasReceivedField) this.compass.clearAlignment();
    this.compass.restartHeading();
    this.calibrationMonitor = new CalibrationMonitor();
    this.timelines = createTimelines();
    this.phase = 'awaitingGravity';
  }

  addSample(sample: SensorSample): void {
    if (!isValidSample(sample)) return;
    const { kind, timestampS } = sample;
    const elapsedS = this.timelines[kind].addTimestamp(timestampS);
    if (elapsedS === 'gap' && kind !== 'magnetometer') this.restartTracking();
    if (typeof elapsedS !== 'number') return;
    if (this.phase === 'awaitingGravity' && kind !== 'accelerometer') return;

    sampleVector.copy(sample);
    if (kind === 'gyroscope') this.addRate(sampleVector, timestampS, elapsedS);
    else if (kind === 'accelerometer') this.addAcceleration(sampleVector, timestampS, elapsedS);
    else this.addField(sampleVector, timestampS, elapsedS);
  }

  /** Writes the attitude at `timestampS`, assuming that the latest rate holds. */
  extrapolateAttitude(timestampS: number, deviceToHorizontal: Quaternion): Quaternion {
    return rotateInDeviceFrame(
      deviceToHorizontal.copy(this.filter.deviceToHorizontal),
      this.filter.rateRadPerS,
      timestampS - this.attitudeTimestampS,
    );
  }

  private addRate(rateRadPerS: Vector3, timestampS: number, elapsedS: number): void {
    this.filter.integrateRate(rateRadPerS, elapsedS);
    this.attitudeTimestampS = timestampS;
    this.gyroscopeIntervalS = elapsedS;
  }

  private addAcceleration(accelerationG: Vector3, timestampS: number, elapsedS: number): void {
    const { filter } = this;
    accelerationG.multiplyScalar(ACCELEROMETER_SIGNS[this.platform]);
    if (this.phase === 'awaitingGravity') {
      filter.resetAttitude(accelerationG);
      this.phase = 'awaitingField';
      this.startTimestampS = timestampS;
      this.attitudeTimestampS = timestampS;
    } else if (this.timelines.gyroscope.isActiveAt(timestampS)) {
      filter.observeAcceleration(accelerationG, elapsedS);
    } else {
      const weight = computeLowPassWeight(elapsedS, DIRECT_TILT_TIME_CONSTANT_S);
      filter.turnTowardLevel(accelerationG, weight);
      filter.rateRadPerS.set(0, 0, 0);
      this.attitudeTimestampS = timestampS;
    }

    if (timestampS - this.startTimestampS > MAX_SAMPLE_INTERVAL_S) this.phase = 'tracking';
    const headingSigmaDeg = MathUtils.radToDeg(filter.getHeadingSigmaRad());
    this.calibrationMonitor.addAccuracy(this.compass, headingSigmaDeg, elapsedS);
  }

  private addField(fieldUt: Vector3, timestampS: number, elapsedS: number): void {
    if (Math.abs(timestampS - this.attitudeTimestampS) > MAX_SAMPLE_INTERVAL_S) return;
    this.extrapolateAttitude(timestampS - MAGNETOMETER_LATENCY_S, attitudeAtSample);
    const hasGyroscope = this.timelines.gyroscope.isActiveAt(timestampS);
    this.compass.addField(fieldUt.applyQuaternion(attitudeAtSample), elapsedS, hasGyroscope);
    this.hasReceivedField = true;
    this.phase = 'tracking';
  }
}
