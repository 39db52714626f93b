import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { clearSelection, selectObject } from '@/actions/selection';
import { advanceCamera, type ViewTracker } from '@/camera/advanceCamera';
import type { Camera } from '@/camera/camera';
import { useFrameLoop } from '@/hooks/useFrameLoop';
import { useIsSkyVisible } from '@/hooks/useIsSkyVisible';
import { useServices } from '@/hooks/useServices';
import { useSkyGestures } from '@/hooks/useSkyGestures';
import { useSkyRenderer } from '@/hooks/useSkyRenderer';
import type { Viewport } from '@/rendering/types';
import { useViewStore } from '@/stores/view.store';

interface SkyViewProps {
  camera: Camera;
  tracker: ViewTracker;
  viewport: Viewport;
}

const isOverheadChartActive = ({ motion }: Camera): boolean =>
  motion.mode === 'tracking' && motion.overheadChart.isActive;

export const SkyView = ({ camera, tracker, viewport }: SkyViewProps): ReactElement => {
  const { t } = useTranslation('sky');
  const { GlView } = useServices();
  const isVisible = useIsSkyVisible();
  const isMotionReduced = useReducedMotion();
  const hasSelection = useViewStore((view) => view.selectedObject !== null);
  const { setContext, drawFrame, pickObject } = useSkyRenderer(viewport, isVisible);

  useFrameLoop(isVisible, (frameTimeMs, elapsedS) => {
    advanceCamera(camera, {
      frameTimeMs,
      elapsedS,
      tracker,
      // The arrow may lead to the nadir, which takes the screen-up pose. A tap on the chart keeps it.
      isOverheadChartAllowed: !hasSelection || isOverheadChartActive(camera),
      isMotionReduced,
    });
    drawFrame(camera, frameTimeMs);
  });

  const handleTap = useCallback(
    ({ x, y }: { x: number; y: number }) => {
      const object = pickObject(x, y);
      if (object) selectObject(object);
      else clearSelection();
    },
    [pickObject],
  );
  const gestures = useSkyGestures(camera, viewport, handleTap);

  return (
    <GestureDetector gesture={gestures}>
      <View
        accessible
        role="img"
        aria-label={t('skyMap')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <GlView
          // expo-gl sizes its drawing buffer once, so each orientation gets a new view.
          key={viewport.widthPt > viewport.heightPt ? 'landscape' : 'portrait'}
          msaaSamples={0}
          style={StyleSheet.absoluteFill}
          onContextCreate={setContext}
        />
      </View>
    </GestureDetector>
  );
};
