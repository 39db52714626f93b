import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, View } from 'react-native';

import { clampManualTime, pausePlayback } from '@/actions/time';
import { Reticle } from '@/components/sky/Reticle';
import { SkyOverlay } from '@/components/sky/SkyOverlay';
import { SkySheets } from '@/components/sky/SkySheets';
import { SkyView } from '@/components/sky/SkyView';
import { useCamera } from '@/hooks/useCamera';
import { useIsSkyVisible } from '@/hooks/useIsSkyVisible';
import { useObserver } from '@/hooks/useObserver';
import { useOrientationTracker } from '@/hooks/useOrientationTracker';
import { useServices } from '@/hooks/useServices';
import { useTrackingMode } from '@/hooks/useTrackingMode';
import type { Viewport } from '@/rendering/types';

export const SkyScreen = (): ReactElement => {
  const { clock, wakeLock } = useServices();
  const { timeZone } = useObserver();
  const isFocused = useIsFocused();
  const isVisible = useIsSkyVisible();
  const isTracking = useTrackingMode() === 'tracking';
  const tracker = useOrientationTracker(isVisible);
  const camera = useCamera(isTracking);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  useEffect(() => (isVisible ? wakeLock.acquireLock() : undefined), [isVisible, wakeLock]);

  useEffect(() => {
    if (!isVisible) pausePlayback(clock);
  }, [clock, isVisible]);

  useEffect(() => clampManualTime(clock, timeZone), [clock, timeZone]);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen under another one may be laid out with no size.
    if (layout.width === 0 || layout.height === 0) return;
    setViewport({ widthPt: layout.width, heightPt: layout.height, pixelRatio: PixelRatio.get() });
  };

  return (
    <View className="flex-1 bg-input" onLayout={handleLayout}>
      {viewport && (
        <>
          <SkyView camera={camera} tracker={tracker} viewport={viewport} />
          <Reticle />
          <SkyOverlay camera={camera} tracker={tracker} viewport={viewport} />
        </>
      )}
      {isFocused && <SkySheets camera={camera} tracker={tracker} isTracking={isTracking} />}
    </View>
  );
};
