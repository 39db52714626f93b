import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getObjectName } from '@/catalog/skyObjects';
import { Chip } from '@/components/Chip';
import { Typography } from '@/components/Typography';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import type { ObjectDetails } from './computeObjectDetails';
import { describeVisibility } from './describeObject';

/** The sheet's first sentence. A screen reader also gets the name, type, altitude and azimuth. */
export const ObjectSummary = ({ details }: { details: ObjectDetails }): ReactElement => {
  const { t } = useTranslation(['object', 'common']);
  const getTypeLabel = useObjectTypeLabel();
  const { object, position, pass } = details;
  const sentence = describeVisibility(details, useTimeFormat());
  const isBelowHorizon = pass.status === 'down' || pass.status === 'doesNotRise';
  const spokenPosition = t('spokenPosition', {
    name: getObjectName(object),
    type: getTypeLabel(object),
    altitudeDeg: Math.round(position.altitudeDeg),
    azimuthDeg: Math.round(position.azimuthDeg) % 360,
  });
  const horizonNote = isBelowHorizon ? t('common:belowHorizon') : null;

  return (
    <View
      accessible
      role="summary"
      aria-label={[spokenPosition, horizonNote, sentence].filter(Boolean).join('. ')}
      className="items-start gap-1.5"
    >
      {horizonNote !== null && <Chip label={horizonNote} isActive={false} />}
      <Typography variant="emphasis">{sentence}</Typography>
    </View>
  );
};
