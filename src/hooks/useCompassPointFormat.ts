import { useTranslation } from 'react-i18next';

import { getCompassPointIndex } from '@/helpers/angleFormat';

export type CompassPointFormatter = (azimuthDeg: number) => string | undefined;

/** Returns a function from an azimuth to its translated compass point, such as "SW". */
export const useCompassPointFormat = (): CompassPointFormatter => {
  const { t } = useTranslation();
  const compassPoints = t('compassPoints', { returnObjects: true });
  return (azimuthDeg) => compassPoints[getCompassPointIndex(azimuthDeg)];
};
