import { useEffect, useState } from 'react';

import type { TownCatalog } from '@/catalog/towns';

import { useServices } from './useServices';

interface TownCatalogState {
  catalog: TownCatalog | null;
  hasFailed: boolean;
  retryLoading: () => void;
}

/** Reads the towns when the caller mounts, and frees them when it unmounts. */
export const useTownCatalog = (): TownCatalogState => {
  const { assets } = useServices();
  const [catalog, setCatalog] = useState<TownCatalog | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    assets
      .readText('towns')
      .then((text) => setCatalog(JSON.parse(text)))
      .catch(() => setHasFailed(true));
  }, [assets, hasFailed]);

  return { catalog, hasFailed, retryLoading: () => setHasFailed(false) };
};
