import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { TimeInterval } from '@/astronomy/timeSearch';
import { Typography } from '@/components/Typography';
import { listHourTicks } from '@/helpers/hourTicks';
import { useObserver } from '@/hooks/useObserver';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { getWindowPercent } from './NightPlot';

// All three are for the default text size.
const MAX_LABEL_COUNT = 6;
const LABEL_WIDTH_PT = 64;
const LABEL_HEIGHT_PT = 16;

/** The hour labels under a `NightPlot`. */
export const HourAxis = ({ window }: { window: TimeInterval }): ReactElement => {
  const { timeZone } = useObserver();
  const { formatHour } = useTimeFormat();
  const { fontScale } = useWindowDimensions();
  const widthPt = LABEL_WIDTH_PT * fontScale;

  return (
    <View aria-hidden style={{ height: LABEL_HEIGHT_PT * fontScale }}>
      {listHourTicks(window, MAX_LABEL_COUNT / fontScale, timeZone).map((utcMs) => (
        <Typography
          key={utcMs}
          variant="tiny"
          color="muted"
          className="absolute text-center"
          style={{
            left: `${getWindowPercent(utcMs, window)}%`,
            width: widthPt,
            marginLeft: -widthPt / 2,
          }}
        >
          {formatHour(utcMs)}
        </Typography>
      ))}
    </View>
  );
};
