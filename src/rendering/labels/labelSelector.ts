import { MathUtils, type Vector3 } from 'three';

import { convertHorizontalToVector } from '@/astronomy/frames';
import { TWILIGHT_LIMITS_DEG } from '@/astronomy/twilight';
import { countStarsWithin } from '@/catalog/starCount';
import type { BodyId, Catalog, SkyObject } from '@/types/catalog';

import { computeMaxFovDeg, isDeepSkyVisible } from '../deepSkyAppearance';
import { createEclipticDirections } from '../grid';
import { hasMarker } from '../objectAppearance';
import { isInViewport } from '../projection';
import { createRange } from '../range';
import { applyInverseRotation, ReferenceFrame, type SkyView } from '../skyView';
import type { SkyStrings } from '../types';
import { createEquatorialGridLabelSource, createHorizontalGridLabelSource } from './gridLabels';
import { createLabel, type Label, locateLabel } from './label';
import { LABEL_STYLES } from './labelStyles';
import { createObjectLabels } from './objectLabels';

const TIER_2_MAX_FOV_DEG = 60;
const FAINT_BODY_IDS: BodyId[] = ['uranus', 'neptune'];
/** Covers refraction and proper motion, which the first, coarse visibility test ignores. */
const CULLING_MARGIN_RAD = MathUtils.degToRad(1);

/** Returns the located labels that every rule but collision allows, most important first. */
export type LabelSelector = (view: SkyView) => Label[];

const createCompassLabels = ({ compassPoints }: SkyStrings): Label[] =>
  compassPoints.map((text, index) =>
    createLabel(
      text,
      index % 2 === 0 ? LABEL_STYLES.cardinalPoint : LABEL_STYLES.intercardinalPoint,
      ReferenceFrame.Horizontal,
      convertHorizontalToVector({ altitudeDeg: 0, azimuthDeg: 45 * index }),
    ),
  );

const createSelectionLabels = (catalog: Catalog, object: SkyObject): Label[] =>
  createObjectLabels(
    catalog,
    [object],
    hasMarker(object) ? LABEL_STYLES.selection : LABEL_STYLES.regionSelection,
  );

export const createLabelSelector = (catalog: Catalog, strings: SkyStrings): LabelSelector => {
  const namedStars = catalog.stars.filter(({ name }) => name !== null);
  const tier1Stars = namedStars.filter(({ labelTier }) => labelTier === 1);
  const tier2Stars = namedStars.filter(({ labelTier }) => labelTier === 2);
  const deepSkyEntries = catalog.deepSkyObjects
    .map((object) => ({ object, maxFovDeg: computeMaxFovDeg(object) }))
    .sort((first, second) => second.maxFovDeg - first.maxFovDeg);

  const compassLabels = createCompassLabels(strings);
  const bodyLabels = catalog.bodies.flatMap((body) =>
    createObjectLabels(
      catalog,
      [body],
      FAINT_BODY_IDS.includes(body.id) ? LABEL_STYLES.faintBody : LABEL_STYLES.body,
    ),
  );
  const tier1Labels = createObjectLabels(catalog, tier1Stars, LABEL_STYLES.brightStar);
  const tier2Labels = createObjectLabels(catalog, tier2Stars, LABEL_STYLES.star);
  const constellationLabels = createObjectLabels(
    catalog,
    catalog.constellations,
    LABEL_STYLES.constellation,
  );
  const asterismLabels = createObjectLabels(catalog, catalog.asterisms, LABEL_STYLES.asterism);
  const deepSkyLabels = createObjectLabels(
    catalog,
    deepSkyEntries.map(({ object }) => object),
    LABEL_STYLES.deepSky,
  );

  const eclipticLabels = createEclipticDirections(createRange(15, 360, 60)).map((anchor) =>
    createLabel(strings.ecliptic, LABEL_STYLES.ecliptic, ReferenceFrame.J2000, anchor),
  );
  const getEquatorialGridLabels = createEquatorialGridLabelSource();
  const getHorizontalGridLabels = createHorizontalGridLabelSource();
  let selectionLabels: Label[] = [];

  return (view) => {
    const { camera, sunAltitudeDeg } = view;
    const { layers, extraLayers, labelDensity, magLimit, selectedObject } = view.state;
    const { centerDirection, fovDeg } = camera;
    const j2000Center = applyInverseRotation(centerDirection, camera.j2000ToHorizontal);
    const minCosine = Math.cos(camera.viewRadiusRad + CULLING_MARGIN_RAD);

    if (selectedObject !== selectionLabels[0]?.object) {
      selectionLabels = selectedObject ? createSelectionLabels(catalog, selectedObject) : [];
    }
    for (const label of selectionLabels) locateLabel(label, view);
    const labels = selectionLabels.filter(({ screenPosition }) =>
      isInViewport(screenPosition, camera.viewport, 0),
    );

    const addLabel = (label: Label): void => {
      if (selectedObject && label.object === selectedObject) return;
      locateLabel(label, view);
      if (layers.horizon && label.isBelowHorizon) return;
      if (isInViewport(label.screenPosition, camera.viewport, 0)) labels.push(label);
    };
    const addLabelsAround = (center: Vector3, group: Label[]): void => {
      for (const label of group) if (label.anchor.dot(center) >= minCosine) addLabel(label);
    };

    const hasStarLabels =
      layers.labels && !(layers.atmosphere && sunAltitudeDeg > TWILIGHT_LIMITS_DEG.civil);
    addLabelsAround(centerDirection, compassLabels);
    if (layers.planets) bodyLabels.forEach(addLabel);
    if (hasStarLabels) addLabelsAround(j2000Center, tier1Labels);
    if (layers.lines || layers.art) addLabelsAround(j2000Center, constellationLabels);
    if (extraLayers.asterisms) addLabelsAround(j2000Center, asterismLabels);
    if (layers.labels && isDeepSkyVisible(view)) {
      addLabelsAround(
        j2000Center,
        deepSkyLabels.filter((_, index) => fovDeg <= deepSkyEntries[index]!.maxFovDeg),
      );
    }
    if (hasStarLabels && labelDensity === 'all' && fovDeg <= TIER_2_MAX_FOV_DEG) {
      addLabelsAround(j2000Center, tier2Labels.slice(0, countStarsWithin(tier2Stars, magLimit)));
    }
    if (extraLayers.ecliptic) addLabelsAround(j2000Center, eclipticLabels);
    if (layers.grid) {
      const centerOfDate = applyInverseRotation(centerDirection, camera.equatorOfDateToHorizontal);
      addLabelsAround(centerOfDate, getEquatorialGridLabels(centerOfDate));
    }
    if (extraLayers.horizontalGrid) {
      addLabelsAround(centerDirection, getHorizontalGridLabels(centerDirection));
    }
    return labels;
  };
};
