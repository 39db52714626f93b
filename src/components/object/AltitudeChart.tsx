import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { TrackPoint } from '@/astronomy/track';
import { Section } from '@/components/Section';
import { HourAxis } from '@/components/time/HourAxis';
import { NightPlot } from '@/components/time/NightPlot';
import { Typography } from '@/components/Typography';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { usePalette } from '@/theme/usePalette';

import type { ObjectDetails } from './computeObjectDetails';

/** From the horizon to the zenith. */
const PLOT_HEIGHT_PT = 108;
const GRID_ALTITUDES_DEG = [30, 60];
/** LineChart leaves this margin above `maxValue`. */
const CHART_TOP_MARGIN_PT = 10;

/** Spans the nadir to the zenith, at twice the plot's height: the plot clips it at the horizon. */
const AltitudeLine = ({ points }: { points: TrackPoint[] }): ReactElement => {
  const palette = usePalette();
  const [widthPt, setWidthPt] = useState(0);
  return (
    <View
      className="absolute inset-x-0"
      style={{ top: -CHART_TOP_MARGIN_PT, pointerEvents: 'none' }}
      onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width)}
    >
      {widthPt > 0 && (
        <LineChart
          data={points.map(({ altitudeDeg }) => ({ value: altitudeDeg + 90 }))}
          maxValue={180}
          width={widthPt}
          height={2 * PLOT_HEIGHT_PT}
          spacing={widthPt / (points.length - 1)}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          hideYAxisText
          hideAxesAndRules
          hideDataPoints
          disableScroll
          curved
          areaChart
          thickness={2}
          color={palette.accent}
          startFillColor={palette.accent}
          endFillColor={palette.accent}
          startOpacity={0.25}
          endOpacity={0}
        />
      )}
    </View>
  );
};

/** The object's altitude through the present or coming night. */
export const AltitudeChart = ({ details }: { details: ObjectDetails }): ReactElement => {
  const { t } = useTranslation('object');
  const { formatTime } = useTimeFormat();
  const { night, altitudeCurve, utcMs } = details;
  const peak = altitudeCurve.reduce((highest, point) =>
    point.altitudeDeg > highest.altitudeDeg ? point : highest,
  );

  return (
    <Section title={t('chart.title')}>
      {peak.altitudeDeg > 0 ? (
        <View
          accessible
          role="img"
          aria-label={t('chart.description', {
            altitudeDeg: Math.round(peak.altitudeDeg),
            time: formatTime(peak.utcMs),
          })}
          className="gap-1 px-3 pb-2 pt-3"
        >
          <NightPlot night={night} utcMs={utcMs} heightPt={PLOT_HEIGHT_PT}>
            {GRID_ALTITUDES_DEG.map((altitudeDeg) => (
              <View
                key={altitudeDeg}
                className="absolute inset-x-0 border-b border-outline/40 pl-1"
                style={{ bottom: (PLOT_HEIGHT_PT * altitudeDeg) / 90 }}
              >
                <Typography variant="tiny">{altitudeDeg}°</Typography>
              </View>
            ))}
            <AltitudeLine points={altitudeCurve} />
          </NightPlot>
          <HourAxis window={night.window} />
        </View>
      ) : (
        <Typography variant="detail" color="muted" className="p-3">
          {t('chart.neverUp')}
        </Typography>
      )}
    </Section>
  );
};
