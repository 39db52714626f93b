import type { ReactElement } from 'react';

import type { Camera } from '@/camera/camera';
import { getViewDirection } from '@/camera/levelView';
import { LocationPermissionSheet } from '@/components/location/LocationPermissionSheet';
import { PlacePickerSheet } from '@/components/location/PlacePickerSheet';
import { ObjectSheet } from '@/components/object/ObjectSheet';
import { SearchSheet } from '@/components/search/SearchSheet';
import { AlignSheet } from '@/components/sensors/AlignSheet';
import { IdentifySheet } from '@/components/sensors/IdentifySheet';
import { TimeSheet } from '@/components/time/TimeSheet';
import type { OrientationTracker } from '@/orientation/orientationTracker';
import { useSheetStore } from '@/stores/sheet.store';
import { useViewStore } from '@/stores/view.store';

interface SkySheetsProps {
  camera: Camera;
  tracker: OrientationTracker;
  isTracking: boolean;
}

/** Mounts the one sheet that is open. */
export const SkySheets = ({ camera, tracker, isTracking }: SkySheetsProps): ReactElement | null => {
  const openSheetName = useSheetStore((sheets) => sheets.openSheetName);
  const selectedObject = useViewStore((view) => view.selectedObject);

  switch (openSheetName) {
    case null:
      return null;
    case 'object':
      return selectedObject && <ObjectSheet object={selectedObject} />;
    case 'search':
      return <SearchSheet />;
    case 'time':
      return <TimeSheet />;
    case 'locationPermission':
      return <LocationPermissionSheet />;
    case 'placePicker':
      return <PlacePickerSheet />;
    case 'align':
      return <AlignSheet tracker={tracker} />;
    case 'identify':
      return (
        <IdentifySheet
          tracker={tracker}
          isTracking={isTracking}
          getViewDirection={() => getViewDirection(camera.viewToHorizontal)}
        />
      );
  }
};
