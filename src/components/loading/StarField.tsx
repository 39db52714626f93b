import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { MathUtils } from 'three';

import { usePalette } from '@/theme/usePalette';

const STARS_PER_GROUP = 30;
const TWINKLE_DURATIONS_MS = [900, 1400, 2100];

const STAR_GROUPS = TWINKLE_DURATIONS_MS.map((durationMs) => ({
  durationMs,
  stars: Array.from({ length: STARS_PER_GROUP }, (_, index) => ({
    cx: `${MathUtils.seededRandom(durationMs + index) * 100}%`,
    cy: `${MathUtils.seededRandom() * 100}%`,
    r: 0.5 + MathUtils.seededRandom() ** 3 * 1.3,
  })),
}));

/** Twinkles on the UI thread, so it keeps moving while JavaScript prepares the sky. */
const StarGroup = ({ durationMs, stars }: (typeof STAR_GROUPS)[number]): ReactElement => {
  const palette = usePalette();
  const opacity = useSharedValue(0.9);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.3, { duration: durationMs }), -1, true));
  }, [durationMs, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Svg width="100%" height="100%">
        {stars.map((star) => (
          <Circle key={star.cx} fill={palette.foreground} {...star} />
        ))}
      </Svg>
    </Animated.View>
  );
};

export const StarField = (): ReactElement => (
  <>
    {STAR_GROUPS.map((group) => (
      <StarGroup key={group.durationMs} {...group} />
    ))}
  </>
);
