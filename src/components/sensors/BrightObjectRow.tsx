import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getObjectName } from '@/catalog/skyObjects';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { getObjectIcon } from '@/components/object/getObjectIcon';
import { useCompassPointFormat } from '@/hooks/useCompassPointFormat';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import type { BrightObject } from '@/orientation/brightObjects';

interface BrightObjectRowProps {
  brightObject: BrightObject;
  isBestMatch?: boolean;
  onPress: () => void;
}

export const BrightObjectRow = ({
  brightObject: { object, altitudeDeg, azimuthDeg, visibilityMargin },
  isBestMatch = false,
  onPress,
}: BrightObjectRowProps): ReactElement => {
  const { t } = useTranslation('sensors');
  const getTypeLabel = useObjectTypeLabel();
  const formatCompassPoint = useCompassPointFormat();
  const name = getObjectName(object);
  const type = getTypeLabel(object);
  const location = t('location', {
    altitudeDeg: Math.round(altitudeDeg),
    compassPoint: formatCompassPoint(azimuthDeg),
  });
  const details = [
    isBestMatch && t('identify.bestMatch'),
    type !== name && type,
    location,
    visibilityMargin < 0 && t('identify.tooFaint'),
  ];
  return (
    <ListRow
      icon={getObjectIcon(object)}
      iconColor={isBestMatch ? 'accent' : 'muted'}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Icon name="chevron-right" />}
      className={isBestMatch ? 'bg-raised' : ''}
      onPress={onPress}
    />
  );
};
