import { type BestView, findBestView, listBestDeepSkyObjects } from '@/astronomy/bestViews';
import type { Night } from '@/astronomy/night';
import { findObjectByKey } from '@/catalog/skyObjects';
import type { Catalog, SkyObject, SkyObjectKey } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

export interface Target {
  object: SkyObject;
  /** Null if the object cannot be seen during the night. */
  view: BestView | null;
}

export const convertViewToTarget = (view: BestView): Target => ({ object: view.object, view });

export function* generateDeepSkyTargets(
  catalog: Catalog,
  night: Night,
  position: GeoPosition,
): Generator<Target[], void> {
  yield listBestDeepSkyObjects(catalog, night, position).map(convertViewToTarget);
}

/** Each step adds one favorite. Keys that `catalog` lacks are skipped. */
export function* generateFavoriteTargets(
  catalog: Catalog,
  keys: SkyObjectKey[],
  night: Night,
  position: GeoPosition,
): Generator<Target[], void> {
  let targets: Target[] = [];
  for (const key of keys) {
    const object = findObjectByKey(catalog, key);
    if (!object) continue;
    targets = [...targets, { object, view: findBestView(object, night, position) }];
    yield targets;
  }
  yield targets;
}
