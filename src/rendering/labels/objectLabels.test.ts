import { findConstellationId } from '@/astronomy/constellationLookup';
import {
  computeSeparationDeg,
  convertEquatorialToVector,
  convertVectorToEquatorial,
} from '@/astronomy/frames';
import { loadCatalog } from '@/catalog/loadCatalog';

import { readDataAsset } from '../../../dev/nodeAssets';
import { LABEL_STYLES } from './labelStyles';
import { createObjectLabels } from './objectLabels';

let catalog;
let labels;

beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
  labels = createObjectLabels(catalog, catalog.constellations, LABEL_STYLES.constellation);
});

const isInsideBoundaries = ({ anchor, object }) =>
  findConstellationId(convertVectorToEquatorial(anchor)) === object.id;

const isOnLine = ({ anchor, object }) =>
  object.lines.some((starIds) => {
    const [start, end] = starIds.map((id) => convertEquatorialToVector(catalog.starsById.get(id)));
    const pathDeg = computeSeparationDeg(start, anchor) + computeSeparationDeg(anchor, end);
    return pathDeg - computeSeparationDeg(start, end) < 0.001;
  });

it('anchors the name of every constellation inside its boundaries or on its lines', () => {
  const strayLabels = labels.filter((label) => !isInsideBoundaries(label) && !isOnLine(label));
  expect(strayLabels.map(({ text }) => text)).toEqual([]);
});

it.each([
  ['Hydra', 1],
  ['Serpens', 2],
])('anchors %s on its lines, with a label count of %d', (name, expectedCount) => {
  expect(labels.filter((label) => label.text === name && isOnLine(label))).toHaveLength(
    expectedCount,
  );
});
