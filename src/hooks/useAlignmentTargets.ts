import { useMemo } from 'react';

import { listAlignmentTargets } from '@/orientation/alignmentTargets';
import type { BrightObject } from '@/orientation/brightObjects';

import { useCatalog } from './useCatalog';
import { usePhysicalPosition } from './useObserver';
import { useServices } from './useServices';

/** Returns what suits Align in the real sky, or null while the phone's position is unknown. */
export const useAlignmentTargets = (): BrightObject[] | null => {
  const { clock } = useServices();
  const catalog = useCatalog();
  const position = usePhysicalPosition();
  return useMemo(
    () => position && listAlignmentTargets(catalog, clock.getNowMs(), position),
    [catalog, clock, position],
  );
};
