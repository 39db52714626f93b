import { useSkyDataStore } from '@/stores/skyData.store';
import type { Catalog } from '@/types/catalog';

/** Every route but the loading route is guarded, and mounts only once the catalog is loaded. */
export const useCatalog = (): Catalog => {
  const catalog = useSkyDataStore((state) => state.catalog);
  if (!catalog) throw new Error('useCatalog was called before the catalog was loaded');
  return catalog;
};
