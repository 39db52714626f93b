import type { DeepSkyType, SkyObject } from '@/types/catalog';

export type ObjectType =
  'star' | 'planet' | 'moon' | 'sun' | 'constellation' | 'asterism' | DeepSkyType;

/** Returns the type that users see, which is finer than `object.kind`. */
export const getObjectType = (object: SkyObject): ObjectType => {
  switch (object.kind) {
    case 'body':
      return object.id === 'sun' || object.id === 'moon' ? object.id : 'planet';
    case 'deepSky':
      return object.type;
    default:
      return object.kind;
  }
};
