import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Camera } from '@/camera/camera';
import { getViewCoordinates } from '@/camera/levelView';
import { Typography } from '@/components/Typography';
import { formatAltitude, formatAzimuth } from '@/helpers/angleFormat';
import { type CompassPointFormatter, useCompassPointFormat } from '@/hooks/useCompassPointFormat';
import { useIsSkyVisible } from '@/hooks/useIsSkyVisible';
import { useSampledValue } from '@/hooks/useSampledValue';

interface ReadoutProps {
  camera: Camera;
}

/** The only component that renders while the view turns, so it is one text. */
const ReadoutValues = ({
  camera,
  formatCompassPoint,
}: ReadoutProps & { formatCompassPoint: CompassPointFormatter }): ReactElement => {
  const values = useSampledValue(() => {
    const { altitudeDeg, azimuthDeg } = getViewCoordinates(camera.viewToHorizontal);
    return `${formatAltitude(altitudeDeg)}\n${formatAzimuth(azimuthDeg)} ${formatCompassPoint(azimuthDeg)}`;
  }, useIsSkyVisible());

  return (
    <Typography
      variant="caption"
      className="min-w-[68px]"
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {values}
    </Typography>
  );
};

export const Readout = ({ camera }: ReadoutProps): ReactElement => {
  const { t } = useTranslation('sky');
  const formatCompassPoint = useCompassPointFormat();
  return (
    <View
      role="group"
      aria-label={t('readout.label')}
      className="pointer-events-none flex-row gap-2 rounded-xl border border-hairline bg-surface/80 px-3 py-1.5"
    >
      <Typography variant="caption" color="muted" aria-label={t('readout.spokenNames')}>
        {t('readout.names')}
      </Typography>
      <ReadoutValues camera={camera} formatCompassPoint={formatCompassPoint} />
    </View>
  );
};
