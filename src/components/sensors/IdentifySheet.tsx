import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vector3 } from 'three';

import { selectObject } from '@/actions/selection';
import { closeSheet } from '@/actions/sheets';
import { getSkyUtcMs } from '@/actions/time';
import { convertVectorToHorizontal } from '@/astronomy/frames';
import { getObjectKey } from '@/catalog/skyObjects';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Typography } from '@/components/Typography';
import { useCatalog } from '@/hooks/useCatalog';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
import { listBrightObjects } from '@/orientation/brightObjects';
import { identifyObjects } from '@/orientation/identification';
import type { OrientationTracker } from '@/orientation/orientationTracker';

import { BrightObjectRow } from './BrightObjectRow';

interface IdentifySheetProps {
  tracker: OrientationTracker;
  /** The direction of the reticle, in the horizontal frame. */
  getViewDirection: () => Vector3;
  /** A view that the user has dragged has no compass error. */
  isTracking: boolean;
}

/** Lists what was near the reticle when the sheet opened, so the user can lower the phone. */
export const IdentifySheet = ({
  tracker,
  getViewDirection,
  isTracking,
}: IdentifySheetProps): ReactElement => {
  const { t } = useTranslation('sensors');
  const { clock } = useServices();
  const catalog = useCatalog();
  const observer = useObserver();
  const [matches] = useState(() =>
    identifyObjects(
      listBrightObjects(catalog, getSkyUtcMs(clock), observer),
      convertVectorToHorizontal(getViewDirection()),
      isTracking ? tracker.getHeadingSigmaDeg() : 0,
    ),
  );

  return (
    <Sheet
      title={t('identify.title')}
      subtitle={matches.length > 0 ? t('identify.subtitle') : undefined}
      onClosed={() => closeSheet('identify')}
    >
      {matches.length === 0 ? (
        <Typography>{t('identify.empty')}</Typography>
      ) : (
        <Card>
          {matches.map((match, index) => (
            <BrightObjectRow
              key={getObjectKey(match.object)}
              brightObject={match}
              isBestMatch={index === 0 && match.visibilityMargin >= 0}
              onPress={() => selectObject(match.object)}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
};
