import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startAlignment } from '@/actions/alignment';
import { getObjectName } from '@/catalog/skyObjects';
import { Button } from '@/components/Button';
import { useAlignmentTargets } from '@/hooks/useAlignmentTargets';
import { useServices } from '@/hooks/useServices';
import { selectCanAlign, useTrackingStore } from '@/stores/tracking.store';
import type { SkyObject } from '@/types/catalog';

/** Starts Align on `object`. Renders nothing unless the user can see it and aim at it now. */
export const AlignButton = ({ object }: { object: SkyObject }): ReactElement | null => {
  const { t } = useTranslation('sensors');
  const { storage } = useServices();
  const canAlign = useTrackingStore(selectCanAlign);
  const isTarget = useAlignmentTargets()?.some((target) => target.object === object);

  if (!canAlign || !isTarget) return null;
  return (
    <Button
      variant="secondary"
      icon="crosshairs"
      label={t('align.action')}
      aria-label={t('align.onObject', { name: getObjectName(object) })}
      onPress={() => startAlignment(storage, object)}
    />
  );
};
