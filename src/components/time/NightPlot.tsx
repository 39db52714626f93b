import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { MathUtils } from 'three';

import type { Night } from '@/astronomy/night';
import { isWithinInterval, type TimeInterval } from '@/astronomy/timeSearch';
import type { SkyPhase } from '@/astronomy/twilight';

const PHASE_OPACITIES: Record<SkyPhase, number> = {
  day: 0.6,
  civil: 0.42,
  nautical: 0.28,
  astronomical: 0.16,
  night: 0,
};

/** Returns how far `utcMs` is along `window`, from 0 to 100. */
export const getWindowPercent = (utcMs: number, window: TimeInterval): number =>
  100 * MathUtils.inverseLerp(window.startUtcMs, window.endUtcMs, utcMs);

/** Returns the horizontal edges of `interval` in a view that spans `window`. */
export const getIntervalStyle = (interval: TimeInterval, window: TimeInterval): ViewStyle => ({
  left: `${getWindowPercent(interval.startUtcMs, window)}%`,
  right: `${100 - getWindowPercent(interval.endUtcMs, window)}%`,
});

interface NightPlotProps extends PropsWithChildren {
  night: Night;
  /** Marked with a line, if it is inside the night's window. */
  utcMs: number;
  heightPt: number;
}

/** Draws its children over the shades of daylight, the three twilights and darkness. */
export const NightPlot = ({ night, utcMs, heightPt, children }: NightPlotProps): ReactElement => (
  <View className="overflow-hidden rounded-lg bg-input" style={{ height: heightPt }}>
    {night.skyPhases.map((interval) => (
      <View
        key={interval.startUtcMs}
        className="absolute inset-y-0 bg-muted"
        style={{
          ...getIntervalStyle(interval, night.window),
          opacity: PHASE_OPACITIES[interval.phase],
        }}
      />
    ))}
    {children}
    {isWithinInterval(utcMs, night.window) && (
      <View
        className="absolute inset-y-0 w-px bg-foreground"
        style={{ left: `${getWindowPercent(utcMs, night.window)}%` }}
      />
    )}
  </View>
);
