import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getObjectKey, getObjectName } from '@/catalog/skyObjects';
import { Icon } from '@/components/Icon';
import { getObjectIcon } from '@/components/object/getObjectIcon';
import { Section } from '@/components/Section';
import { Typography } from '@/components/Typography';
import { useObjectTypeLabel } from '@/hooks/useObjectTypeLabel';
import { useOpenSky } from '@/hooks/useOpenSky';
import { useTimeFormat } from '@/hooks/useTimeFormat';

import { describeView } from './describeNight';
import type { Target } from './generateTargets';
import { TonightRow } from './TonightRow';

const OPTICS_ONLY_BODY_IDS = ['uranus', 'neptune'];

interface TargetRowProps extends Target {
  /** The time to open for an object that has no best view. */
  fallbackUtcMs: number;
}

const TargetRow = memo(function TargetRow({
  object,
  view,
  fallbackUtcMs,
}: TargetRowProps): ReactElement {
  const { t } = useTranslation('tonight');
  const { formatTime } = useTimeFormat();
  const getTypeLabel = useObjectTypeLabel();
  const openSky = useOpenSky();
  const detailLines = [
    object.kind !== 'body' && getTypeLabel(object),
    OPTICS_ONLY_BODY_IDS.includes(object.id) && t('needsOptics'),
    describeView(view),
  ];
  return (
    <TonightRow
      leading={<Icon name={getObjectIcon(object)} />}
      title={getObjectName(object)}
      detail={detailLines.filter(Boolean).join('\n')}
      timeCaption={t('bestAt')}
      timeText={view ? formatTime(view.utcMs) : undefined}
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
  if (!targets) return null;
  return (
    <Section title={t(`${name}.title`)}>
      {targets.map((target) => (
        <TargetRow key={getObjectKey(target.object)} {...target} fallbackUtcMs={fallbackUtcMs} />
      ))}
      {targets.length === 0 && (
        <Typography variant="detail" color="muted" className="p-3">
          {t(`${name}.empty`)}
        </Typography>
      )}
    </Section>
  );
};
