import { computeObjectPosition } from '@/astronomy/objectPosition';
import { getObjectName } from '@/catalog/skyObjects';
import { i18n } from '@/locales/i18n';
import type { OrientationTracker } from '@/orientation/orientationTracker';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { useTrackingStore } from '@/stores/tracking.store';
import type { SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { clearSelection } from './selection';
import { closeSheet } from './sheets';
import { returnToLiveTime } from './time';
import { dismissToast, showToast } from './toast';
import { resumeTracking } from './viewMode';

/** Begins the aiming step. Nothing stays marked: the user aims at the sky, not at the map. */
export const startAlignment = (storage: KeyValueStorage, target: SkyObject): void => {
  useTrackingStore.setState({ alignmentTarget: target });
  closeSheet('align');
  clearSelection();
  returnToLiveTime();
  resumeTracking(storage);
};

export const cancelAlignment = (): void => useTrackingStore.setState({ alignmentTarget: null });

/** Aligns on where `target` really is, whatever time and place the map shows. */
export const confirmAlignment = (
  clock: Clock,
  tracker: OrientationTracker,
  target: SkyObject,
  physicalPosition: GeoPosition,
): void => {
  const position = computeObjectPosition(target, clock.getNowMs(), physicalPosition);
  if (tracker.alignTo(position)) {
    useTrackingStore.setState({ alignmentTarget: null, alignmentStatus: 'aligned' });
    dismissToast();
  } else {
    const name = getObjectName(target);
    const altitudeDeg = Math.round(position.altitudeDeg);
    showToast({ message: i18n.t('sensors:align.notAimed', { name, altitudeDeg }) });
  }
};

export const clearAlignment = (tracker: OrientationTracker): void => {
  tracker.clearAlignment();
  useTrackingStore.setState({ alignmentStatus: 'none', isNoticeDismissed: false });
};
