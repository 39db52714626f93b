import { loadCatalog } from '@/catalog/loadCatalog';

import { readTable } from '../../../benchmarks/ephemeris/compareTable';
import { readDataAsset } from '../../../dev/nodeAssets';
import { buildSceneView, SCENES } from '../../../dev/testing/skyScene';

const ANNULARITY = {
  utc: '2023-10-14T16:37Z',
  latitudeDeg: 35.08,
  longitudeDeg: -106.65,
  center: 'body:sun',
};
const TOTAL_LUNAR_ECLIPSE = readTable('src/astronomy/fixtures', 'events.csv').find(
  (row) => row.event === 'lunar_eclipse' && row.kind === 'total',
);

let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

describe.each([
  ['total', SCENES.eclipse, 1.08, 0],
  ['annular', ANNULARITY, 0.947, 1],
])('the central phase of a solar eclipse that is %s', (_, scene, radiusRatio, sunlightRatio) => {
  it(`draws the Moon ${radiusRatio} times as large as the Sun`, () => {
    const [sun, moon] = buildSceneView(catalog, scene).bodies;
    expect(moon.radiusPt / sun.radiusPt).toBeCloseTo(radiusRatio);
  });

  it(`has a sunlight ratio near ${sunlightRatio}`, () => {
    expect(Math.abs(buildSceneView(catalog, scene).sunlightRatio - sunlightRatio)).toBeLessThan(
      0.1,
    );
  });
});

it.each([
  ['partial_begin_utc', 1],
  ['total_begin_utc', -1],
  ['total_end_utc', -1],
  ['partial_end_utc', 1],
])(
  "puts the umbra's edge on the Moon's limb at the reference table's %s",
  (column, expectedRadii) => {
    const { earthShadow } = buildSceneView(catalog, { utc: TOTAL_LUNAR_ECLIPSE[column] });
    expect(earthShadow.offset.length() - earthShadow.umbraRadius).toBeCloseTo(expectedRadii, 1);
  },
);
