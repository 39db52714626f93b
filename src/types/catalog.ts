/** J2000 right ascension and declination, unless a name says otherwise. */
export interface EquatorialCoordinates {
  raHours: number;
  decDeg: number;
}

export interface Star extends EquatorialCoordinates {
  kind: 'star';
  /** Hipparcos number. */
  id: string;
  name: string | null;
  magnitude: number;
  bvColor: number;
  labelTier: 1 | 2;
  /** Bayer letter with its superscript as a plain digit, such as `α1`. */
  bayer: string | null;
  flamsteed: number | null;
  /** The constellation that `bayer` and `flamsteed` refer to. */
  designationConstellationId: string | null;
  /** Includes the cos(declination) factor. */
  properMotionRaMasPerYear: number;
  properMotionDecMasPerYear: number;
  distanceLy: number | null;
}

/** A star's position in a figure: `u` runs right and `v` runs down, both from 0 to 1. */
export interface ArtAnchor {
  starId: string;
  u: number;
  v: number;
}

/** Left, top, right and bottom edges, each from 0 to 1. */
export type UnitBounds = [left: number, top: number, right: number, bottom: number];

/** Where the art atlas holds a figure. */
export interface ArtTile {
  constellationId: string;
  /** The figures are greyscale, so each color channel is a page: 0 is red, 1 green, 2 blue. */
  channelIndex: number;
  atlasBounds: UnitBounds;
  /** The part of the figure's frame that the tile shows. */
  figureBounds: UnitBounds;
}

export type StarLine = [starId: string, starId: string];

/** `raHours` and `decDeg` are the center of the line stars, and `radiusDeg` encloses them. */
export interface Constellation extends EquatorialCoordinates {
  kind: 'constellation';
  /** Three-letter IAU abbreviation. */
  id: string;
  name: string;
  genitive: string;
  meaning: string;
  lines: StarLine[];
  radiusDeg: number;
  /** One position, or two for Serpens. */
  labelPositions: EquatorialCoordinates[];
  artAsset: string;
  artAnchors: ArtAnchor[];
}

/** `raHours` and `decDeg` are the center of the line stars, and `radiusDeg` encloses them. */
export interface Asterism extends EquatorialCoordinates {
  kind: 'asterism';
  id: string;
  name: string;
  lines: StarLine[];
  radiusDeg: number;
}

export type BodyId =
  'sun' | 'moon' | 'mercury' | 'venus' | 'mars' | 'jupiter' | 'saturn' | 'uranus' | 'neptune';

export interface Body {
  kind: 'body';
  id: BodyId;
  name: string;
  radiusKm: number;
  colorHex: string;
  textureAsset: string;
}

export type DeepSkyType =
  | 'galaxy'
  | 'openCluster'
  | 'globularCluster'
  | 'nebula'
  | 'planetaryNebula'
  | 'supernovaRemnant'
  | 'darkNebula'
  | 'starGroup';

export interface DeepSkyObject extends EquatorialCoordinates {
  kind: 'deepSky';
  /** The first designation without spaces, such as `M31`. */
  id: string;
  /** Common name, such as `Andromeda Galaxy`. */
  name: string | null;
  /** Best known first, such as `['M31', 'NGC 224']`. */
  designations: string[];
  type: DeepSkyType;
  magnitude: number | null;
  majorAxisArcmin: number | null;
  minorAxisArcmin: number | null;
  /** Direction of the major axis, from north through east. */
  positionAngleDeg: number;
}

export type SkyObject = Star | Body | Constellation | Asterism | DeepSkyObject;

/** Identifies an object in stored favorites, such as `star:32349`. Stable across releases. */
export type SkyObjectKey = `${SkyObject['kind']}:${string}`;

export interface Catalog {
  /** Sorted by magnitude, brightest first. */
  stars: Star[];
  starsById: ReadonlyMap<string, Star>;
  constellations: Constellation[];
  artTiles: ArtTile[];
  asterisms: Asterism[];
  bodies: Body[];
  deepSkyObjects: DeepSkyObject[];
  /** Constellation boundaries as polylines, subdivided so that great-circle segments fit them. */
  boundaries: EquatorialCoordinates[][];
}
