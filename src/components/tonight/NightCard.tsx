import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Night } from '@/astronomy/night';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { HourAxis } from '@/components/time/HourAxis';
import { JumpButton } from '@/components/time/JumpButton';
import { listNightMilestones } from '@/components/time/listNightMilestones';
import { getIntervalStyle, NightPlot } from '@/components/time/NightPlot';
import { Typography } from '@/components/Typography';
import { useOpenSky } from '@/hooks/useOpenSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { describeNight } from './describeNight';

const PLOT_HEIGHT_PT = 48;
// The two bars differ in thickness, because night mode gives them the same color.
const MOON_UP_CLASSES = 'h-0.5 rounded-full bg-foreground';
const MOONLESS_CLASSES = 'h-2 rounded-full bg-accent';

interface NightCardProps {
  night: Night;
  utcMs: number;
}

const LegendItem = ({
  label,
  swatchClasses,
}: {
  label: string;
  swatchClasses: string;
}): ReactElement => (
  <View className="flex-row items-center gap-1.5">
    <View className={`w-3.5 ${swatchClasses}`} />
    <Typography variant="tiny" color="muted">
      {label}
    </Typography>
  </View>
);

/** Hidden from screen readers: the buttons below it state the same times. */
const NightTimeline = ({ night, utcMs }: NightCardProps): ReactElement => {
  const { t } = useTranslation('tonight');
  return (
    <View aria-hidden className="gap-1">
      <NightPlot night={night} utcMs={utcMs} heightPt={PLOT_HEIGHT_PT}>
        {night.moonUpIntervals.map((interval) => (
          <View
            key={interval.startUtcMs}
            className={`absolute top-3 ${MOON_UP_CLASSES}`}
            style={getIntervalStyle(interval, night.window)}
          />
        ))}
        {night.moonlessIntervals.map((interval) => (
          <View
            key={interval.startUtcMs}
            className={`absolute bottom-3 ${MOONLESS_CLASSES}`}
            style={getIntervalStyle(interval, night.window)}
          />
        ))}
      </NightPlot>
      <HourAxis window={night.window} />
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <LegendItem label={t('night.twilightLegend')} swatchClasses="h-3 rounded-sm bg-muted/40" />
        <LegendItem label={t('night.moonUpLegend')} swatchClasses={MOON_UP_CLASSES} />
        <LegendItem label={t('night.moonlessLegend')} swatchClasses={MOONLESS_CLASSES} />
      </View>
    </View>
  );
};

/** How dark the night gets, its timeline, and its times from sunset to sunrise. */
export const NightCard = ({ night, utcMs }: NightCardProps): ReactElement => {
  const { t } = useTranslation('time');
  const timeFormat = useTimeFormat();
  const openSky = useOpenSky();
  const { headline, detail } = describeNight(night, timeFormat);
  return (
    <Card className="gap-3 p-3">
      <View>
        <Typography role="heading" variant="heading">
          {headline}
        </Typography>
        <Typography variant="detail" color="muted">
          {detail}
        </Typography>
      </View>
      <NightTimeline night={night} utcMs={utcMs} />
      <Grid columnCount={3}>
        {listNightMilestones(night).map((milestone) => (
          <JumpButton
            key={`${milestone.name}:${milestone.utcMs}`}
            label={t(`milestones.${milestone.name}`)}
            timeText={timeFormat.formatTime(milestone.utcMs)}
            onPress={() => openSky(milestone.utcMs, milestone.body)}
          />
        ))}
      </Grid>
    </Card>
  );
};
