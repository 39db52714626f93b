import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearAlignment } from '@/actions/alignment';
import { openSheet } from '@/actions/sheets';
import { dismissSensorNotice, retrySilentSensors } from '@/actions/tracking';
import { Notice } from '@/components/Notice';
import type { OrientationTracker } from '@/orientation/orientationTracker';
import { selectCanAlign, selectSensorProblem, useTrackingStore } from '@/stores/tracking.store';

import { AimCard } from './AimCard';
import { AlignedChip } from './AlignedChip';

/** Everything that the Sky screen says about the sensors and Align. */
export const SensorNotices = ({
  tracker,
}: {
  tracker: OrientationTracker;
}): ReactElement | null => {
  const { t } = useTranslation(['sensors', 'common']);
  const problem = useTrackingStore(selectSensorProblem);
  const canAlign = useTrackingStore(selectCanAlign);
  const isDismissed = useTrackingStore((state) => state.isNoticeDismissed);
  const needsCalibration = useTrackingStore((state) => state.needsCalibration);
  const alignmentTarget = useTrackingStore((state) => state.alignmentTarget);
  const isAligned = useTrackingStore((state) => state.alignmentStatus === 'aligned');

  const alignAction = { label: t('align.action'), onPress: () => openSheet('align') };
  const helpAction = { label: t('help'), onPress: () => router.push('/calibration') };
  const retryAction = { label: t('common:retry'), onPress: retrySilentSensors };
  const bannerProps = { icon: 'compass-outline', message: t('needsCalibration') } as const;

  if (alignmentTarget) return <AimCard tracker={tracker} target={alignmentTarget} />;
  if (problem && isDismissed) return null;
  if (problem) {
    return (
      <>
        {problem === 'noMagnetometer' && <Notice {...bannerProps} actions={[helpAction]} />}
        <Notice
          icon="compass-off-outline"
          message={t(`problems.${problem}`)}
          actions={[
            ...(canAlign ? [alignAction] : []),
            ...(problem === 'silent' ? [retryAction] : []),
          ]}
          onDismiss={dismissSensorNotice}
        />
      </>
    );
  }
  return (
    <>
      {needsCalibration && <Notice {...bannerProps} actions={[helpAction, alignAction]} />}
      {isAligned && <AlignedChip onClear={() => clearAlignment(tracker)} />}
    </>
  );
};
