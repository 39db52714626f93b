import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getObjectName } from '@/catalog/skyObjects';
import { ListRow } from '@/components/ListRow';
import { getObjectIcon } from '@/components/object/getObjectIcon';
import { getCompassPointIndex } from '@/helpers/angleFormat';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import type { BrightObject } from '@/orientation/brightObjects';

interface BrightObjectRowProps {
  brightObject: BrightObject;
  trailing?: ReactNode;
  onPress: () => void;
}

export const BrightObjectRow = ({
  brightObject: { object, altitudeDeg, azimuthDeg },
  ...rowProps
}: BrightObjectRowProps): ReactElement => {
  const { t } = useTranslation(['sensors', 'common']);
  const getTypeLabel = useObjectTypeLabel();
  const compassPoints = t('common:compassPoints', { returnObjects: true });
  const name = getObjectName(object);
  const type = getTypeLabel(object);
  const location = t('location', {
    altitudeDeg: Math.round(altitudeDeg),
    compassPoint: compassPoints[getCompassPointIndex(azimuthDeg)],
  });
  return (
    <ListRow
      icon={getObjectIcon(object)}
      title={name}
      subtitle={type === name ? location : t('typeAndLocation', { type, location })}
      {...rowProps}
    />
  );
};
