import { Constellation } from 'astronomy-engine';

import type { EquatorialCoordinates } from '@/types/catalog';

/** Returns the IAU abbreviation of the constellation that contains the J2000 position. */
export const findConstellationId = ({ raHours, decDeg }: EquatorialCoordinates): string =>
  Constellation(raHours, decDeg).symbol;
