import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { cancelAlignment, confirmAlignment } from '@/actions/alignment';
import { resumeTracking } from '@/actions/viewMode';
import { getObjectName } from '@/catalog/skyObjects';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Typography } from '@/components/Typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePhysicalPosition } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
import type { OrientationTracker } from '@/orientation/orientationTracker';
import type { SkyObject } from '@/types/catalog';

/** Larger text would push the card over the reticle on a small phone. */
const MAX_INSTRUCTION_SCALE = 1.3;

interface AimCardProps {
  tracker: OrientationTracker;
  target: SkyObject;
}

/** The second step of Align: aim and tap. In landscape it is one row, to clear the reticle. */
export const AimCard = ({ tracker, target }: AimCardProps): ReactElement => {
  const { t } = useTranslation(['sensors', 'common']);
  const { clock, storage } = useServices();
  const position = usePhysicalPosition();
  const instruction = t(position ? 'align.aimInstruction' : 'align.unavailable.noPosition');
  useAnnouncement(instruction);

  const confirmAim = (): void => {
    if (!position) return;
    confirmAlignment(clock, tracker, target, position);
    // A drag during the aiming step has paused tracking, which would hide the result.
    resumeTracking(storage);
  };

  return (
    <Card className="w-full max-w-2xl flex-row flex-wrap items-center gap-3 self-center p-3">
      <View role="alert" className="shrink grow-[9] basis-64">
        <Typography variant="emphasis">
          {t('align.onObject', { name: getObjectName(target) })}
        </Typography>
        <Typography variant="detail" color="muted" maxFontSizeMultiplier={MAX_INSTRUCTION_SCALE}>
          {instruction}
        </Typography>
      </View>
      <View className="shrink grow flex-row flex-wrap gap-2">
        <Button
          className="grow"
          icon="crosshairs"
          label={t('align.confirm')}
          disabled={!position}
          onPress={confirmAim}
        />
        <IconButton icon="close" label={t('common:cancel')} onPress={cancelAlignment} />
      </View>
    </Card>
  );
};
