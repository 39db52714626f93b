import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ObjectPosition } from '@/astronomy/objectPosition';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Typography } from '@/components/Typography';
import {
  formatAltitude,
  formatAzimuth,
  formatDeclination,
  formatMagnitude,
  formatRightAscension,
} from '@/helpers/angleFormat';

import type { Fact } from './listObjectFacts';

const EPOCHS = ['j2000', 'ofDate'] as const;

const ValueCell = ({ label, value }: Fact): ReactElement => (
  <View accessible role="group" aria-label={`${label}, ${value}`}>
    <Typography variant="tiny" color="muted">
      {label}
    </Typography>
    <Typography variant="emphasis">{value}</Typography>
  </View>
);

export const PositionCard = ({ position }: { position: ObjectPosition }): ReactElement => {
  const { t } = useTranslation('object');
  const { altitudeDeg, azimuthDeg, magnitude } = position;
  return (
    <Card className="gap-2 px-3 py-2.5">
      <Grid columnCount={magnitude === null ? 2 : 3}>
        <ValueCell label={t('altitude')} value={formatAltitude(altitudeDeg)} />
        <ValueCell label={t('azimuth')} value={formatAzimuth(azimuthDeg)} />
        {magnitude !== null && (
          <ValueCell label={t('magnitude')} value={formatMagnitude(magnitude)} />
        )}
      </Grid>
      <View className="h-px bg-hairline" />
      {EPOCHS.map((epoch) => (
        <Grid key={epoch} columnCount={2}>
          <ValueCell
            label={t(`rightAscension.${epoch}`)}
            value={formatRightAscension(position[epoch].raHours)}
          />
          <ValueCell
            label={t(`declination.${epoch}`)}
            value={formatDeclination(position[epoch].decDeg)}
          />
        </Grid>
      ))}
      <Typography variant="caption" color="muted">
        {t('source')}
      </Typography>
    </Card>
  );
};
