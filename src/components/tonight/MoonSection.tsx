import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBody } from '@/catalog/bodies';
import { describeIllumination } from '@/components/object/describeObject';
import { Section } from '@/components/Section';
import { useOpenSky } from '@/hooks/useOpenSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import type { Tonight } from './computeTonight';
import { describeView } from './describeNight';
import { MoonPicture } from './MoonPicture';
import { TonightRow } from './TonightRow';

interface MoonSectionProps {
  tonight: Tonight;
  latitudeDeg: number;
}

export const MoonSection = ({ tonight, latitudeDeg }: MoonSectionProps): ReactElement => {
  const { t } = useTranslation(['tonight', 'object']);
  const { formatTime } = useTimeFormat();
  const openSky = useOpenSky();
  const { night, moonPhase, moonView } = tonight;
  return (
    <Section title={t('moon.title')}>
      <TonightRow
        leading={<MoonPicture phase={moonPhase} latitudeDeg={latitudeDeg} />}
        title={t(`object:moonPhases.${moonPhase.name}`)}
        detail={`${describeIllumination(moonPhase.illuminatedFraction)}\n${describeView(moonView)}`}
        timeCaption={t('bestAt')}
        timeText={moonView ? formatTime(moonView.utcMs) : undefined}
        onPress={() => openSky(moonView?.utcMs ?? night.midnightUtcMs, getBody('moon'))}
      />
    </Section>
  );
};
