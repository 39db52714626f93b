import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { updateSettings } from '@/actions/settings';
import { showSensorNotice } from '@/actions/tracking';
import { resumeTracking } from '@/actions/viewMode';
import { FloatingButton } from '@/components/FloatingButton';
import { useServices } from '@/hooks/useServices';
import { type TrackingMode, useTrackingMode } from '@/hooks/useTrackingMode';
import type { ColorToken } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

const MODE_COLORS: Record<TrackingMode, ColorToken> = {
  tracking: 'accent',
  paused: 'warning',
  manual: 'muted',
  unavailable: 'muted',
};

/** The needle is filled while tracking, the ring dashed while paused, and manual is struck out. */
const CompassIcon = ({ mode }: { mode: TrackingMode }): ReactElement => {
  const color = usePalette()[MODE_COLORS[mode]];
  return (
    <Svg
      width={26}
      height={26}
      viewBox="-13 -13 26 26"
      fill="none"
      stroke={color}
      strokeWidth={1.6}
      strokeLinejoin="round"
    >
      <Circle r={11} strokeDasharray={mode === 'paused' ? [4, 2.9] : undefined} />
      <Path d="M5.5-5.5L2 2L-5.5 5.5L-2-2Z" fill={mode === 'tracking' ? color : 'none'} />
      {(mode === 'manual' || mode === 'unavailable') && <Path d="M-11-11L11 11" />}
    </Svg>
  );
};

export const CompassButton = (): ReactElement => {
  const { t } = useTranslation('sky');
  const { storage } = useServices();
  const mode = useTrackingMode();

  const handlePress = (): void => {
    if (mode === 'unavailable') showSensorNotice();
    else if (mode === 'tracking') updateSettings(storage, { viewMode: 'manual' });
    else resumeTracking(storage);
  };

  return (
    <FloatingButton label={t(`compass.${mode}`)} onPress={handlePress}>
      <CompassIcon mode={mode} />
    </FloatingButton>
  );
};
