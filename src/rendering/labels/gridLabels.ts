import { MathUtils, type Vector3 } from 'three';

import { convertVectorToEquatorial, DEG_PER_RA_HOUR } from '@/astronomy/frames';

import { createSphericalDirection, GRID } from '../grid';
import { ReferenceFrame } from '../skyView';
import { createLabel, type Label } from './label';
import { LABEL_STYLES, type LabelStyle } from './labelStyles';

/** Nearer to a pole, the meridians are too close together for their values. */
const MAX_ROW_LATITUDE_DEG = 75;
/** The labelled row or column changes once the view's center is this many grid steps from it. */
const SWITCH_DISTANCE_STEPS = 0.6;

/** Returns the values of a grid's lines, given the view's center in the grid's frame. */
export type GridLabelSource = (centerDirection: Vector3) => Label[];

const formatLatitude = (latitudeDeg: number): string =>
  latitudeDeg > 0 ? `+${latitudeDeg}°` : `${latitudeDeg}°`.replace('-', '−');

/** Returns the multiple of `stepDeg` nearest to `valueDeg`, or `currentDeg` while that is close. */
const snapToStep = (valueDeg: number, stepDeg: number, currentDeg: number): number =>
  Math.abs(valueDeg - currentDeg) < SWITCH_DISTANCE_STEPS * stepDeg
    ? currentDeg
    : Math.round(valueDeg / stepDeg) * stepDeg;

/** The values stand along the parallel and the meridian that are nearest to the view's center. */
const createGridLabelSource = (
  frame: ReferenceFrame,
  style: LabelStyle,
  formatLongitude: (longitudeDeg: number) => string,
): GridLabelSource => {
  let rowLatitudeDeg = NaN;
  let columnLongitudeDeg = NaN;
  let rowLabels: Label[] = [];
  let columnLabels: Label[] = [];

  const createValueLabel = (text: string, longitudeDeg: number, latitudeDeg: number): Label =>
    createLabel(text, style, frame, createSphericalDirection(longitudeDeg, latitudeDeg));

  return (centerDirection) => {
    const { raHours, decDeg } = convertVectorToEquatorial(centerDirection);
    const latitudeDeg = snapToStep(decDeg, GRID.parallelStepDeg, rowLatitudeDeg);
    const longitudeDeg = snapToStep(
      raHours * DEG_PER_RA_HOUR,
      GRID.meridianStepDeg,
      columnLongitudeDeg,
    );

    if (latitudeDeg !== rowLatitudeDeg) {
      rowLatitudeDeg = latitudeDeg;
      // Between two parallels, a meridian's value cannot be mistaken for theirs.
      const anchorLatitudeDeg = MathUtils.clamp(
        latitudeDeg + GRID.parallelStepDeg / 2,
        -MAX_ROW_LATITUDE_DEG,
        MAX_ROW_LATITUDE_DEG,
      );
      rowLabels = GRID.longitudesDeg.map((valueDeg) =>
        createValueLabel(formatLongitude(valueDeg), valueDeg, anchorLatitudeDeg),
      );
    }
    if (longitudeDeg !== columnLongitudeDeg) {
      columnLongitudeDeg = longitudeDeg;
      columnLabels = GRID.latitudesDeg.map((valueDeg) =>
        createValueLabel(formatLatitude(valueDeg), longitudeDeg, valueDeg),
      );
    }
    return [...rowLabels, ...columnLabels];
  };
};

export const createEquatorialGridLabelSource = (): GridLabelSource =>
  createGridLabelSource(
    ReferenceFrame.EquatorOfDate,
    LABEL_STYLES.equatorialGrid,
    (longitudeDeg) => `${longitudeDeg / DEG_PER_RA_HOUR}h`,
  );

/** Longitude runs from east toward north, and azimuth from north toward east. */
export const createHorizontalGridLabelSource = (): GridLabelSource =>
  createGridLabelSource(
    ReferenceFrame.Horizontal,
    LABEL_STYLES.horizontalGrid,
    (longitudeDeg) => `${MathUtils.euclideanModulo(90 - longitudeDeg, 360)}°`,
  );
