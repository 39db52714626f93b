import type { GeoPosition } from '@/types/place';

export type Coordinates = Pick<GeoPosition, 'latitudeDeg' | 'longitudeDeg'>;

const formatCoordinate = (valueDeg: number, positive: string, negative: string): string => {
  const magnitudeText = Math.abs(valueDeg).toFixed(2);
  return `${magnitudeText}° ${valueDeg < 0 && Number(magnitudeText) > 0 ? negative : positive}`;
};

/** Returns text such as "40.42° N, 3.70° W". */
export const formatCoordinates = ({ latitudeDeg, longitudeDeg }: Coordinates): string =>
  `${formatCoordinate(latitudeDeg, 'N', 'S')}, ${formatCoordinate(longitudeDeg, 'E', 'W')}`;
