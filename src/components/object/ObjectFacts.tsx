import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';

import type { ObjectDetails } from './computeObjectDetails';
import { getObjectDescription } from './describeObject';
import { listObjectFacts } from './listObjectFacts';

export const ObjectFacts = ({ details }: { details: ObjectDetails }): ReactElement => {
  const { t } = useTranslation('object');
  const description = getObjectDescription(details.object);
  return (
    <Section title={t('about')}>
      <View className="gap-2 p-3">
        {description !== '' && (
          <Typography variant="detail" className="border-b border-hairline pb-2.5">
            {description}
          </Typography>
        )}
        {listObjectFacts(details).map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${value}`}
            className="flex-row flex-wrap justify-between gap-x-4"
          >
            <Typography variant="detail" color="muted">
              {label}
            </Typography>
            <Typography variant="label" className="shrink">
              {value}
            </Typography>
          </View>
        ))}
      </View>
    </Section>
  );
};
