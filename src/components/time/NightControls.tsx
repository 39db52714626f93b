import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setManualTime } from '@/actions/time';
import { computeNight, type Night } from '@/astronomy/night';
import { isWithinInterval, type TimeInterval } from '@/astronomy/timeSearch';
import { Grid } from '@/components/Grid';
import { Slider } from '@/components/Slider';
import { MINUTE_MS } from '@/helpers/timeUnits';
import { useNightMemo } from '@/hooks/useNightMemo';
import { useObserver } from '@/hooks/useObserver';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useTimeStore } from '@/stores/time.store';
import type { GeoPosition } from '@/types/place';

import { JumpButton } from './JumpButton';
import {
  listNightMilestones,
  type MilestoneName,
  type NightMilestone,
} from './listNightMilestones';

const JUMP_NAMES: MilestoneName[] = ['sunset', 'fullDarkness', 'lowestSun', 'sunrise'];

const computeNightJumps = (
  utcMs: number,
  position: GeoPosition,
): { night: Night; jumps: NightMilestone[] } => {
  const night = computeNight(utcMs, position);
  const jumps = listNightMilestones(night).filter(({ name }) => JUMP_NAMES.includes(name));
  return { night, jumps };
};

const NightSlider = ({ span, utcMs }: { span: TimeInterval; utcMs: number }): ReactElement => {
  const { t } = useTranslation('time');
  const { timeZone } = useObserver();
  const { formatTime } = useTimeFormat();
  // `utcMs` is throttled, but the thumb must follow the finger on every frame.
  const thumbUtcMs = useTimeStore(({ live, playback, utc }) =>
    live || playback ? utcMs : Date.parse(utc),
  );

  return (
    <Slider
      label={t('night.slider')}
      value={thumbUtcMs}
      valueText={isWithinInterval(thumbUtcMs, span) ? formatTime(thumbUtcMs) : t('night.daytime')}
      min={Math.ceil(span.startUtcMs / MINUTE_MS) * MINUTE_MS}
      max={Math.floor(span.endUtcMs / MINUTE_MS) * MINUTE_MS}
      step={MINUTE_MS}
      onChange={(nextUtcMs) => setManualTime(nextUtcMs, timeZone)}
    />
  );
};

/** A slider across the present or coming night, and jumps to its main times. */
export const NightControls = ({ utcMs }: { utcMs: number }): ReactElement => {
  const { t } = useTranslation('time');
  const observer = useObserver();
  const { formatTime } = useTimeFormat();
  const { night, jumps } = useNightMemo(computeNightJumps, utcMs, observer);

  return (
    <View>
      <NightSlider span={night.span} utcMs={utcMs} />
      <Grid columnCount={jumps.length}>
        {jumps.map((jump) => (
          <JumpButton
            key={jump.name}
            label={t(`milestones.${jump.name}`)}
            timeText={formatTime(jump.utcMs)}
            onPress={() => setManualTime(jump.utcMs, observer.timeZone)}
          />
        ))}
      </Grid>
    </View>
  );
};
