import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clearAlignment, startAlignment } from '@/actions/alignment';
import { closeSheet, openSheet } from '@/actions/sheets';
import { getObjectKey } from '@/catalog/skyObjects';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { useAlignmentTargets } from '@/hooks/useAlignmentTargets';
import { useServices } from '@/hooks/useServices';
import type { OrientationTracker } from '@/orientation/orientationTracker';
import { selectCanAlign, useTrackingStore } from '@/stores/tracking.store';

import { BrightObjectRow } from './BrightObjectRow';

const MAX_TARGET_COUNT = 8;

const AlignmentTargetList = (): ReactElement => {
  const { t } = useTranslation('sensors');
  const { storage } = useServices();
  const canAlign = useTrackingStore(selectCanAlign);
  const targets = useAlignmentTargets();

  if (!canAlign) return <Typography>{t('align.unavailable.noSensors')}</Typography>;
  if (!targets) {
    return (
      <>
        <Typography>{t('align.unavailable.noPosition')}</Typography>
        <Button label={t('align.choosePlace')} onPress={() => openSheet('placePicker')} />
      </>
    );
  }
  if (targets.length === 0) return <Typography>{t('align.unavailable.noTargets')}</Typography>;
  return (
    <Card>
      {targets.slice(0, MAX_TARGET_COUNT).map((target) => (
        <BrightObjectRow
          key={getObjectKey(target.object)}
          brightObject={target}
          onPress={() => startAlignment(storage, target.object)}
        />
      ))}
    </Card>
  );
};

/** The first step of Align: the user picks an object. */
export const AlignSheet = ({ tracker }: { tracker: OrientationTracker }): ReactElement => {
  const { t } = useTranslation('sensors');
  const isAligned = useTrackingStore((state) => state.alignmentStatus === 'aligned');
  return (
    <Sheet
      title={t('align.action')}
      subtitle={t('align.subtitle')}
      onClosed={() => closeSheet('align')}
    >
      {isAligned && (
        <Button
          variant="secondary"
          label={t('align.clear')}
          onPress={() => clearAlignment(tracker)}
        />
      )}
      <AlignmentTargetList />
    </Sheet>
  );
};
