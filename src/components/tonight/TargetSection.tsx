import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getObjectKey, getObjectName } from '@/catalog/skyObjects';
import { Icon } from '@/components/Icon';
import { getObjectIcon } from '@/components/object/getObjectIcon';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { getObjectType } from '@/helpers/objectType';
import type { TimeFormat } from '@/helpers/timeFormat';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import { useOpenSky } from '@/hooks/useOpenSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { describeView } from './describeNight';
import type { Target } from './generateTargets';
import { PlanetPicture } from './PlanetPicture';
import { TonightRow } from './TonightRow';

const OPTICS_ONLY_BODY_IDS = ['uranus', 'neptune'];

interface TargetRowProps extends Target {
  /** The time to open for an object that has no best view. */
  fallbackUtcMs: number;
  timeFormat: TimeFormat;
}

const TargetRow = memo(function TargetRow({
  object,
  view,
  fallbackUtcMs,
  timeFormat,
}: TargetRowProps): ReactElement {
  const { t } = useTranslation('tonight');
  const getTypeLabel = useObjectTypeLabel();
  const openSky = useOpenSky();
  const isPlanet = object.kind === 'body' && getObjectType(object) === 'planet';
  const detailLines = [
    object.kind !== 'body' && getTypeLabel(object),
    OPTICS_ONLY_BODY_IDS.includes(object.id) && t('needsOptics'),
    describeView(view),
  ];
  return (
    <TonightRow
      leading={isPlanet ? <PlanetPicture planet={object} /> : <Icon name={getObjectIcon(object)} />}
      title={getObjectName(object)}
      detail={detailLines.filter(Boolean).join('\n')}
      timeCaption={t('bestAt')}
      timeText={view ? timeFormat.formatTime(view.utcMs) : undefined}
      onPress={() => openSky(view?.utcMs ?? fallbackUtcMs, object)}
    />
  );
});

interface TargetSectionProps extends Pick<TargetRowProps, 'fallbackUtcMs'> {
  name: 'planets' | 'deepSky' | 'favorites';
  /** Null until they are computed. */
  targets: Target[] | null;
}

export const TargetSection = ({
  name,
  targets,
  fallbackUtcMs,
}: TargetSectionProps): ReactElement | null => {
  const { t } = useTranslation('tonight');
  const timeFormat = useTimeFormat();
  if (!targets) return null;
  return (
    <Section title={t(`${name}.title`)}>
      {targets.map((target) => (
        <TargetRow
          key={getObjectKey(target.object)}
          {...target}
          fallbackUtcMs={fallbackUtcMs}
          timeFormat={timeFormat}
        />
      ))}
      {targets.length === 0 && (
        <Typography variant="detail" color="muted" className="p-3">
          {t(`${name}.empty`)}
        </Typography>
      )}
    </Section>
  );
};
