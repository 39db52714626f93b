import fc from 'fast-check';

import { loadCatalog } from '@/catalog/loadCatalog';

import { readDataAsset } from '../../../dev/nodeAssets';
import { ALL_LAYERS, buildSceneView, SCENES, SKY_STRINGS } from '../../../dev/testing/skyScene';
import { createLabelController } from './labelController';
import { createLabelSelector } from './labelSelector';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

/** Returns a function that lays out a scene `elapsedMs` after the previous one. */
const startController = () => {
  const controller = createLabelController(catalog, SKY_STRINGS);
  let frameTimeMs = 0;
  return (scene, elapsedMs = 100) => {
    controller.invalidateLayout();
    const view = buildSceneView(catalog, scene);
    frameTimeMs += elapsedMs;
    // One update selects the labels, and the next lays them out.
    controller.update(view, frameTimeMs, true);
    controller.update(view, frameTimeMs, true);
    return controller.getDrawnLabels();
  };
};

const getText = ({ placement }) => placement.label.text;

const listOverlaps = (drawnLabels) =>
  drawnLabels.flatMap(({ placement: first }, index) =>
    drawnLabels
      .slice(index + 1)
      .map(({ placement }) => placement)
      .filter((second) => Math.min(first.right, second.right) > Math.max(first.left, second.left))
      .filter((second) => Math.min(first.bottom, second.bottom) > Math.max(first.top, second.top))
      .map((second) => [first.label.text, second.label.text]),
  );

const crowdedScenes = fc.record({
  center: fc.record({
    altitudeDeg: fc.integer({ min: -90, max: 90 }),
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
  }),
  latitudeDeg: fc.integer({ min: -90, max: 90 }),
  fovDeg: fc.integer({ min: 20, max: 100 }),
  fontScale: fc.constantFrom(1, 1.4, 2),
  widthPt: fc.constantFrom(360, 844),
  heightPt: fc.constantFrom(390, 640),
  layers: fc.constant(ALL_LAYERS),
  labelDensity: fc.constant('all'),
});

it('never overlaps two labels, including those that fade out', () => {
  const layOut = startController();
  const property = fc.property(crowdedScenes, (scene) => {
    layOut(scene);
    expect(listOverlaps(layOut({ ...scene, fovDeg: 1.2 * scene.fovDeg }))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

it('never drops the label of a planet or a tier-1 star', () => {
  const layOut = startController();
  const selectLabels = createLabelSelector(catalog, SKY_STRINGS);
  const property = fc.property(crowdedScenes, (scene) => {
    const expectedTexts = selectLabels(buildSceneView(catalog, scene))
      .filter(({ object }) => object?.kind === 'body' || object?.labelTier === 1)
      .map(({ text }) => text);
    expect(layOut(scene).map(getText)).toEqual(expect.arrayContaining(expectedTexts));
  });
  fc.assert(property, {
    seed: 1,
    examples: [[{ fovDeg: 100, fontScale: 2, widthPt: 360, heightPt: 640 }]],
  });
});

it.each([20, 60, 100])('names both planets of a close conjunction at %d°', (fovDeg) => {
  const drawnLabels = startController()({ ...SCENES.conjunction, fovDeg });
  expect(drawnLabels.map(getText)).toEqual(expect.arrayContaining(['Venus', 'Mars']));
  expect(listOverlaps(drawnLabels)).toEqual([]);
});

it('keeps every label in its slot while the view trembles', () => {
  const layOut = startController();
  const layouts = Array.from({ length: 12 }, (_, index) => {
    const center = { altitudeDeg: 35, azimuthDeg: 170 + 0.2 * (index % 2) };
    const drawnLabels = layOut({ center, layers: ALL_LAYERS, labelDensity: 'all' });
    return drawnLabels.map((drawnLabel) => [
      getText(drawnLabel),
      drawnLabel.placement.slot,
      drawnLabel.targetOpacity,
    ]);
  });
  expect(layouts.at(-1)).toEqual(layouts.at(-2));
});

it('follows the system text size', () => {
  const measureSirius = (fontScale) => {
    const { placement } = startController()({ fontScale }).find(
      (drawnLabel) => getText(drawnLabel) === 'Sirius',
    );
    return placement.right - placement.left;
  };
  expect(measureSirius(2)).toBeCloseTo(2 * measureSirius(1));
});

it('fades a label in, and out again when its layer is switched off', () => {
  const layOut = startController();
  const opacities = [['labels'], ['labels'], [], [], []].map(
    (layers) =>
      layOut({ layers }, 125).find((drawnLabel) => getText(drawnLabel) === 'Sirius')?.opacity,
  );
  expect(opacities).toEqual([0, 0.5, 1, 0.5, undefined]);
});

it('lays out at most ten times a second', () => {
  const layOut = startController();
  const drawnLabels = layOut({});
  expect(layOut({ fovDeg: 20 }, 99)).toBe(drawnLabels);
  expect(layOut({ fovDeg: 20 }, 1)).not.toBe(drawnLabels);
});
