import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearAlignment } from '@/actions/alignment';
import { openSheet } from '@/actions/sheets';
import { dismissSensorNotice, retrySilentSensors } from '@/actions/tracking';
import { Notice } from '@/components/Notice';
import type { OrientationTracker } from '@/orientation/orientationTracker';
import {
  selectCanAlign,
  selectSensorProblem,
  type SensorProblem,
  useTrackingStore,
} from '@/stores/tracking.store';

import { AimCard } from './AimCard';
import { AlignedChip } from './AlignedChip';
import { CalibrationBanner } from './CalibrationBanner';

const openAlignSheet = (): void => openSheet('align');

const ProblemNotice = ({ problem }: { problem: SensorProblem }): ReactElement | null => {
  const { t } = useTranslation(['sensors', 'common']);
  const canAlign = useTrackingStore(selectCanAlign);
  const isDismissed = useTrackingStore((state) => state.isNoticeDismissed);
  if (isDismissed) return null;

  const actions = [];
  if (canAlign) actions.push({ label: t('align.trackAnyway'), onPress: openAlignSheet });
  if (problem === 'silent') actions.push({ label: t('common:retry'), onPress: retrySilentSensors });
  return (
    <>
      {problem === 'noMagnetometer' && <CalibrationBanner />}
      <Notice
        icon="compass-off-outline"
        message={t(`problems.${problem}`)}
        actions={actions}
        onDismiss={dismissSensorNotice}
      />
    </>
  );
};

/** Everything that the Sky screen says about the sensors and Align. */
export const SensorNotices = ({ tracker }: { tracker: OrientationTracker }): ReactElement => {
  const problem = useTrackingStore(selectSensorProblem);
  const needsCalibration = useTrackingStore((state) => state.needsCalibration);
  const alignmentTarget = useTrackingStore((state) => state.alignmentTarget);
  const isAligned = useTrackingStore((state) => state.alignmentStatus === 'aligned');

  if (alignmentTarget) return <AimCard tracker={tracker} target={alignmentTarget} />;
  if (problem) return <ProblemNotice problem={problem} />;
  return (
    <>
      {needsCalibration && <CalibrationBanner onAlign={openAlignSheet} />}
      {isAligned && <AlignedChip onClear={() => clearAlignment(tracker)} />}
    </>
  );
};
