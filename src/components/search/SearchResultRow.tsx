import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { slewToObject } from '@/actions/selection';
import { closeSheet } from '@/actions/sheets';
import { getSkyUtcMs } from '@/actions/time';
import { computeObjectPosition } from '@/astronomy/objectPosition';
import { getObjectDesignations, getObjectName } from '@/catalog/skyObjects';
import { ListRow } from '@/components/ListRow';
import { getObjectIcon } from '@/components/object/getObjectIcon';
import { Typography } from '@/components/Typography';
import { useCompassPointFormat } from '@/hooks/useCompassPointFormat';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import { useObserver } from '@/hooks/useObserver';
import { useServices } from '@/hooks/useServices';
import type { SkyObject } from '@/types/catalog';

const getAlternativeName = (object: SkyObject): string | undefined =>
  object.kind === 'constellation'
    ? object.meaning
    : getObjectDesignations(object).find((designation) => designation !== getObjectName(object));

export const SearchResultRow = memo(function SearchResultRow({
  object,
}: {
  object: SkyObject;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getTypeLabel = useObjectTypeLabel();
  const formatCompassPoint = useCompassPointFormat();
  const { altitudeDeg, azimuthDeg } = computeObjectPosition(
    object,
    getSkyUtcMs(clock),
    useObserver(),
  );
  const isUp = altitudeDeg >= 0;

  const handlePress = (): void => {
    closeSheet('search');
    slewToObject(object);
  };

  return (
    <ListRow
      icon={getObjectIcon(object)}
      iconColor={isUp ? 'accent' : 'muted'}
      title={getObjectName(object)}
      subtitle={[getTypeLabel(object), getAlternativeName(object)].filter(Boolean).join(' · ')}
      trailing={
        <Typography
          variant="caption"
          color={isUp ? 'foreground' : 'muted'}
          className="max-w-[30%] text-right"
        >
          {isUp
            ? `${Math.round(altitudeDeg)}° ${formatCompassPoint(azimuthDeg)}`
            : t('belowHorizon')}
        </Typography>
      }
      onPress={handlePress}
    />
  );
});
