import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Camera } from '@/camera/camera';
import { LocationNotice } from '@/components/location/LocationNotice';
import { PassThroughView } from '@/components/PassThroughView';
import { SensorNotices } from '@/components/sensors/SensorNotices';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useScrollProps } from '@/hooks/useScrollProps';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';
import type { OrientationTracker } from '@/orientation/orientationTracker';
import type { Viewport } from '@/rendering/types';
import { useViewStore } from '@/stores/view.store';

import { EdgeArrow } from './EdgeArrow';
import { SelectionPill } from './SelectionPill';
import { SkyControls } from './SkyControls';
import { TopStrip } from './TopStrip';

const MARGIN_PT = 8;

interface SkyOverlayProps {
  camera: Camera;
  tracker: OrientationTracker;
  viewport: Viewport;
}

/** Everything that floats over the sky, clear of the system bars and the tab bar. */
export const SkyOverlay = ({ camera, tracker, viewport }: SkyOverlayProps): ReactElement => {
  const safeArea = useSafeAreaInsets();
  const scrollProps = useScrollProps();
  const tabBar = useTabBarInsets();
  const selectedObject = useViewStore((view) => view.selectedObject);
  const [uncoveredArea, setUncoveredArea] = useState<LayoutRectangle | null>(null);
  const isLandscape = useIsLandscape();
  const selectionPill = selectedObject && <SelectionPill object={selectedObject} />;

  return (
    <PassThroughView
      className="absolute inset-0 gap-2"
      style={{
        paddingTop: safeArea.top + MARGIN_PT,
        paddingRight: safeArea.right + MARGIN_PT,
        paddingBottom: Math.max(safeArea.bottom, tabBar.bottom) + MARGIN_PT,
        paddingLeft: Math.max(safeArea.left, tabBar.left) + MARGIN_PT,
      }}
    >
      <TopStrip />
      {/* With large text the notices scroll, so that the controls stay on the screen. */}
      <ScrollView
        className="shrink grow-0"
        contentContainerClassName="gap-2"
        alwaysBounceVertical={false}
        {...scrollProps}
      >
        {!isLandscape && selectionPill}
        <LocationNotice />
        <SensorNotices tracker={tracker} />
      </ScrollView>
      <View
        className="pointer-events-none flex-1"
        onLayout={({ nativeEvent }) => setUncoveredArea(nativeEvent.layout)}
      >
        {selectedObject && uncoveredArea && (
          <EdgeArrow
            object={selectedObject}
            camera={camera}
            viewport={viewport}
            area={uncoveredArea}
          />
        )}
      </View>
      <SkyControls camera={camera} centerContent={isLandscape && selectionPill} />
    </PassThroughView>
  );
};
