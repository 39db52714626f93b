import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Typography } from '@/components/Typography';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import type { ObjectDetails } from './computeObjectDetails';
import { describeVisibility } from './describeObject';

/** The sheet's first sentence. */
export const ObjectSummary = ({ details }: { details: ObjectDetails }): ReactElement => {
  const { t } = useTranslation();
  const sentence = describeVisibility(details, useTimeFormat());
  const isBelowHorizon = details.pass.status === 'down' || details.pass.status === 'doesNotRise';

  return (
    <View accessible role="summary" className="items-start gap-1.5">
      {isBelowHorizon && <Chip label={t('belowHorizon')} isActive={false} />}
      <Typography variant="emphasis">{sentence}</Typography>
    </View>
  );
};
