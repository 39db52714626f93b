import type { IconName } from '@/components/Icon';
import { getObjectType, type ObjectType } from '@/helpers/objectType';
import type { SkyObject } from '@/types/catalog';

const TYPE_ICONS: Record<ObjectType, IconName> = {
  star: 'star-four-points',
  planet: 'orbit',
  moon: 'moon-waning-crescent',
  sun: 'white-balance-sunny',
  constellation: 'vector-polyline',
  asterism: 'vector-triangle',
  galaxy: 'weather-hurricane',
  openCluster: 'dots-hexagon',
  globularCluster: 'blur-radial',
  nebula: 'cloud-outline',
  planetaryNebula: 'circle-double',
  supernovaRemnant: 'flare',
  darkNebula: 'cloud',
  starGroup: 'creation',
};

export const getObjectIcon = (object: SkyObject): IconName => TYPE_ICONS[getObjectType(object)];
