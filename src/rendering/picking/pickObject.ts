import { MathUtils, Vector2, Vector3 } from 'three';

import { countStarsWithin } from '@/catalog/starCount';
import type { Catalog, SkyObject } from '@/types/catalog';

import { computeMaxFovDeg, getDeepSkyMagnitude, isDeepSkyVisible } from '../deepSkyAppearance';
import { locateLabel } from '../labels/label';
import { computePlacement } from '../labels/labelLayout';
import type { DrawnLabel } from '../labels/labelTransitions';
import { computeDrawnDirection, computeDrawnRadiusPt, hasMarker } from '../objectAppearance';
import { unprojectFromScreen } from '../projection';
import {
  applyInverseRotation,
  computePointsPerRadian,
  type DrawnBody,
  projectHorizontal,
  type SkyView,
} from '../skyView';
import { computeExtinctionMag } from '../starAppearance';
import type { StarIndex } from './starIndex';

const PICK_RADIUS_PT = 24;
const LABEL_PADDING_PT = 3;
/** Covers refraction and proper motion, which the star index ignores. */
const SEARCH_MARGIN_RAD = MathUtils.degToRad(0.8);
/**
 * A candidate's cost is its magnitude plus this times the root of its distance in points. The root
 * rewards a direct hit, yet Sirius 12 pt away still beats any star fainter than magnitude 5.
 */
const DISTANCE_COST_MAG = 1.8;
/** A disc, a symbol, a label or a marker is at least as easy to see as a star of this magnitude. */
const PROMINENCE_MAG = { body: 0, deepSky: 3.5, label: 3, marker: 2 };
/** What the ground takes from the brightness of the objects that it covers. */
const GROUND_DIMMING_MAG = 3;
/** A star this close to the limiting magnitude is too faint to see. */
const MIN_CONTRAST_MAG = 0.3;
/** Anywhere inside a large symbol counts as this far from it, so its stars can still be hit. */
const MAX_INSIDE_DISTANCE_PT = 8;

/** Only this many of the brightest stars near a tap compete, which bounds the cost of a tap. */
const MAX_STAR_CANDIDATES = 128;

export interface PickScene {
  view: SkyView;
  catalog: Catalog;
  starIndex: StarIndex;
  drawnLabels: DrawnLabel[];
}

interface Candidate {
  object: SkyObject;
  distancePt: number;
  magnitude: number;
}

const direction = new Vector3();
const screenPosition = new Vector2();

const measureDistancePt = (tap: Vector2, objectDirection: Vector3, view: SkyView): number =>
  projectHorizontal(objectDirection, view.camera, screenPosition).distanceTo(tap);

const listLabelCandidates = (tap: Vector2, { view, drawnLabels }: PickScene): Candidate[] =>
  drawnLabels.flatMap(({ placement: { label, slot }, targetOpacity }) => {
    if (!label.object || targetOpacity === 0) return [];
    locateLabel(label, view);
    const { left, top, right, bottom } = computePlacement(label, slot, view.state.fontScale);
    const outsidePt = Math.max(left - tap.x, tap.x - right, top - tap.y, tap.y - bottom);
    const distancePt = Math.max(outsidePt - LABEL_PADDING_PT, 0);
    return { object: label.object, distancePt, magnitude: PROMINENCE_MAG.label };
  });

const listStarCandidates = (tap: Vector2, { view, catalog, starIndex }: PickScene): Candidate[] => {
  const { camera, state, opacities } = view;
  unprojectFromScreen(tap.x, tap.y, camera.fovDeg, camera.viewport, direction);
  const tapDirection = applyInverseRotation(direction, camera.horizontalToView);
  const starIndices = starIndex.findStarsNear(
    applyInverseRotation(tapDirection, camera.j2000ToHorizontal),
    PICK_RADIUS_PT / computePointsPerRadian(tapDirection, camera) + SEARCH_MARGIN_RAD,
    countStarsWithin(catalog.stars, state.magLimit),
  );
  return starIndices
    .sort((first, second) => first - second)
    .slice(0, MAX_STAR_CANDIDATES)
    .map((index) => {
      const star = catalog.stars[index]!;
      const { z: sinAltitude } = computeDrawnDirection(star, view, direction);
      const dimmingMag =
        computeExtinctionMag(sinAltitude, opacities.atmosphere) +
        (state.layers.horizon && sinAltitude < 0 ? GROUND_DIMMING_MAG : 0);
      const distancePt = measureDistancePt(tap, direction, view);
      return { object: star, distancePt, magnitude: star.magnitude + dimmingMag };
    })
    .filter(({ magnitude }) => magnitude < view.limitingMagnitude - MIN_CONTRAST_MAG);
};

const createExtendedCandidate = (
  tap: Vector2,
  object: SkyObject,
  magnitude: number,
  view: SkyView,
): Candidate => {
  computeDrawnDirection(object, view, direction);
  const centerDistancePt = measureDistancePt(tap, direction, view);
  const outsidePt = Math.max(centerDistancePt - computeDrawnRadiusPt(object, direction, view), 0);
  return {
    object,
    distancePt: Math.min(centerDistancePt, outsidePt + MAX_INSIDE_DISTANCE_PT),
    magnitude,
  };
};

const listDeepSkyCandidates = (tap: Vector2, { view, catalog }: PickScene): Candidate[] =>
  catalog.deepSkyObjects
    .filter((object) => view.camera.fovDeg <= computeMaxFovDeg(object))
    .map((object) =>
      createExtendedCandidate(
        tap,
        object,
        Math.min(getDeepSkyMagnitude(object), PROMINENCE_MAG.deepSky),
        view,
      ),
    );

/** Returns the nearest to the observer of the discs under `tap`. */
const findTappedDisc = (tap: Vector2, bodies: DrawnBody[], view: SkyView): DrawnBody | undefined =>
  bodies
    .filter((body) => measureDistancePt(tap, body.direction, view) <= body.radiusPt)
    .sort((first, second) => first.state.distanceAu - second.state.distanceAu)[0];

const findBestCandidate = (candidates: Candidate[]): Candidate | undefined => {
  let bestCandidate: Candidate | undefined;
  let minCost = Infinity;
  for (const candidate of candidates) {
    const cost = candidate.magnitude + DISTANCE_COST_MAG * Math.sqrt(candidate.distancePt);
    if (candidate.distancePt <= PICK_RADIUS_PT && cost < minCost) {
      bestCandidate = candidate;
      minCost = cost;
    }
  }
  return bestCandidate;
};

/** Returns the disc under `tap`, or else the best label or drawn object within 24 pt of it. */
export const pickObject = (tap: Vector2, scene: PickScene): SkyObject | null => {
  const { view } = scene;
  const { layers, selectedObject } = view.state;
  const bodies = view.bodies.filter(({ body }) => layers.planets || body === selectedObject);
  const tappedDisc = findTappedDisc(tap, bodies, view);
  if (tappedDisc) return tappedDisc.body;

  const candidates = [
    ...listLabelCandidates(tap, scene),
    ...listStarCandidates(tap, scene),
    ...(isDeepSkyVisible(view) ? listDeepSkyCandidates(tap, scene) : []),
    ...bodies.map(({ body, state }) =>
      createExtendedCandidate(tap, body, Math.min(state.magnitude, PROMINENCE_MAG.body), view),
    ),
  ];
  if (selectedObject && hasMarker(selectedObject)) {
    candidates.push(createExtendedCandidate(tap, selectedObject, PROMINENCE_MAG.marker, view));
  }
  return findBestCandidate(candidates)?.object ?? null;
};
