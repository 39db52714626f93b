import * as v from 'valibot';

import { createRangeSchema } from '@/helpers/rangeSchema';
import type { SkyObjectKey } from '@/types/catalog';
import {
  DEFAULT_SETTINGS,
  FOV_RANGE_DEG,
  MAG_LIMIT_RANGE,
  NIGHT_STRENGTH_RANGE,
  type Settings,
} from '@/types/settings';

import {
  JsonArraySchema,
  JsonObjectSchema,
  type RecoverValue,
  type StoredDocument,
} from './storedDocument';

export const LABEL_DENSITIES = ['bright', 'all'] as const;
export const SMOOTHING_LEVELS = ['low', 'med', 'high'] as const;

const FavoriteSchema = v.custom<SkyObjectKey>(
  (input) => typeof input === 'string' && /^\w+:./.test(input),
);

const restoreSwitches = <Switches extends Record<string, boolean>>(
  json: unknown,
  defaults: Switches,
  recoverValue: RecoverValue,
): Switches => {
  const stored = recoverValue(JsonObjectSchema, json, defaults);
  return Object.fromEntries(
    Object.entries(defaults).map(([name, isOnByDefault]) => [
      name,
      recoverValue(v.boolean(), stored[name], isOnByDefault),
    ]),
  ) as Switches;
};

const restoreSettings = (json: unknown, recoverValue: RecoverValue): Settings => {
  const stored = recoverValue<Record<string, unknown>>(JsonObjectSchema, json, {});
  const restoreField = <Name extends keyof Settings>(
    name: Name,
    schema: v.GenericSchema<unknown, Settings[Name]>,
  ): Settings[Name] => recoverValue(schema, stored[name], DEFAULT_SETTINGS[name]);
  const favorites = recoverValue(JsonArraySchema, stored.favorites, []).flatMap((key) =>
    recoverValue(FavoriteSchema, key, []),
  );

  return {
    layers: restoreSwitches(stored.layers, DEFAULT_SETTINGS.layers, recoverValue),
    extraLayers: restoreSwitches(stored.extraLayers, DEFAULT_SETTINGS.extraLayers, recoverValue),
    nightMode: restoreField('nightMode', v.boolean()),
    nightStrength: restoreField('nightStrength', createRangeSchema(NIGHT_STRENGTH_RANGE)),
    labelDensity: restoreField('labelDensity', v.picklist(LABEL_DENSITIES)),
    magLimit: restoreField('magLimit', createRangeSchema(MAG_LIMIT_RANGE)),
    smoothing: restoreField('smoothing', v.picklist(SMOOTHING_LEVELS)),
    viewMode: restoreField('viewMode', v.picklist(['sensor', 'manual'])),
    fovDeg: restoreField('fovDeg', createRangeSchema(FOV_RANGE_DEG)),
    favorites: [...new Set(favorites)],
  };
};

export const SETTINGS_DOCUMENT: StoredDocument<Settings> = {
  key: 'settings',
  restoreValue: restoreSettings,
};
