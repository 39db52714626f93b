import type { Body, Constellation, EquatorialCoordinates, SkyObject } from '@/types/catalog';

import type { MoonQuarter } from '../moonPhase';
import type { TimeInterval } from '../timeSearch';

interface BaseEvent<Kind extends string, ObjectType extends SkyObject = Body> {
  kind: Kind;
  utcMs: number;
  /** The object to open the sky on. */
  object: ObjectType;
}

export interface MoonQuarterEvent extends BaseEvent<'moonQuarter'> {
  quarter: MoonQuarter;
}

export interface SeasonEvent extends BaseEvent<'season'> {
  season: 'marchEquinox' | 'juneSolstice' | 'septemberEquinox' | 'decemberSolstice';
}

/** `utcMs` is the peak, and `object` is the constellation of the radiant. */
export interface MeteorShowerEvent extends BaseEvent<'meteorShower', Constellation> {
  name: string;
  radiant: EquatorialCoordinates;
  /** Meteors per hour under a dark sky, with the radiant overhead. */
  zenithalHourlyRate: number;
  moonIlluminatedFraction: number;
}

export interface OppositionEvent extends BaseEvent<'opposition'> {
  elongationDeg: number;
}

export interface GreatestElongationEvent extends BaseEvent<'greatestElongation'> {
  /** East of the Sun is the evening sky, and west the morning sky. */
  side: 'east' | 'west';
  elongationDeg: number;
}

/** The closest approach of two planets. `object` is the one with the smaller orbit. */
export interface ConjunctionEvent extends BaseEvent<'conjunction'> {
  secondObject: Body;
  separationDeg: number;
  elongationDeg: number;
  /** The Sun's glare hides the pair. */
  isNearSun: boolean;
}

export type EclipseKind = 'penumbral' | 'partial' | 'annular' | 'total';

export interface EclipseStage {
  utcMs: number;
  eclipseKind: EclipseKind;
  /**
   * The covered fraction of the diameter: by the penumbra in a penumbral eclipse. In a total or
   * annular solar eclipse, the Moon's diameter divided by the Sun's.
   */
  magnitude: number;
}

/**
 * `utcMs`, `eclipseKind` and `magnitude` describe the deepest stage that the observer can see.
 * That is `peak`, unless the body rises after it or sets before it.
 */
export interface EclipseEvent extends BaseEvent<'lunarEclipse' | 'solarEclipse'>, EclipseStage {
  /** How much happens above the horizon. A solar eclipse that is `none` is not listed. */
  visibility: 'whole' | 'part' | 'none';
  peak: EclipseStage;
  /** From the first contact to the last, with the penumbral phase of a lunar eclipse. */
  span: TimeInterval;
  partialPhase: TimeInterval | null;
  /** Totality or annularity. */
  centralPhase: TimeInterval | null;
}

export type SkyEvent =
  | MoonQuarterEvent
  | SeasonEvent
  | MeteorShowerEvent
  | OppositionEvent
  | GreatestElongationEvent
  | ConjunctionEvent
  | EclipseEvent;
