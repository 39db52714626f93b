import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { getSkyUtcMs } from '@/actions/time';
import { computeObjectPosition } from '@/astronomy/objectPosition';
import type { Camera } from '@/camera/camera';
import { computeTurnDeg } from '@/camera/levelView';
import { getObjectName } from '@/catalog/skyObjects';
import { Typography } from '@/components/Typography';
import { useIsSkyVisible } from '@/hooks/useIsSkyVisible';
import { useObserver } from '@/hooks/useObserver';
import { SAMPLE_INTERVAL_MS, useSampledValue } from '@/hooks/useSampledValue';
import { useServices } from '@/hooks/useServices';
import type { Viewport } from '@/rendering/types';
import { usePalette } from '@/theme/usePalette';
import type { SkyObject } from '@/types/catalog';

import {
  ARROW_SIZE_PT,
  type ArrowPlacement,
  computeArrowPlacement,
  type UncoveredArea,
} from './arrowPlacement';

/** The UI thread interpolates between samples. */
const TIMING = { duration: SAMPLE_INTERVAL_MS, easing: Easing.linear };

const ArrowBadge = ({
  name,
  placement,
}: {
  name: string;
  placement: ArrowPlacement;
}): ReactElement => {
  const { t } = useTranslation('sky');
  const palette = usePalette();
  const offsetX = useSharedValue(placement.offsetXPt);
  const offsetY = useSharedValue(placement.offsetYPt);
  const rotation = useSharedValue(placement.rotationDeg);
  const unwrappedRotationRef = useRef(placement.rotationDeg);

  useEffect(() => {
    unwrappedRotationRef.current += computeTurnDeg(
      unwrappedRotationRef.current,
      placement.rotationDeg,
    );
    rotation.set(withTiming(unwrappedRotationRef.current, TIMING));
    offsetX.set(withTiming(placement.offsetXPt, TIMING));
    offsetY.set(withTiming(placement.offsetYPt, TIMING));
  }, [offsetX, offsetY, placement, rotation]);

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('arrow', { name, degrees: placement.remainingDeg })}
      style={offsetStyle}
    >
      <Animated.View style={rotationStyle}>
        <Svg width={ARROW_SIZE_PT} height={ARROW_SIZE_PT} viewBox="-32 -32 64 64">
          <Path d="M0-32L11-17H-11Z" fill={palette.accent} />
          <Circle r={20} fill={palette.surface} stroke={palette.accent} strokeWidth={1.5} />
        </Svg>
      </Animated.View>
      <View className="absolute inset-0 items-center justify-center">
        <Typography
          variant="tiny"
          maxFontSizeMultiplier={1.4}
        >{`${placement.remainingDeg}°`}</Typography>
      </View>
    </Animated.View>
  );
};

interface EdgeArrowProps {
  object: SkyObject;
  camera: Camera;
  viewport: Viewport;
  area: UncoveredArea;
}

/** Points to `object` while it is outside the view. It fills `area`. */
export const EdgeArrow = ({ object, camera, viewport, area }: EdgeArrowProps): ReactElement => {
  const { clock } = useServices();
  const observer = useObserver();
  const placement = useSampledValue(() => {
    const { direction } = computeObjectPosition(object, getSkyUtcMs(clock), observer);
    return computeArrowPlacement(direction, camera, viewport, area);
  }, useIsSkyVisible());

  return (
    <View className="flex-1 items-center justify-center">
      {placement && <ArrowBadge name={getObjectName(object)} placement={placement} />}
    </View>
  );
};
