import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showObjectAtTime } from '@/actions/time';
import type { TrackPoint } from '@/astronomy/track';
import { Grid } from '@/components/Grid';
import { JumpButton } from '@/components/time/JumpButton';
import { Typography } from '@/components/Typography';
import { formatAltitude } from '@/helpers/angleFormat';
import { useCompassPointFormat } from '@/hooks/useCompassPointFormat';
import { useObserver } from '@/hooks/useObserver';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import type { ObjectDetails } from './computeObjectDetails';

const POINT_NAMES = ['rise', 'highestPoint', 'set'] as const;

interface PassButtonProps {
  details: ObjectDetails;
  name: (typeof POINT_NAMES)[number];
  point: TrackPoint;
}

const PassButton = ({ details, name, point }: PassButtonProps): ReactElement => {
  const { t } = useTranslation('object');
  const { timeZone } = useObserver();
  const { formatTime, formatMonthDay, isSameDay } = useTimeFormat();
  const formatCompassPoint = useCompassPointFormat();
  const location =
    name === 'highestPoint'
      ? formatAltitude(point.altitudeDeg)
      : formatCompassPoint(point.azimuthDeg);
  const isToday = isSameDay(point.utcMs, details.utcMs);

  return (
    <JumpButton
      label={t(`pass.${name}`)}
      timeText={formatTime(point.utcMs)}
      detail={isToday ? location : `${formatMonthDay(point.utcMs)} · ${location}`}
      onPress={() => showObjectAtTime(details.object, point.utcMs, timeZone)}
    />
  );
};

/** Rise, highest point and set. A tap on one shows the object at that time. */
export const PassTimes = ({ details }: { details: ObjectDetails }): ReactElement => {
  const { t } = useTranslation('object');
  const { pass } = details;
  const cells = POINT_NAMES.flatMap((name) => {
    const point = pass[name];
    return point ? <PassButton key={name} details={details} name={name} point={point} /> : [];
  });
  if (pass.status === 'upAllDay' || pass.status === 'doesNotRise') {
    cells.unshift(
      <View key="status" className="min-h-11 grow justify-center rounded-lg border border-hairline">
        <Typography variant="label" className="text-center">
          {t(`pass.${pass.status}`)}
        </Typography>
      </View>,
    );
  }
  return <Grid columnCount={cells.length}>{cells}</Grid>;
};
